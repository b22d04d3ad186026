import { SCALES, SEMITONES_PER_OCTAVE } from '../../constants/music';
import { memoizeByIdentity } from '../../utils/memoize';

/** Returns what the Library lists and searches without reading the jam's file. */
export function createSummary({ id, name, updatedAt, bpm, keyRoot, scale }) {
  return { id, name, updatedAt, bpm, keyRoot, scale };
}

/** `problem` is 'damaged' or 'newerSchema'. The last known name and date are kept. */
export function createProblemSummary(id, problem, { name = '', updatedAt = '' } = {}) {
  return { id, name, updatedAt, problem };
}

/** Checks a stored summary. A zod schema would take longer than the rest of opening the Library. */
export function isValidSummary(summary) {
  const { id, name, updatedAt, problem, keyRoot, scale } = summary;
  const hasKey = keyRoot >= 0 && keyRoot < SEMITONES_PER_OCTAVE && SCALES.includes(scale);
  return (
    typeof id === 'string' &&
    typeof name === 'string' &&
    typeof updatedAt === 'string' &&
    (hasKey || problem !== undefined)
  );
}

function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

const getFoldedName = memoizeByIdentity((summary) => foldText(summary.name));

/** Returns the summaries whose name has every word of `query`, ignoring case and accents. */
export function searchSummaries(summaries, query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return summaries;
  }
  return summaries.filter((summary) =>
    words.every((word) => getFoldedName(summary).includes(word))
  );
}

/** Returns `summaries`, which is sorted by last edit, with `summary` added or replaced. */
export function insertSummary(summaries, summary) {
  const index = summaries.findIndex(({ id }) => id === summary.id);
  const previousSummary = summaries[index];
  if (JSON.stringify(previousSummary) === JSON.stringify(summary)) {
    return summaries;
  }
  const nextSummaries = [...summaries];
  if (previousSummary?.updatedAt === summary.updatedAt) {
    nextSummaries[index] = summary;
    return nextSummaries;
  }
  if (previousSummary) {
    nextSummaries.splice(index, 1);
  }
  const olderIndex = nextSummaries.findIndex(({ updatedAt }) => updatedAt <= summary.updatedAt);
  nextSummaries.splice(olderIndex === -1 ? nextSummaries.length : olderIndex, 0, summary);
  return nextSummaries;
}
