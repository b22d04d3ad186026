import { createDrive } from './createDrive';
import { SMOOTHING_SECONDS } from './createNodeFactory';
import { createOptionalBranch } from './createOptionalBranch';
import { createSweep } from './createSweep';

const INSERT_TAIL_SECONDS = 3 * SMOOTHING_SECONDS;

/**
 * Adds `effect` between `input` and `output`. Their direct connection stays, and an inverted copy
 * cancels it as the effect fades in, so the effect connects and disconnects without a click.
 * `effect.update` returns { wetMix, makeupGain }.
 */
function connectInsert(nodes, effect, input, output) {
  const wetGain = effect.output.connect(nodes.createGain(0));
  const invertedDryGain = nodes.createGain(0);
  const branchInputs = [...effect.inputs, invertedDryGain];
  const branchOutputs = [wetGain, invertedDryGain];
  branchInputs.forEach((node) => input.connect(node));
  branchOutputs.forEach((node) => node.connect(output));

  return {
    update(...values) {
      const { wetMix, makeupGain } = effect.update(...values);
      nodes.smoothParam(wetGain.gain, wetMix * makeupGain);
      nodes.smoothParam(invertedDryGain.gain, -wetMix);
    },

    disconnect() {
      branchOutputs.forEach((node) => node.disconnect(output));
      branchInputs.forEach((node) => input.disconnect(node));
    },
  };
}

/** Returns a function that sets the amount of the effect that `createEffect` builds on demand. */
function createInsert(nodes, createEffect, input, output) {
  input.connect(output);
  const branch = createOptionalBranch(() => connectInsert(nodes, createEffect(), input, output));
  return (amount, sweepCycle) => {
    if (amount > 0) {
      branch.activate(amount, sweepCycle);
    } else {
      branch.deactivate(INSERT_TAIL_SECONDS, 0);
    }
  };
}

/** The mono channel strip of `track`: drive, then sweep, then the fader. */
export function createLane(nodes, track) {
  const input = nodes.createGain();
  const driveOutput = nodes.createGain();
  const fader = nodes.createGain();
  return {
    input,
    output: fader,
    setDrive: createInsert(nodes, () => createDrive(nodes), input, driveOutput),
    setSweep: createInsert(nodes, () => createSweep(nodes, track), driveOutput, fader),
    setGain: (gain) => nodes.smoothParam(fader.gain, gain),
  };
}
