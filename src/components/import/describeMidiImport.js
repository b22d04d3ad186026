import { TRACK_LABELS } from '../../constants/labels';
import { TRACKS } from '../../constants/music';
import { getKeyName } from '../../music/noteNames';
import { formatCount } from '../../utils/text';

/** Returns the sentence for a count above 0, or null. `text` follows the counted noun. */
function describeCount(count, noun, text) {
  return count > 0 ? `${formatCount(count, noun)} ${text}` : null;
}

function describeTempo(jam, { fileBpm, tempoCount }) {
  if (fileBpm !== jam.bpm) {
    return `Tempo set to ${jam.bpm} BPM, the nearest to the file's ${fileBpm}.`;
  }
  return tempoCount > 1 ? `${tempoCount} tempos became one: ${jam.bpm} BPM.` : null;
}

function describeTimeSignature({ numerator, denominator }) {
  // 4/4, 2/2 and 2/4 all have a bar line on each of the grid's.
  return denominator % numerator === 0
    ? null
    : `The tune is in ${numerator}/${denominator} time, so its bars don't line up with the grid's.`;
}

function describeOctaveShift(track, octaveShift) {
  if (octaveShift === 0) {
    return null;
  }
  const direction = octaveShift > 0 ? 'up' : 'down';
  return `${TRACK_LABELS[track]} moved ${direction} ${formatCount(Math.abs(octaveShift), 'octave')}.`;
}

function describeSharedLane(track, partCount) {
  return partCount > 1 ? `${partCount} parts share the ${TRACK_LABELS[track]} lane.` : null;
}

/** Returns the sentences that tell what a MIDI import `changed` and what it `leftOut`. */
export function describeMidiImport(jam, summary) {
  const changed = [
    describeTempo(jam, summary),
    describeTimeSignature(summary.timeSignature),
    ...TRACKS.map((track) => describeSharedLane(track, summary.partCounts[track])),
    ...TRACKS.map((track) => describeOctaveShift(track, summary.octaveShifts[track])),
    describeCount(summary.outOfKeyNoteCount, 'note', `moved a semitone into ${getKeyName(jam)}.`),
    describeCount(summary.foldedNoteCount, 'note', 'moved by octaves to fit the rows.'),
    describeCount(summary.offGridNoteCount, 'note', 'moved to the nearest step.'),
    describeCount(summary.shortenedNoteCount, 'long note', 'shortened.'),
    describeCount(summary.approximateChordCount, 'chord', 'became the nearest three-note chord.'),
    describeCount(summary.substitutedHitCount, 'drum hit', 'moved to a similar drum.'),
  ];
  const leftOut = [
    describeCount(summary.doubledNoteCount, 'note', 'that doubled another.'),
    describeCount(summary.crowdedNoteCount, 'note', 'where a lane was already full.'),
    describeCount(summary.loneChordNoteCount, 'single note', 'between chords.'),
    describeCount(summary.unknownHitCount, 'drum hit', 'with no similar drum.'),
    describeCount(summary.silentBarCount, 'bar', 'of silence.'),
    describeCount(summary.overflowNoteCount, 'note', 'after the end of the longest jam.'),
    summary.hasSustainPedal && 'The sustain pedal.',
    summary.hasPitchBends && 'Pitch bends.',
  ];
  return { changed: changed.filter(Boolean), leftOut: leftOut.filter(Boolean) };
}
