import { STEPS_PER_BAR } from '../../constants/music';
import { ACCENT_VELOCITY } from '../../music/noteEvents';
import { getMedian, groupItems } from '../../utils/collections';

/** A lane has one sound, so more parts than this in one bar would blur into each other. */
const MAX_PARTS_PER_BAR = { melody: 3, chords: 2, bass: 1, rhythm: Infinity };

const ACCENT_VELOCITY_MARGIN = 16;

/** Files differ in overall level, so an accent is a note that is louder than most of its part. */
function getAccentVelocity({ notes }) {
  return getMedian(notes.map(({ velocity }) => velocity)) + ACCENT_VELOCITY_MARGIN;
}

/**
 * Merges one lane's `parts`, most important first, into notes { pitch, step, lengthSteps, accent }.
 * A part is left out of the bars that earlier parts have filled. Returns { notes, counts }.
 */
export function mergeParts(track, parts, isOwnExport) {
  const partCountsByBar = [];
  const notes = [];
  let crowdedNoteCount = 0;

  for (const part of parts) {
    const accentVelocity = isOwnExport ? ACCENT_VELOCITY : getAccentVelocity(part);
    const notesByBar = groupItems(part.notes, ({ step }) => Math.floor(step / STEPS_PER_BAR));
    for (const [bar, barNotes] of notesByBar) {
      partCountsByBar[bar] = (partCountsByBar[bar] ?? 0) + 1;
      if (partCountsByBar[bar] > MAX_PARTS_PER_BAR[track]) {
        crowdedNoteCount += barNotes.length;
        continue;
      }
      for (const { pitch, step, lengthSteps, velocity } of barNotes) {
        notes.push({ pitch, step, lengthSteps, accent: velocity >= accentVelocity });
      }
    }
  }
  return { notes, counts: { crowdedNoteCount } };
}
