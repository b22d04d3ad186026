import { createEcho, getEchoSeconds } from './createEcho';
import { createReverb, REVERB_GAIN, REVERB_SECONDS } from './createReverb';

/** The gains at the full amount, relative to the dry signal. */
const REVERB_LEVEL = 0.6;
const ECHO_LEVEL = 0.5;

/** Keep bass fundamentals and the highest cymbal partials out of the tail. */
const LOW_CUT_HZ = 160;
const HIGH_CUT_HZ = 5500;
const BUTTERWORTH_Q_DB = -3;

/** Returns how long the send sounds after its input ends. */
export function getSendTailSeconds(bpm) {
  return Math.max(REVERB_SECONDS, getEchoSeconds(bpm));
}

/** The reverbDelay effect: one reverb and one echo, fed by every node in `laneOutputs`. */
export function createSend(nodes, { laneOutputs, output, bpm }) {
  const input = nodes.createFilter('highpass', LOW_CUT_HZ, BUTTERWORTH_Q_DB);
  const sendGains = laneOutputs.map((laneOutput) => laneOutput.connect(nodes.createGain(0)));
  sendGains.forEach((sendGain) => sendGain.connect(input));

  const filteredInput = input.connect(nodes.createFilter('lowpass', HIGH_CUT_HZ, BUTTERWORTH_Q_DB));

  const returnGain = REVERB_LEVEL / REVERB_GAIN;
  const reverb = createReverb(nodes, filteredInput);
  const echo = createEcho(nodes, filteredInput, { bpm, gain: ECHO_LEVEL / returnGain });

  function createReturn(sources, pan) {
    const bus = nodes.createGain(returnGain);
    sources.forEach((source) => source.connect(bus));
    const panner = bus.connect(nodes.createPanner(pan));
    panner.connect(output);
    return panner;
  }
  const returns = [
    createReturn([...reverb.left, ...echo.left], -1),
    createReturn([...reverb.right, ...echo.right], 1),
  ];

  return {
    /** `amounts` has one entry for each of `laneOutputs`. */
    update(amounts, nextBpm) {
      sendGains.forEach((sendGain, index) => nodes.smoothParam(sendGain.gain, amounts[index]));
      echo.setBpm(nextBpm);
    },

    disconnect() {
      returns.forEach((panner) => panner.disconnect(output));
      laneOutputs.forEach((laneOutput, index) => laneOutput.disconnect(sendGains[index]));
    },
  };
}
