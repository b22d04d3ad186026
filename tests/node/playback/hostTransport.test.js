import {
  advanceTime,
  createNoteRow,
  createPlaybackHarness,
  createPlaybackJam,
  STEP_MS,
} from './support/createPlaybackHarness';

const createJam = (fields) => createPlaybackJam({ bpm: 70, notes: createNoteRow({}), ...fields });
const createHostHarness = () => createPlaybackHarness(createJam(), { hasHost: true });

afterEach(() => jest.useRealTimers());

test('the tempo comes from the host', async () => {
  const { store, hostTransport, audioEngine } = await createHostHarness();

  hostTransport.setBpm(98);

  expect(store.getState()).toMatchObject({ transportSource: 'host', externalBpm: 98 });
  expect(audioEngine.mixes.at(-1).bpm).toBe(98);
});

test('Play does nothing while the host is stopped', async () => {
  const { store, playback } = await createHostHarness();

  await playback.play();

  expect(store.getState().isPlaying).toBe(false);
});

test('the jam plays at the tempo of the host between its play and stop', async () => {
  const harness = await createHostHarness();

  harness.hostTransport.play();
  await advanceTime(2.5 * STEP_MS);
  harness.hostTransport.stop();
  await advanceTime(1000);

  expect(harness.getStartTimesMs()).toEqual([0, 125, 250]);
});

test('a tempo change in the host moves the next step', async () => {
  const harness = await createHostHarness();
  harness.hostTransport.play();
  await advanceTime(150);

  harness.hostTransport.setBpm(60);
  await advanceTime(500);

  expect(harness.getStartTimesMs()).toEqual([0, 125, 350, 600]);
});

test('playback jumps with the playhead of the host', async () => {
  const harness = await createHostHarness();
  harness.hostTransport.play();
  await advanceTime(1.5 * STEP_MS);

  harness.hostTransport.setPosition(42);
  await advanceTime(1.5 * STEP_MS);

  expect(harness.heardSteps.map(({ sectionStep }) => sectionStep)).toEqual([0, 1, 10, 11]);
});

test('a jam opened while the host plays joins it in time', async () => {
  const harness = await createHostHarness();
  harness.hostTransport.play();
  await advanceTime(20.5 * STEP_MS);

  harness.editorStore.getState().openJam(createJam({ id: 'other', notes: [{ track: 'bass' }] }));
  await advanceTime(12 * STEP_MS);

  expect(harness.getStartedVoices().at(-1)).toMatchObject({ track: 'bass', startMs: 32 * STEP_MS });
});
