import { TRACKS } from '../../../src/constants/music';
import { setTrackVolume } from '../../../src/music/jam';
import { getStepSeconds } from '../../../src/music/timing';
import { getFrameCount } from '../../../src/services/audio/audioFormat';
import { createRange } from '../../../src/utils/math';
import { createAudioJam, createFullGridJam, setAllEffects } from './support/audioJams';
import {
  getLevelDecibels,
  getPeak,
  getRms,
  measureResidual,
  measureSpectralCentroid,
  measureToneLevels,
  sliceSeconds,
} from './support/signalAnalysis';
import { createShippedSoundsEngine, renderMix } from './support/testEngines';
import { BRIGHT_SOUND, PLUCK_SOUND } from './support/testSounds';

/** Row 5 of the melody lane in C major is A4. */
const A4 = { row: 5, frequency: 440 };

const renderHeldNote = (melody, fields) =>
  renderMix(createAudioJam({ melody, notes: [{ row: A4.row, lengthSteps: 16 }], ...fields }));

const renderPluck = (melody, fields) =>
  renderMix(
    createAudioJam({
      melody: { soundIndex: PLUCK_SOUND, ...melody },
      notes: [{ row: A4.row }],
      ...fields,
    })
  );

test('with every effect at zero, a note passes through unchanged', async () => {
  const { left, right } = await renderHeldNote({});

  const sustain = sliceSeconds(left, 0.1, 1.1);
  const amplitude = getRms(sustain) * Math.SQRT2;
  const sine = sustain.map((_, frame) => amplitude * Math.sin((2 * Math.PI * 440 * frame) / 48000));
  expect(measureResidual(sustain, sine)).toBeLessThan(-60);
  expect(measureResidual(right, left)).toBe(-Infinity);
});

describe('reverb and delay', () => {
  test('the reverb adds a tail that decays', async () => {
    const dry = await renderPluck({});

    // At 40 BPM the first echo comes after 1.1 s.
    const wet = await renderPluck({ reverbDelay: 1 }, { bpm: 40 });

    const getLevel = ({ left }, start) =>
      getLevelDecibels(getRms(sliceSeconds(left, start, start + 0.2)));
    expect(getLevel(dry, 0.5)).toBe(-Infinity);
    expect(getLevel(wet, 0.5)).toBeGreaterThan(getLevel(dry, 0) - 35);
    expect(getLevel(wet, 0.9)).toBeLessThan(getLevel(wet, 0.5) - 5);
  });

  test('the reverb differs between left and right', async () => {
    const { left, right } = await renderPluck({ reverbDelay: 1 }, { bpm: 40 });

    const residual = measureResidual(sliceSeconds(left, 0.5, 1), sliceSeconds(right, 0.5, 1));
    expect(residual).toBeGreaterThan(-3);
  });

  test.each([60, 94, 140])('at %i BPM echoes alternate sides every three steps', async (bpm) => {
    const { left, right } = await renderPluck({ reverbDelay: 1 }, { bpm });

    const interval = 3 * getStepSeconds(bpm);
    [left, right].forEach((channel, index) => {
      const echoSeconds = (index + 1) * interval;
      const window = sliceSeconds(channel, echoSeconds - 0.1, echoSeconds + 0.2);
      const peakFrame = window.map(Math.abs).indexOf(getPeak(window));
      // The pluck itself peaks 5 ms after its start.
      expect(Math.abs(peakFrame - getFrameCount(0.105))).toBeLessThan(getFrameCount(0.015));
    });
  });
});

describe('compression and distortion', () => {
  const measureThirdHarmonic = ({ left }) =>
    measureToneLevels(sliceSeconds(left, 0.5, 1.5), [A4.frequency, 3 * A4.frequency])[1];

  test('a higher amount lowers the crest factor', async () => {
    const mixes = await Promise.all([0, 0.4, 1].map((compDist) => renderPluck({ compDist })));

    const notes = mixes.map(({ left }) => sliceSeconds(left, 0, 0.125));
    const [dry, compressed, distorted] = notes.map((note) => getPeak(note) / getRms(note));
    expect(distorted).toBeLessThan(compressed);
    expect(compressed).toBeLessThan(dry);
  });

  test('a low amount adds few harmonics and the full amount adds many', async () => {
    const [low, full] = await Promise.all([0.2, 1].map((compDist) => renderHeldNote({ compDist })));

    expect(measureThirdHarmonic(low)).toBeLessThan(-35);
    expect(measureThirdHarmonic(full)).toBeGreaterThan(-22);
  });

  test.each([0.2, 0.5, 1])('amount %f keeps the loudness within 4 dB', async (compDist) => {
    const [dry, wet] = await Promise.all([renderHeldNote({}), renderHeldNote({ compDist })]);

    expect(Math.abs(getLevelDecibels(getRms(wet.left) / getRms(dry.left)))).toBeLessThan(4);
  });
});

test.each([60, 180])('at %i BPM the filter closes at mid-bar and reopens', async (bpm) => {
  const { left } = await renderHeldNote({ soundIndex: BRIGHT_SOUND, filter: 1 }, { bpm });

  const stepSeconds = getStepSeconds(bpm);
  const centroids = createRange(15).map((index) =>
    measureSpectralCentroid(
      sliceSeconds(left, (index + 0.5) * stepSeconds, (index + 1.5) * stepSeconds)
    )
  );
  const [start, quarter, middle, end] = [1, 4, 8, 15].map((step) => centroids[step - 1]);
  expect(start).toBeGreaterThan(2 * quarter);
  expect(quarter).toBeGreaterThan(2 * middle);
  expect(end / start).toBeCloseTo(1, 1);
});

test.each([0, 0.1, 1])(
  'a full accented grid at full volume with effects at %f does not clip',
  async (amount) => {
    const fullGrid = setAllEffects(createFullGridJam({ gridLength: 16, bpm: 240 }), amount);
    const jam = TRACKS.reduce((nextJam, track) => setTrackVolume(nextJam, track, 1), fullGrid);

    const { left, right } = await renderMix(jam, { engine: createShippedSoundsEngine() });

    expect(Math.max(getPeak(left), getPeak(right))).toBeLessThan(0.98);
    expect(getRms(sliceSeconds(left, 0, 1))).toBeGreaterThan(0.1);
  }
);
