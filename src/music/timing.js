import { STEPS_PER_BEAT } from '../constants/music';

const MAX_SWING_DELAY_STEPS = 1 / 3;

/** Returns the duration of one step, a sixteenth note, in seconds. */
export function getStepSeconds(bpm) {
  return 60 / bpm / STEPS_PER_BEAT;
}

/** Returns the fractional position at which the integer `step` sounds. Swing delays odd steps. */
export function getSwungPosition(step, swing) {
  return step % 2 === 0 ? step : step + swing * MAX_SWING_DELAY_STEPS;
}
