import { compareNotes, getEndStep } from '../../music/notes';
import { getSectionAddress } from '../../music/sections';
import { groupItems } from '../../utils/collections';
import { planSections } from './planSections';

const isSameRow = (first, second) => first.track === second.track && first.row === second.row;

/** Sorts `notes`, and merges those that start in one cell into the longest and loudest. */
function mergeDoubledNotes(notes) {
  const mergedNotes = [];
  for (const note of [...notes].sort(compareNotes)) {
    const lastNote = mergedNotes[mergedNotes.length - 1];
    if (lastNote?.step === note.step && isSameRow(lastNote, note)) {
      mergedNotes[mergedNotes.length - 1] = {
        ...lastNote,
        lengthSteps: Math.max(lastNote.lengthSteps, note.lengthSteps),
        accent: lastNote.accent || note.accent,
      };
    } else {
      mergedNotes.push(note);
    }
  }
  return mergedNotes;
}

/** Returns the index of the span that holds each step. */
function indexSpansByStep(spans) {
  const spanIndexes = [];
  spans.forEach(({ startStep, lengthSteps }, spanIndex) => {
    for (let step = startStep; step < startStep + lengthSteps; step += 1) {
      spanIndexes[step] = spanIndex;
    }
  });
  return spanIndexes;
}

/**
 * Distributes `songNotes`, whose steps count from the song's start, over sections from A1 on. A
 * note ends at the next note on its row, or with its section. Returns { sections, counts }.
 */
export function createSections(songNotes, fileEndStep) {
  const { spans, silentBarCount } = planSections(songNotes, fileEndStep);
  const spanIndexes = indexSpansByStep(spans);
  const notesBySpanIndex = groupItems(songNotes, ({ step }) => spanIndexes[step] ?? null);
  const overflowNoteCount = notesBySpanIndex.get(null)?.length ?? 0;
  const counts = { silentBarCount, overflowNoteCount, doubledNoteCount: 0, shortenedNoteCount: 0 };

  const sections = spans.map(({ startStep, lengthSteps }, spanIndex) => {
    const spanNotes = notesBySpanIndex.get(spanIndex);
    const mergedNotes = mergeDoubledNotes(spanNotes);
    counts.doubledNoteCount += spanNotes.length - mergedNotes.length;

    const notes = mergedNotes.map((note, index) => {
      const nextNote = mergedNotes[index + 1];
      const maxEndStep =
        nextNote && isSameRow(note, nextNote) ? nextNote.step : startStep + lengthSteps;
      const endStep = Math.min(getEndStep(note), maxEndStep);
      counts.shortenedNoteCount += endStep < getEndStep(note) ? 1 : 0;
      return { ...note, step: note.step - startStep, lengthSteps: endStep - note.step };
    });
    return { ...getSectionAddress(spanIndex), lengthSteps, notes };
  });
  return { sections, counts };
}
