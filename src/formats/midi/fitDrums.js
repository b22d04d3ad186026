import { DRUM_SETS } from '../../constants/drumSets';
import { findBestItem, groupItems } from '../../utils/collections';
import { createRange } from '../../utils/math';

/** The General MIDI percussion notes that each row can stand in for, from row 0 up. */
const SIMILAR_PITCHES_BY_ROW = [
  [35, 36], // kicks
  [38, 40], // snares
  [31, 37, 39, 56, 75, 76, 77, 85], // sticks, clap, cowbell, claves, wood blocks, castanets
  [42, 44, 51, 53, 54, 59, 69, 70, 73, 80, 82], // closed hats, rides, shakers
  [46, 74, 81, 83], // open hat and other ringing metal
  [41, 43, 45, 47, 61, 64, 66, 68, 86, 87], // low toms and low hand drums
  [48, 50, 60, 62, 63, 65, 67], // high toms and high hand drums
  [49, 52, 55, 57], // crash, china and splash cymbals
];

/** Returns the index of the drum set that has a pad for the most hits. */
function findDrumSetIndex(notesByPitch) {
  return findBestItem(createRange(DRUM_SETS.length), (index) =>
    DRUM_SETS[index].pads.reduce(
      (count, { midiNote }) => count + (notesByPitch.get(midiNote)?.length ?? 0),
      0
    )
  );
}

/** Gives each General MIDI drum hit a row. Returns { notes, drumSetIndex, counts }. */
export function fitDrums(notes) {
  const notesByPitch = groupItems(notes, ({ pitch }) => pitch);
  const drumSetIndex = findDrumSetIndex(notesByPitch);
  const drumNotes = [];
  const counts = { substitutedHitCount: 0, unknownHitCount: 0 };

  for (const [pitch, hits] of notesByPitch) {
    const exactRow = DRUM_SETS[drumSetIndex].pads.findIndex(({ midiNote }) => midiNote === pitch);
    const similarRow = SIMILAR_PITCHES_BY_ROW.findIndex((pitches) => pitches.includes(pitch));
    const row = exactRow === -1 ? similarRow : exactRow;
    if (row === -1) {
      counts.unknownHitCount += hits.length;
      continue;
    }
    counts.substitutedHitCount += exactRow === -1 ? hits.length : 0;
    for (const { step, accent } of hits) {
      // A longer rhythm note would play as a roll.
      drumNotes.push({ track: 'rhythm', step, row, lengthSteps: 1, accent });
    }
  }
  return { notes: drumNotes, drumSetIndex, counts };
}
