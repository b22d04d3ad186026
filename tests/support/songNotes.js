import { getNoteEvents } from '../../src/music/noteEvents';
import { createSegments, getLoopSectionIds, getTotalStepCount } from '../../src/music/songOrder';

export function getSongStepCount(jam) {
  return getTotalStepCount(jam, getLoopSectionIds(jam, 'song', 0));
}

/** Returns what one pass through the song plays on `track`: { step, pitches, duration, accent }. */
export function getSongNotes(jam, track) {
  const stepCount = getSongStepCount(jam);
  const segments = createSegments(jam, getLoopSectionIds(jam, 'song', 0), stepCount);
  return getNoteEvents(jam, segments, 0, stepCount)
    .filter((event) => event.track === track)
    .map(({ step, pitches, duration, note }) => ({ step, pitches, duration, accent: note.accent }));
}
