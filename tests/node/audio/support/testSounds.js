import { ROW_COUNTS } from '../../../../src/constants/music';
import { mapTracks } from '../../../../src/music/jam';
import { getFrameCount, SAMPLE_RATE } from '../../../../src/services/audio/audioFormat';
import { createRange } from '../../../../src/utils/math';

const { exp, min, PI, sin } = Math;

/**
 * The sound indexes of the pitched tracks. The loop of each sustaining sound holds whole cycles.
 */
export const SINE_SOUND = 0;
export const PLUCK_SOUND = 1;
export const BRIGHT_SOUND = 2;

export const RELEASE_SECONDS = 0.1;
export const PAD_SECONDS = 1;

const ROOT_PITCHES = [45, 57, 69, 81];
const ATTACK_SECONDS = 0.005;

/** Each pad is a sine of its own frequency, so that a spectrum shows which pads sound. */
export const getPadFrequency = (row) => 1000 + 500 * row;

const getSine = (frequency, time) => 0.25 * sin(2 * PI * frequency * time);
const getEdgeGain = (time) => min(time / ATTACK_SECONDS, 1);
const HARMONIC_NUMBERS = createRange(20).map((index) => index + 1);

const WAVEFORMS = [
  { isLooped: true, getValue: getSine },
  {
    isLooped: false,
    getValue: (frequency, time) => 3 * getSine(frequency, time) * exp(-30 * time),
  },
  {
    isLooped: true,
    getValue: (frequency, time) =>
      HARMONIC_NUMBERS.reduce((sum, number) => sum + getSine(number * frequency, time) / 8, 0),
  },
];

function createPitchedBank({ isLooped, getValue }) {
  const samples = ROOT_PITCHES.map((rootPitch) => {
    const frequency = 440 * 2 ** ((rootPitch - 69) / 12);
    return {
      asset: { seconds: 0.5, getValue: (time) => getEdgeGain(time) * getValue(frequency, time) },
      rootPitch,
      loopStartSeconds: isLooped ? 0.2 : null,
      loopEndSeconds: isLooped ? 0.4 : null,
    };
  });
  return { releaseSeconds: RELEASE_SECONDS, samples };
}

function createPadSample(row) {
  const getValue = (time) =>
    getEdgeGain(min(time, PAD_SECONDS - time)) * getSine(getPadFrequency(row), time);
  return { asset: { seconds: PAD_SECONDS, getValue }, rootPitch: null, loopEndSeconds: null };
}

/** Sample banks of plain waveforms, whose assets `synthesizeAsset` decodes. */
export const TEST_BANKS = mapTracks((track) =>
  track === 'rhythm'
    ? [{ releaseSeconds: 0.03, samples: createRange(ROW_COUNTS.rhythm).map(createPadSample) }]
    : WAVEFORMS.map(createPitchedBank)
);

export function synthesizeAsset(audioApi, { seconds, getValue }) {
  const buffer = new audioApi.AudioBuffer({
    length: getFrameCount(seconds),
    sampleRate: SAMPLE_RATE,
  });
  const samples = new Float32Array(buffer.length).map((_, frame) => getValue(frame / SAMPLE_RATE));
  buffer.copyToChannel(samples, 0);
  return buffer;
}
