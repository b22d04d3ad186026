import { getSection } from '../../music/sections';
import { getLoopSectionIds, getStartSectionId, getTotalStepCount } from '../../music/songOrder';
import { getStepSeconds } from '../../music/timing';

/** Time for the first voices to reach the audio thread before they are due. */
const START_DELAY_SECONDS = 0.05;

/*
 * A clock source tells a session where to start and how fast to run:
 * - `firstSectionId`, and `initialPosition`, which is shown until the audio has started;
 * - `getStart(currentTime)`, the { firstStep, origin } of the timeline;
 * - `getTempo(jam)`, the { stepSeconds, reference } of a timing target (see createStepTiming).
 */

/** Plays at the jam's tempo from the start of `sectionId`, or of the next section in the loop. */
export function createInternalSource(jam, sectionId) {
  return {
    isExternal: false,
    firstSectionId: getStartSectionId(jam, sectionId),
    initialPosition: -START_DELAY_SECONDS / getStepSeconds(jam.bpm),
    getStart: (currentTime) => ({
      firstStep: 0,
      origin: { position: 0, time: currentTime + START_DELAY_SECONDS },
    }),
    getTempo: ({ bpm }) => ({ stepSeconds: getStepSeconds(bpm), reference: null }),
  };
}

/** Returns the section, and the position in it, that the loop reaches at `songPosition`. */
function findLoopPosition(jam, selectedSectionId, songPosition) {
  const sectionIds = getLoopSectionIds(jam, jam.loopMode, selectedSectionId);
  let position = songPosition % getTotalStepCount(jam, sectionIds);
  let index = 0;
  while (position >= getSection(jam, sectionIds[index]).lengthSteps) {
    position -= getSection(jam, sectionIds[index]).lengthSteps;
    index += 1;
  }
  return { sectionId: sectionIds[index], position };
}

/** Plays in time with `follower`. Song position 0 is the start of the jam's loop. */
export function createExternalSource(jam, selectedSectionId, { follower, audioClock }) {
  const songPosition = follower.getLastReport().position;
  const { sectionId, position } = findLoopPosition(jam, selectedSectionId, songPosition);
  const songStepAtZero = Math.round(songPosition - position);

  function getTempo() {
    const report = follower.getLastReport();
    return {
      stepSeconds: follower.getStepSeconds(),
      reference: {
        position: report.position - songStepAtZero,
        time: audioClock.convertToAudioTime(report.timestampMs),
      },
    };
  }

  return {
    isExternal: true,
    firstSectionId: sectionId,
    initialPosition: position,
    getTempo,

    getStart(currentTime) {
      const { stepSeconds, reference } = getTempo();
      const currentPosition = reference.position + (currentTime - reference.time) / stepSeconds;
      const firstStep = Math.max(0, Math.ceil(position), Math.floor(currentPosition));
      return { firstStep, origin: reference };
    },
  };
}
