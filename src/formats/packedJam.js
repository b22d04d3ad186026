import {
  GRID_LENGTHS,
  INTERVAL_MODES,
  LOOP_MODES,
  SCALES,
  SCHEMA_VERSION,
  TRACKS,
} from '../constants/music';
import { mapTracks } from '../music/jam';
import { isSectionFilled } from '../music/sections';
import { SETTING_DEFAULTS, TRACK_DEFAULTS, validatePackedJam } from './jamSchema';
import { decodeSections, encodeSections } from './sectionCodec';

const getPercent = (amount) => Math.round(amount * 100);

function omitTrailingDefaults(values, defaults) {
  let length = values.length;
  while (length > 0 && values[length - 1] === defaults[length - 1]) {
    length -= 1;
  }
  return values.slice(0, length);
}

function packSettings(jam) {
  const values = [
    jam.bpm,
    jam.keyRoot,
    SCALES.indexOf(jam.scale),
    LOOP_MODES.indexOf(jam.loopMode),
    getPercent(jam.swing),
    INTERVAL_MODES.indexOf(jam.intervalMode),
    GRID_LENGTHS.indexOf(jam.gridLength),
  ];
  return omitTrailingDefaults(values, SETTING_DEFAULTS);
}

function unpackSettings([bpm, keyRoot, scale, loopMode, swing, intervalMode, gridLength]) {
  return { bpm, swing, keyRoot, scale, intervalMode, gridLength, loopMode };
}

function packTrack(jam, track) {
  const { soundIndex, effects, volume, midiChannel, muted, solo } = jam.tracks[track];
  const amounts = [effects.reverbDelay, effects.compDist, effects.filter, volume];
  const values = [soundIndex, ...amounts.map(getPercent), midiChannel, Number(muted), Number(solo)];
  return omitTrailingDefaults(values, TRACK_DEFAULTS[track]);
}

function unpackTrack(values) {
  const [soundIndex, reverbDelay, compDist, filter, volume, midiChannel, muted, solo] = values;
  const effects = { reverbDelay, compDist, filter };
  return { soundIndex, volume, muted, solo, midiChannel, effects };
}

/** Returns the JSON value that stores `jam`, as described in docs/jam-format.md. */
export function packJam(jam) {
  const { schemaVersion, id, createdAt, updatedAt, name, sections } = jam;
  const tracks = TRACKS.map((track) => packTrack(jam, track));
  return {
    tonetile: schemaVersion,
    id,
    createdAt,
    updatedAt,
    jam: [name, packSettings(jam), tracks, encodeSections(sections)],
  };
}

function unpackWithSections(packedJam, collectSections) {
  const { jam, ...identity } = validatePackedJam(packedJam);
  const [name, settings, tracks, sections] = jam;
  return {
    schemaVersion: SCHEMA_VERSION,
    ...identity,
    name,
    ...unpackSettings(settings),
    tracks: mapTracks((track) => unpackTrack(tracks[TRACKS.indexOf(track)])),
    sections: collectSections(decodeSections(sections)),
  };
}

/** Returns the jam of `packJam`, or throws a JamDataError. */
export function unpackJam(packedJam) {
  return unpackWithSections(packedJam, Array.from);
}

/** Like `unpackJam`, but keeps only the first filled section and decodes none after it. */
export function unpackJamPreview(packedJam) {
  return unpackWithSections(packedJam, (sections) => {
    for (const section of sections) {
      if (isSectionFilled(section)) {
        return [section];
      }
    }
    return [];
  });
}
