import { MAX_EXPORT_BAR_COUNT, STEPS_PER_BAR, TRACKS } from '../../constants/music';
import { getWavByteCount } from '../../formats/wavFile';
import { getAudibleTracks } from '../../music/jam';
import { getSection } from '../../music/sections';
import { createSegments, getLoopSectionIds, getTotalStepCount } from '../../music/songOrder';
import { getStepSeconds } from '../../music/timing';
import { getFrameCount } from '../audio/audioFormat';

/**
 * An export request is { format, jam, sectionIds, barCount, isSeamless }. `format` is 'mix',
 * 'stems' or 'midi', and `sectionIds` repeat until `barCount` bars are filled.
 */

export const MIN_EXPORT_BAR_COUNT = 0.5;

const TYPICAL_TAIL_SECONDS = 2;

/** Returns the sections and the natural length of `range`: 'song', 'bank' or 'section'. */
export function resolveRange(jam, range, sectionId) {
  const sectionIds = getLoopSectionIds(jam, range, sectionId);
  return { sectionIds, barCount: getTotalStepCount(jam, sectionIds) / STEPS_PER_BAR };
}

/** Returns the length of the bars of `request`, without the tail. */
export function getDurationSeconds({ jam, barCount }) {
  return barCount * STEPS_PER_BAR * getStepSeconds(jam.bpm);
}

/** Estimates the size of a mix or of stems. The tail's length is known only once rendered. */
export function estimateAudioByteCount(request) {
  const seconds = getDurationSeconds(request) + (request.isSeamless ? 0 : TYPICAL_TAIL_SECONDS);
  const fileCount = request.format === 'stems' ? TRACKS.length : 1;
  return fileCount * getWavByteCount(getFrameCount(seconds));
}

/** Returns the tracks that have a note within the bars of `request`, audible or not. */
export function getFilledTracks({ jam, sectionIds, barCount }) {
  const segments = createSegments(jam, sectionIds, barCount * STEPS_PER_BAR);
  const firstPass = segments.slice(0, sectionIds.length);
  return TRACKS.filter((track) =>
    firstPass.some(({ sectionId, lengthSteps }) =>
      getSection(jam, sectionId).notes.some(
        (note) => note.track === track && note.step < lengthSteps
      )
    )
  );
}

/** Returns the tracks whose notes `request` exports. Stems ignore mute and solo. */
export function getExportedTracks(request) {
  const { format, jam } = request;
  const includedTracks = format === 'stems' ? TRACKS : getAudibleTracks(jam);
  return getFilledTracks(request).filter((track) => includedTracks.includes(track));
}

export function assertBarCount(barCount) {
  const isInRange = barCount >= MIN_EXPORT_BAR_COUNT && barCount <= MAX_EXPORT_BAR_COUNT;
  if (!isInRange || barCount % MIN_EXPORT_BAR_COUNT !== 0) {
    throw new RangeError(
      `barCount must be a multiple of ${MIN_EXPORT_BAR_COUNT} up to ${MAX_EXPORT_BAR_COUNT}, received ${barCount}`
    );
  }
}
