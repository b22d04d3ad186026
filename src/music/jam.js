import {
  DEFAULT_BPM,
  DEFAULT_GRID_LENGTH,
  DEFAULT_MIDI_CHANNELS,
  MAX_BPM,
  MAX_NAME_LENGTH,
  MIN_BPM,
  SCHEMA_VERSION,
  TRACKS,
} from '../constants/music';

const DEFAULT_VOLUME = 0.8;

function createTrack(track) {
  return {
    soundIndex: 0,
    volume: DEFAULT_VOLUME,
    muted: false,
    solo: false,
    midiChannel: DEFAULT_MIDI_CHANNELS[track],
    effects: { reverbDelay: 0, compDist: 0, filter: 0 },
  };
}

/** Returns an object with one `getValue(track)` entry per track. */
export function mapTracks(getValue) {
  return Object.fromEntries(TRACKS.map((track) => [track, getValue(track)]));
}

/** Returns a blank jam. Jams are immutable: an edit returns a copy that shares unchanged parts. */
export function createJam({ id, name, createdAt, gridLength = DEFAULT_GRID_LENGTH }) {
  return {
    schemaVersion: SCHEMA_VERSION,
    id,
    name,
    createdAt,
    updatedAt: createdAt,
    bpm: DEFAULT_BPM,
    swing: 0,
    keyRoot: 0,
    scale: 'major',
    intervalMode: 'scale',
    gridLength,
    loopMode: 'section',
    tracks: mapTracks(createTrack),
    sections: [],
  };
}

/** Returns `text` on one line, trimmed and cut to MAX_NAME_LENGTH. The result may be empty. */
export function normalizeJamName(text) {
  const codePoints = Array.from(text.replace(/\s+/g, ' ').trim());
  return codePoints.slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Rounds a 0–1 amount to whole percent, the precision that the jam format stores. */
function roundAmount(amount) {
  return Math.round(amount * 100) / 100;
}

function hasChanges(object, changes) {
  return Object.keys(changes).some((key) => object[key] !== changes[key]);
}

/** Returns `jam` with the top-level `changes`, or `jam` itself if it already has those values. */
export function updateJam(jam, changes) {
  return hasChanges(jam, changes) ? { ...jam, ...changes } : jam;
}

export function setBpm(jam, bpm) {
  if (!Number.isInteger(bpm) || bpm < MIN_BPM || bpm > MAX_BPM) {
    throw new RangeError(`bpm must be an integer from ${MIN_BPM} to ${MAX_BPM}, received ${bpm}`);
  }
  return updateJam(jam, { bpm });
}

export function setSwing(jam, swing) {
  return updateJam(jam, { swing: roundAmount(swing) });
}

/** Returns `jam` with `changes` on one track, or `jam` itself if it already has those values. */
export function updateTrack(jam, track, changes) {
  if (!hasChanges(jam.tracks[track], changes)) {
    return jam;
  }
  return { ...jam, tracks: { ...jam.tracks, [track]: { ...jam.tracks[track], ...changes } } };
}

export function setTrackVolume(jam, track, volume) {
  return updateTrack(jam, track, { volume: roundAmount(volume) });
}

export function setEffectAmount(jam, track, effectType, amount) {
  const { effects } = jam.tracks[track];
  const changes = { [effectType]: roundAmount(amount) };
  if (!hasChanges(effects, changes)) {
    return jam;
  }
  return updateTrack(jam, track, { effects: { ...effects, ...changes } });
}

/** Returns why `track` is silent: 'muted', 'otherSolo', 'zeroVolume', or null if it is audible. */
export function getSilenceReason(jam, track) {
  const { muted, solo, volume } = jam.tracks[track];
  if (muted) {
    return 'muted';
  }
  if (!solo && TRACKS.some((otherTrack) => jam.tracks[otherTrack].solo)) {
    return 'otherSolo';
  }
  return volume === 0 ? 'zeroVolume' : null;
}

export function getAudibleTracks(jam) {
  return TRACKS.filter((track) => getSilenceReason(jam, track) === null);
}
