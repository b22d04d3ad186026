import { MAX_BPM } from '../../../constants/music';
import { getStepSeconds, getSwungPosition } from '../../../music/timing';
import { createTempoMap } from './createTempoMap';

/** A retiming replaces every pending voice, so a slider drag causes at most one per step. */
const MIN_RETIME_INTERVAL_SECONDS = getStepSeconds(MAX_BPM);

/** Within these errors an external clock is followed without moving the pending voices. */
const MAX_PHASE_ERROR_SECONDS = 0.008;
const MAX_RELATIVE_TEMPO_ERROR = 0.005;

function getReferenceTime({ reference, stepSeconds }, step) {
  return reference.time + (step - reference.position) * stepSeconds;
}

/**
 * Gives each step its time, and moves towards a target timing from the next step on.
 * A target is { stepSeconds, swing, reference }. `reference` is null on the internal clock, and
 * otherwise a { position, time } of the external one.
 */
export function createStepTiming(origin, initialTarget) {
  const tempoMap = createTempoMap(origin, initialTarget.stepSeconds);
  let { stepSeconds, swing } = initialTarget;
  let lastRetimeTime = -Infinity;

  function needsRetiming(target, unscheduledStep) {
    if (target.swing !== swing) {
      return true;
    }
    if (!target.reference) {
      return target.stepSeconds !== stepSeconds;
    }
    const phaseError =
      getReferenceTime(target, unscheduledStep) - tempoMap.getTime(unscheduledStep);
    return (
      Math.abs(phaseError) > MAX_PHASE_ERROR_SECONDS ||
      Math.abs(target.stepSeconds / stepSeconds - 1) > MAX_RELATIVE_TEMPO_ERROR
    );
  }

  function alignWithReference(target, step) {
    tempoMap.alignStep(step, getReferenceTime(target, step), target.stepSeconds);
  }

  return {
    getTime: tempoMap.getTime,
    getPosition: tempoMap.getPosition,
    getStepSeconds: () => stepSeconds,
    getStepTime: (step) => tempoMap.getTime(getSwungPosition(step, swing)),

    /** Returns true if the times of steps from `nextStep` on have changed. */
    applyTarget(target, { currentTime, nextStep, unscheduledStep }) {
      if (!needsRetiming(target, unscheduledStep)) {
        if (target.reference) {
          alignWithReference(target, unscheduledStep);
        }
        return false;
      }
      if (currentTime - lastRetimeTime < MIN_RETIME_INTERVAL_SECONDS) {
        return false;
      }
      if (target.reference) {
        alignWithReference(target, nextStep);
      } else {
        tempoMap.setTempo(getSwungPosition(nextStep, swing), target.stepSeconds);
      }
      ({ stepSeconds, swing } = target);
      lastRetimeTime = currentTime;
      return true;
    },
  };
}
