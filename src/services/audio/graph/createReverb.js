import { createRange } from '../../../utils/math';

const STAGE_COUNT = 13;
const LONGEST_DELAY_SECONDS = 0.8;

/** Just under 2, so that the sums of the delays cover the tail evenly and do not coincide. */
const DELAY_RATIO = 1.87;

/** The time in which low frequencies fall by 60 dB. */
const DECAY_SECONDS = 2.1;

/** Stages shorter than these have too little loss to be worth a gain or a filter. */
const MIN_DECAYED_DELAY_SECONDS = 0.03;
const MIN_DAMPED_DELAY_SECONDS = 0.2;

/** The damping cutoff of a stage is this divided by the square root of its delay in seconds. */
const DAMPING_HZ = 2400;
const DAMPING_Q_DB = -6;

const STAGE_DELAYS_SECONDS = createRange(STAGE_COUNT).map(
  (index) => LONGEST_DELAY_SECONDS / DELAY_RATIO ** index
);

const getDecayGain = (delaySeconds) =>
  delaySeconds < MIN_DECAYED_DELAY_SECONDS ? 1 : 10 ** ((-3 * delaySeconds) / DECAY_SECONDS);

/** The length of the impulse response. */
export const REVERB_SECONDS = STAGE_DELAYS_SECONDS.reduce((sum, seconds) => sum + seconds);

/** The RMS gain from the input to each output. */
export const REVERB_GAIN = STAGE_DELAYS_SECONDS.reduce(
  (gain, seconds) => (gain * Math.hypot(1, getDecayGain(seconds))) / 2,
  1
);

function createDelayedBranch(nodes, inputs, delaySeconds) {
  let output = nodes.createDelay(delaySeconds);
  inputs.forEach((input) => input.connect(output));
  if (delaySeconds >= MIN_DAMPED_DELAY_SECONDS) {
    const cutoffHz = DAMPING_HZ / Math.sqrt(delaySeconds);
    output = output.connect(nodes.createFilter('lowpass', cutoffHz, DAMPING_Q_DB));
  }
  if (delaySeconds >= MIN_DECAYED_DELAY_SECONDS) {
    output = output.connect(nodes.createGain(getDecayGain(delaySeconds)));
  }
  return output;
}

/**
 * A reverb without feedback, which the native engine lacks, at a fraction of a convolver's cost.
 *
 * Each stage delays one of two signals and passes on their sum and their difference. That doubles
 * the number of reflections and keeps the total spectrum flat, and the last sum and difference are
 * uncorrelated. Returns them as `left` and `right`: lists of nodes whose outputs add.
 */
export function createReverb(nodes, input) {
  let sum = input;
  let differenceTerms = [input];
  for (const delaySeconds of STAGE_DELAYS_SECONDS) {
    const direct = sum;
    const delayed = createDelayedBranch(nodes, differenceTerms, delaySeconds);
    // With sum = -(direct + delayed) / 2, the difference needs no node: it is direct + sum.
    sum = nodes.createGain(-0.5);
    direct.connect(sum);
    delayed.connect(sum);
    differenceTerms = [direct, sum];
  }
  return { left: [sum], right: differenceTerms };
}
