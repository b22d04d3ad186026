import { EFFECT_TYPES } from '../../../src/constants/music';
import { setBpm, setEffectAmount, setTrackVolume, updateTrack } from '../../../src/music/jam';
import { getNoteEvents } from '../../../src/music/noteEvents';
import { createSegments } from '../../../src/music/songOrder';
import { createRange } from '../../../src/utils/math';
import {
  createAudioJam,
  createBandJam,
  createFullGridJam,
  setAllEffects,
  STEP_SECONDS,
} from './support/audioJams';
import { renderLive } from './support/renderLive';
import {
  CLICK_THRESHOLD,
  findTones,
  getFrequency,
  getPeak,
  getRms,
  measureClick,
  measureResidual,
  sliceSeconds,
} from './support/signalAnalysis';
import { renderMix } from './support/testEngines';
import { PLUCK_SOUND } from './support/testSounds';

const JAM = createAudioJam();
const NOTE = {
  track: 'melody',
  soundIndex: 0,
  row: 5,
  pitches: [69],
  velocity: 88,
  startTime: 0,
  endTime: 2,
};

const getLevel = (signal, startSeconds) =>
  getRms(sliceSeconds(signal, startSeconds, startSeconds + 0.05));

/** Renders 1 s of one note, and calls `action(handle, engine)` after 0.2 s. */
function renderNote(fields, action, jam = JAM) {
  let handle;
  return renderLive(jam, 1, [
    [0, (engine) => (handle = engine.playSample({ ...NOTE, ...fields }))],
    [0.2, (engine) => action(handle, engine)],
  ]);
}

/** Returns actions that play the first bar of `jam` with a look-ahead of two steps. */
function createBarActions(jam) {
  return getNoteEvents(jam, createSegments(jam, [0], 16), 0, 16).map((event) => [
    Math.max(event.step - 2, 0) * STEP_SECONDS,
    (engine) =>
      engine.playSample({
        ...event,
        soundIndex: 0,
        startTime: event.start * STEP_SECONDS,
        endTime: (event.start + event.duration) * STEP_SECONDS,
      }),
  ]);
}

test.each([
  ['a band with every effect', setAllEffects(createBandJam({ swing: 0.5 }), 0.6)],
  ['a full grid, with its stolen voices', createFullGridJam({ gridLength: 8, bpm: 120 })],
])('%s sounds the same live and in an export', async (_, jam) => {
  const exported = await renderMix(jam);

  const live = await renderLive(jam, 2, createBarActions(jam));

  const [liveBar, exportedBar] = [live, exported.left].map((signal) =>
    sliceSeconds(signal, 0.5, 2)
  );
  expect(measureResidual(liveBar, exportedBar)).toBeLessThan(-45);
});

test('a note that is cancelled before its start never sounds', async () => {
  const signal = await renderNote({ startTime: 0.3, endTime: 0.6 }, (handle) => handle.cancel());

  expect(getPeak(signal)).toBe(0);
});

test.each([
  ['cancel', (handle) => handle.cancel()],
  ['an earlier end time', (handle) => handle.setEndTime(0.25)],
  ['an end time in the past', (handle) => handle.setEndTime(0.1)],
  ['stopAllVoices', (_handle, engine) => engine.stopAllVoices()],
  ['mute', (_handle, engine) => engine.applyMix(updateTrack(JAM, 'melody', { muted: true }))],
])('%s ends a sounding note without a click', async (_, action) => {
  const signal = await renderNote({ endTime: 0.9 }, action);

  expect(getLevel(signal, 0.15)).toBeGreaterThan(0.03);
  expect(getPeak(sliceSeconds(signal, 0.4, 1))).toBeLessThan(1e-5);
  expect(measureClick(signal)).toBeLessThan(CLICK_THRESHOLD);
});

test('a later end time extends a short note into its loop', async () => {
  const signal = await renderNote({ endTime: 0.25 }, (handle) => handle.setEndTime(0.9));

  expect(getLevel(signal, 0.8) / getLevel(signal, 0.1)).toBeCloseTo(1, 2);
  expect(measureClick(signal)).toBeLessThan(CLICK_THRESHOLD);
});

test('cancelling a note restores the voice that it would have stolen', async () => {
  const pitches = [57, 60, 64, 67];
  const playBass = (engine, pitch, startTime) =>
    engine.playSample({ ...NOTE, track: 'bass', pitches: [pitch], startTime });
  let fifthNote;

  const signal = await renderLive(JAM, 1, [
    [0, (engine) => pitches.forEach((pitch) => playBass(engine, pitch, 0))],
    [0.1, (engine) => (fifthNote = playBass(engine, 72, 0.3))],
    [0.2, () => fifthNote.cancel()],
  ]);

  const tones = findTones(sliceSeconds(signal, 0.4, 1), [...pitches, 72].map(getFrequency));
  expect(tones).toEqual(pitches.map(getFrequency));
});

test.each([
  ['a preview sounds', true],
  ['a note is silent', false],
])('in a muted lane %s', async (_, isPreview) => {
  const jam = updateTrack(JAM, 'melody', { muted: true });

  const signal = await renderNote({ isPreview }, () => {}, jam);

  expect(getPeak(signal) > 0.03).toBe(isPreview);
});

test.each([
  ...EFFECT_TYPES.map((type) => [type, (amount) => setEffectAmount(JAM, 'melody', type, amount)]),
  ['volume', (amount) => setTrackVolume(JAM, 'melody', 0.8 - amount)],
])('dragging %s up and back to zero makes no zipper noise', async (_, createJam) => {
  const amounts = [0.1, 0.3, 0.35, 0.6, 0.4, 0.1, 0];
  const dragActions = amounts.map((amount, index) => [
    0.2 + 0.04 * index,
    (engine) => engine.applyMix(createJam(amount)),
  ]);

  const signal = await renderLive(JAM, 1.2, [
    [0, (engine) => engine.playSample(NOTE)],
    ...dragActions,
  ]);

  const dry = await renderLive(JAM, 1.2, [[0, (engine) => engine.playSample(NOTE)]]);
  expect(measureResidual(signal, dry)).toBeGreaterThan(-40);
  expect(measureClick(signal)).toBeLessThan(CLICK_THRESHOLD);
});

test('the echo follows a change of tempo', async () => {
  const jam = createAudioJam({ melody: { soundIndex: PLUCK_SOUND, reverbDelay: 1 } });
  const pluck = { ...NOTE, soundIndex: PLUCK_SOUND, startTime: 0.5 };

  const signal = await renderLive(jam, 1.5, [
    [0.1, (engine) => engine.applyMix(setBpm(jam, 60))],
    [0.4, (engine) => engine.playSample(pluck)],
  ]);

  // From 0.8 s on, the loudest 50 ms are those of the first echo: 0.75 s after the note.
  const startTimes = createRange(13).map((index) => 0.8 + 0.05 * index);
  const levels = startTimes.map((startTime) => getLevel(signal, startTime));
  expect(startTimes[levels.indexOf(Math.max(...levels))]).toBeCloseTo(1.25);
});
