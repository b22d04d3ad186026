import { STEPS_PER_BEAT, TRACKS } from '../constants/music';
import { createJam, mapTracks, normalizeJamName } from '../music/jam';
import { getMaximum } from '../utils/collections';
import { JamDataError } from './JamDataError';
import { assignLanes, assignLanesByName } from './midi/assignLanes';
import { createSections } from './midi/createSections';
import { EXPORT_SIGNATURE } from './midi/fileConstants';
import { findKey } from './midi/findKey';
import { findTempo } from './midi/findTempo';
import { fitLanes } from './midi/fitLanes';
import { getSignatureKey } from './midi/keySignature';
import { quantizeParts } from './midi/quantizeParts';
import { readMidiFile } from './midi/readMidiFile';

/** Above the fullest export of a jam, which is about 1.4 MB. */
export const MAX_MIDI_BYTE_COUNT = 2 * 1024 * 1024;

const FALLBACK_NAME = 'Imported tune';
const MIDI_FILE_NAME = /^(.+)\.midi?$/i;
const UNREADABLE_CHARACTERS = /[\p{Cc}\ufffd]/gu;

const findEvent = (sequence, type) => sequence.events.find((event) => event.type === type);

/** A first track is often called "Tempo" or "untitled", so a file name is the better guess. */
function chooseName(sequence, fileName, isOwnExport) {
  const fileStem = fileName.match(MIDI_FILE_NAME)?.[1] ?? '';
  const names = isOwnExport ? [sequence.name, fileStem] : [fileStem, sequence.name];
  const readableNames = names.map((name) =>
    normalizeJamName(name.replace(UNREADABLE_CHARACTERS, ' '))
  );
  return readableNames.find((name) => name !== '') ?? FALLBACK_NAME;
}

/** Most sequencers write C major whatever the music is, so that signature is no evidence. */
function readSignatureKey(sequence, isOwnExport) {
  const event = findEvent(sequence, 'keySignature');
  const isEvidence = event && (isOwnExport || event.sharpCount !== 0 || event.isMinor);
  return isEvidence ? getSignatureKey(event.sharpCount, event.isMinor) : null;
}

function readTimeSignature(sequence) {
  const { numerator = 4, denominator = 4 } = findEvent(sequence, 'timeSignature') ?? {};
  return { numerator, denominator };
}

function getLastNoteEndTick({ parts }) {
  const endTicks = parts.flatMap(({ notes }) => notes.map(({ endTick }) => endTick));
  return Math.max(1, getMaximum(endTicks));
}

function getTicksPerStep({ ticksPerBeat, ticksPerSecond }, fileBpm) {
  return (ticksPerBeat ?? (ticksPerSecond * 60) / fileBpm) / STEPS_PER_BEAT;
}

function sumCounts(countGroups) {
  const totals = {};
  for (const [name, count] of countGroups.flatMap(Object.entries)) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  return totals;
}

function readSequence(bytes) {
  if (bytes.length > MAX_MIDI_BYTE_COUNT) {
    throw new JamDataError(
      'tooLarge',
      `bytes.length must be at most ${MAX_MIDI_BYTE_COUNT}, received ${bytes.length}`
    );
  }
  const sequence = readMidiFile(bytes);
  if (sequence.noteCount === 0) {
    throw new JamDataError('noNotes', 'the MIDI file has no note-on event');
  }
  return sequence;
}

/**
 * Converts a Standard MIDI File to a jam's content, without an id or dates. Returns
 * { jam, importSummary }, or throws a JamDataError. docs/midi-files.md lists the summary's counts.
 */
export function importMidiFile(bytes, { fileName = '' } = {}) {
  const sequence = readSequence(bytes);
  const { bpm, fileBpm, tempoCount } = findTempo(sequence.events, getLastNoteEndTick(sequence));
  const hasExportSignature = findEvent(sequence, 'text')?.text === EXPORT_SIGNATURE;
  const quantized = quantizeParts(sequence, {
    ticksPerStep: getTicksPerStep(sequence, fileBpm),
    // Arrangements often start with an empty setup bar, which would open as a blank grid.
    keepsOpeningRest: hasExportSignature || sequence.parts.length === 1,
  });

  const exportedLanes = hasExportSignature ? assignLanesByName(quantized.parts) : null;
  const isOwnExport = exportedLanes !== null;
  const partsByLane = exportedLanes ?? assignLanes(quantized.parts);

  const pitchedParts = [...partsByLane.melody, ...partsByLane.chords, ...partsByLane.bass];
  const pitchedNotes = pitchedParts.flatMap(({ notes }) => notes);
  const key = findKey(pitchedNotes, readSignatureKey(sequence, isOwnExport));

  const name = chooseName(sequence, fileName, isOwnExport);
  const { id, createdAt, updatedAt, ...blankContent } = createJam({ name });
  const settings = { ...blankContent, ...key, bpm, swing: quantized.swing, loopMode: 'song' };
  const lanes = fitLanes(settings, partsByLane, isOwnExport);
  const songNotes = TRACKS.flatMap((track) => lanes[track].notes);
  if (songNotes.length === 0) {
    throw new JamDataError('noNotes', `none of the ${sequence.noteCount} notes fits a lane`);
  }
  const { sections, counts } = createSections(songNotes, quantized.endStep);
  const tracks = mapTracks((track) => ({
    ...settings.tracks[track],
    soundIndex: lanes[track].soundIndex,
  }));

  return {
    jam: { ...settings, tracks, sections },
    importSummary: {
      noteCount: sequence.noteCount,
      hasSustainPedal: sequence.hasSustainPedal,
      hasPitchBends: sequence.hasPitchBends,
      fileBpm,
      tempoCount,
      timeSignature: readTimeSignature(sequence),
      partCounts: mapTracks((track) => partsByLane[track].length),
      octaveShifts: mapTracks((track) => lanes[track].octaveShift),
      ...sumCounts([quantized.counts, counts, ...TRACKS.map((track) => lanes[track].counts)]),
    },
  };
}
