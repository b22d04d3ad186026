import * as audioApi from 'node-web-audio-api';
import { SAMPLE_BANKS } from '../../../assets/sounds/sampleBanks';
import { getPeak, getRms } from '../../../scripts/sounds/blocks/signals';
import { MIN_BPM, STEPS_PER_BAR } from '../../../src/constants/music';
import { updateTrack } from '../../../src/music/jam';
import { getStepSeconds } from '../../../src/music/timing';
import { createAudioEngine } from '../../../src/services/audio/createAudioEngine';
import { createRange } from '../../../src/utils/math';
import { createTestJam } from '../../support/jams';
import { getDecibels, getSpread, measureClick, sliceSeconds } from '../../support/soundAnalysis';
import { decodeAsset, getSounds, isSustaining, PITCHED_TRACKS } from '../../support/shippedSounds';

const LONGEST_NOTE_STEP_COUNT = 64;
const LEVEL_WINDOW_SECONDS = 0.5;
const MAX_LEVEL_SPREAD_DECIBELS = 3;

/** A click this far under the note's peak (-80 dB) is at the level of 16-bit rounding. */
const INAUDIBLE_CLICK_RATIO = 1e-4;

const PITCHED_SOUNDS = PITCHED_TRACKS.flatMap(getSounds);

const audioEngine = createAudioEngine({
  audioApi,
  audioSession: { subscribeToInterruptions: () => {} },
  decodeAsset,
  sampleBanks: SAMPLE_BANKS,
});

/** Returns the left channel of one note of `sound`, as the app's engine exports it. */
async function renderNote({ track, soundIndex }, { bpm, lengthSteps, gridLength }) {
  const notes = [{ track, row: 1, lengthSteps }];
  const jam = updateTrack(createTestJam({ bpm, gridLength, notes }), track, { soundIndex });
  let signal;
  await audioEngine.renderMix(gridLength / STEPS_PER_BAR, {
    jam,
    sectionIds: [0],
    onSlice({ channels, startFrame, totalFrameCount }) {
      signal ??= new Float32Array(totalFrameCount);
      signal.set(channels[0], startFrame);
    },
  });
  return signal;
}

test.each(PITCHED_SOUNDS.filter(isSustaining))(
  '$name holds a steady level for 64 steps at 40 BPM',
  async (sound) => {
    const stepCount = LONGEST_NOTE_STEP_COUNT;
    const windowCount = (stepCount * getStepSeconds(MIN_BPM)) / LEVEL_WINDOW_SECONDS;

    const signal = await renderNote(sound, {
      bpm: MIN_BPM,
      lengthSteps: stepCount,
      gridLength: stepCount,
    });

    const levelsAfterAttack = createRange(windowCount)
      .slice(1)
      .map((index) => index * LEVEL_WINDOW_SECONDS)
      .map((start) => sliceSeconds(signal, start, start + LEVEL_WINDOW_SECONDS))
      .map((frames) => getDecibels(getRms(frames) ** 2));
    expect(getSpread(levelsAfterAttack)).toBeLessThanOrEqual(MAX_LEVEL_SPREAD_DECIBELS);
  }
);

test.each(PITCHED_SOUNDS)('$name is released without a click', async (sound) => {
  const note = { bpm: 120, lengthSteps: 4, gridLength: 8 };
  const endSeconds = note.lengthSteps * getStepSeconds(note.bpm);

  const signal = await renderNote(sound, note);

  const heldPart = sliceSeconds(signal, endSeconds / 2, endSeconds - 0.001);
  const releasedPart = sliceSeconds(signal, endSeconds - 0.001, Infinity);
  const maxClick = 1.5 * measureClick(heldPart) + INAUDIBLE_CLICK_RATIO * getPeak(signal);
  expect(measureClick(releasedPart)).toBeLessThan(maxClick);
});
