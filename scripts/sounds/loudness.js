import { getFrameCount, mapSignal } from './blocks/signals.js';

const MOMENTARY_WINDOW_SECONDS = 0.4;
const LUFS_OFFSET = -0.691;

/** The two K-weighting stages of ITU-R BS.1770 at 48 kHz: a high shelf, then a high-pass. */
const K_WEIGHTING_STAGES = [
  {
    feedforward: [1.53512485958697, -2.69169618940638, 1.19839281085285],
    feedback: [-1.69065929318241, 0.73248077421585],
  },
  { feedforward: [1, -2, 1], feedback: [-1.99004745483398, 0.99007225036621] },
];

function applyBiquad(signal, { feedforward, feedback }) {
  let firstState = 0;
  let secondState = 0;
  return mapSignal(signal, (input) => {
    const output = feedforward[0] * input + firstState;
    firstState = feedforward[1] * input - feedback[0] * output + secondState;
    secondState = feedforward[2] * input - feedback[1] * output;
    return output;
  });
}

/** Returns the maximum momentary loudness of a mono `signal` at 48 kHz, in LUFS. */
export function measureLoudness(signal) {
  const weighted = K_WEIGHTING_STAGES.reduce(applyBiquad, signal);
  const windowFrameCount = getFrameCount(MOMENTARY_WINDOW_SECONDS);
  let energy = 0;
  let maxEnergy = 0;
  for (let frame = 0; frame < weighted.length; frame += 1) {
    energy += weighted[frame] ** 2;
    if (frame >= windowFrameCount) {
      energy -= weighted[frame - windowFrameCount] ** 2;
    }
    maxEnergy = energy > maxEnergy ? energy : maxEnergy;
  }
  return LUFS_OFFSET + 10 * Math.log10(maxEnergy / windowFrameCount);
}
