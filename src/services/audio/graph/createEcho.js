import { MIN_BPM } from '../../../constants/music';
import { getStepSeconds } from '../../../music/timing';
import { getDelayTime, SMOOTHING_SECONDS } from './createNodeFactory';

/** A dotted eighth note. */
const INTERVAL_STEP_COUNT = 3;
const TAP_GAINS = [1, 0.62, 0.33, 0.17];

/** An external clock jitters by less than this, which must not interrupt the echoes. */
const BPM_TOLERANCE = 0.5;

const getTapSeconds = (tapIndex, bpm) => (tapIndex + 1) * INTERVAL_STEP_COUNT * getStepSeconds(bpm);

/** Returns the delay of the last echo. */
export function getEchoSeconds(bpm) {
  return getTapSeconds(TAP_GAINS.length - 1, bpm);
}

/** Four echoes that alternate between `left` and `right`: lists of nodes whose outputs add. */
export function createEcho(nodes, input, { bpm: initialBpm, gain }) {
  let currentBpm = initialBpm;
  const gate = input.connect(nodes.createGain());
  const delays = TAP_GAINS.map((_, index) =>
    gate.connect(nodes.createDelay(getTapSeconds(index, initialBpm), getTapSeconds(index, MIN_BPM)))
  );
  const taps = delays.map((delay, index) =>
    delay.connect(nodes.createGain(gain * TAP_GAINS[index]))
  );

  return {
    left: taps.filter((_, index) => index % 2 === 0),
    right: taps.filter((_, index) => index % 2 === 1),

    /**
     * A native delay moves its write position in steps, which crackles unless its input is silent.
     * So the gate closes while the delays change. Echoes that are under way keep their timing.
     */
    setBpm(bpm) {
      if (Math.abs(bpm - currentBpm) < BPM_TOLERANCE) {
        return;
      }
      currentBpm = bpm;
      const changeTime = nodes.getChangeTime();
      const closedTime = changeTime + SMOOTHING_SECONDS;
      nodes.smoothParam(gate.gain, 0, changeTime);
      delays.forEach(({ delayTime }, index) => {
        const seconds = getTapSeconds(index, Math.max(bpm, MIN_BPM));
        delayTime.cancelScheduledValues(changeTime);
        delayTime.setValueAtTime(getDelayTime(seconds), closedTime);
      });
      nodes.smoothParam(gate.gain, 1, closedTime);
    },
  };
}
