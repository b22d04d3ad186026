import { addTestNotes } from '../../support/jams';
import { createClockMasterHarness } from './support/createClockMasterHarness';
import { advanceTime, createNoteRow, createPlaybackJam } from './support/createPlaybackHarness';
import { getHeldNotes, getSystemMessages } from './support/midiLog';

const [START, CONTINUE, STOP, SONG_POSITION] = [0xfa, 0xfb, 0xfc, 0xf2];
const PULSES_PER_BEAT = 24;

const createHatJam = () => createPlaybackJam({ notes: createNoteRow({ track: 'rhythm', row: 3 }) });

const createReceiver = (jam = createHatJam(), preferences) =>
  createClockMasterHarness(jam, preferences);

afterEach(() => jest.useRealTimers());

/** Returns each voice's distance from its pulse. Step 0 is on the pulse `firstPulseIndex`. */
const getTimingErrorsMs = (receiver, firstPulseIndex) =>
  receiver
    .getStartTimesMs()
    .map((startMs, step) => Math.abs(startMs - receiver.pulseTimesMs[firstPulseIndex + step * 6]));

const getSectionSteps = ({ heardSteps }) => heardSteps.map(({ sectionStep }) => sectionStep);

test('pulses alone show the tempo and do not start playback', async () => {
  const receiver = await createReceiver();

  await receiver.sendPulses(PULSES_PER_BEAT, 93.5);

  expect(receiver.store.getState()).toMatchObject({
    isPlaying: false,
    transportSource: 'midiClock',
    externalBpm: 93.5,
  });
});

test('with the preference off the clock is ignored', async () => {
  const receiver = await createReceiver(createHatJam(), { midiClockReceive: false });

  receiver.sendBytes([START]);
  await receiver.sendPulses(PULSES_PER_BEAT, 90);

  expect(receiver.store.getState()).toMatchObject({ isPlaying: false, transportSource: null });
});

test('Play works on the internal clock while no clock arrives', async () => {
  const receiver = await createReceiver();

  await receiver.playUntil(10);

  expect(receiver.getStartedVoices()).toHaveLength(1);
});

test('Play does nothing while the master is stopped', async () => {
  const receiver = await createReceiver();
  await receiver.sendPulses(PULSES_PER_BEAT, 90);

  await receiver.playback.play();

  expect(receiver.store.getState().isPlaying).toBe(false);
});

test('playback begins on the pulse after Start, at the tempo of the master', async () => {
  const receiver = await createReceiver();
  await receiver.sendPulses(10, 90);

  receiver.sendBytes([START]);
  await receiver.sendPulses(PULSES_PER_BEAT, 90);

  const errorsMs = getTimingErrorsMs(receiver, 10);
  expect(errorsMs).toHaveLength(4);
  expect(Math.max(...errorsMs)).toBeLessThan(0.1);
});

test.each([40, 200])('it locks from step 1 to %i BPM that starts with no warning', async (bpm) => {
  const receiver = await createReceiver();

  receiver.sendBytes([START]);
  await receiver.sendPulses(2 * PULSES_PER_BEAT, bpm);

  const errorsMs = getTimingErrorsMs(receiver, 0);
  expect(errorsMs).toHaveLength(8);
  expect(Math.max(...errorsMs)).toBeLessThan(1);
});

test.each([40, 120, 133.3, 240])(
  'under ±3 ms of jitter the tempo shown for %d BPM is steady within 0.5',
  async (bpm) => {
    const receiver = await createReceiver();
    const displayedBpms = new Set();
    receiver.store.subscribe(({ externalBpm }) => displayedBpms.add(externalBpm));

    await receiver.sendPulses(200 * PULSES_PER_BEAT, bpm, 3);

    displayedBpms.delete(null);
    expect(displayedBpms.size).toBeGreaterThan(0);
    expect(Math.max(...displayedBpms) - Math.min(...displayedBpms)).toBeLessThanOrEqual(0.5);
    expect([...displayedBpms].filter((shown) => Math.abs(shown - bpm) > 0.5)).toEqual([]);
  }
);

test('under the ±10 ms of jitter of a Bluetooth link the steps stay steady', async () => {
  const receiver = await createReceiver();
  await receiver.sendPulses(16 * PULSES_PER_BEAT, 120, 10);

  receiver.sendBytes([START]);
  await receiver.sendPulses(200 * PULSES_PER_BEAT, 120, 10);

  expect(Math.max(...getTimingErrorsMs(receiver, 16 * PULSES_PER_BEAT))).toBeLessThan(5);
  expect(receiver.store.getState().externalBpm).toBe(120);
});

test('over ten minutes of jittery clock every step stays within 3 ms of its pulse', async () => {
  const receiver = await createReceiver();
  await receiver.sendPulses(4 * PULSES_PER_BEAT, 123.4, 3);

  receiver.sendBytes([START]);
  await receiver.sendPulses(1234 * PULSES_PER_BEAT, 123.4, 3);

  const errorsMs = getTimingErrorsMs(receiver, 4 * PULSES_PER_BEAT);
  expect(errorsMs).toHaveLength(1234 * 4);
  expect(Math.max(...errorsMs)).toBeLessThan(3);
});

test.each([60, 124, 200])(
  'it is back in time a bar after a jump from 120 to %i BPM',
  async (bpm) => {
    const receiver = await createReceiver();
    receiver.sendBytes([START]);
    await receiver.sendPulses(16 * PULSES_PER_BEAT, 120);

    await receiver.sendPulses(8 * PULSES_PER_BEAT, bpm);

    const errorsMs = getTimingErrorsMs(receiver, 0);
    expect(errorsMs).toHaveLength(24 * 4);
    expect(Math.max(...errorsMs.slice(20 * 4))).toBeLessThan(3);
    expect(Math.abs(receiver.store.getState().externalBpm - bpm)).toBeLessThanOrEqual(0.5);
  }
);

test('Continue resumes where Stop left off, although pulses ran on', async () => {
  const receiver = await createReceiver();
  receiver.sendBytes([START]);
  await receiver.sendPulses(18, 120);
  receiver.sendBytes([STOP]);
  await receiver.sendPulses(40, 120);

  receiver.sendBytes([CONTINUE]);
  await receiver.sendPulses(12, 120);

  expect(getSectionSteps(receiver)).toEqual([0, 1, 2, 3, 4]);
});

test('Song Position counts steps through the sections of the loop', async () => {
  const song = addTestNotes({ ...createHatJam(), loopMode: 'song' }, [{ step: 5 }], 3);
  const receiver = await createReceiver(song);

  receiver.sendBytes([SONG_POSITION, 21, 1]);
  receiver.sendBytes([CONTINUE]);
  await receiver.sendPulses(3, 120);

  expect(receiver.heardSteps).toMatchObject([{ sectionId: 3, sectionStep: 5 }]);
  expect(receiver.getStartedVoices()).toMatchObject([{ track: 'melody' }]);
});

test('a lost clock stops playback, releases its notes and says so', async () => {
  const receiver = await createReceiver(createPlaybackJam({ notes: [{ lengthSteps: 16 }] }));
  receiver.sendBytes([START]);
  await receiver.sendPulses(PULSES_PER_BEAT, 120);

  await advanceTime(400);

  expect(receiver.store.getState()).toMatchObject({
    isPlaying: false,
    transportSource: null,
    externalBpm: null,
  });
  expect(getHeldNotes(receiver.midiPort)).toEqual([]);
  expect(receiver.showToast.mock.calls).toMatchObject([[{ title: 'MIDI clock lost' }]]);
});

test('a stall of the JavaScript thread is not a lost clock', async () => {
  const receiver = await createReceiver();
  receiver.sendBytes([START]);
  await receiver.sendPulses(PULSES_PER_BEAT, 120);

  receiver.stallThread(2000);
  await advanceTime(100);

  expect(receiver.store.getState().isPlaying).toBe(true);
});

test('a second master is ignored', async () => {
  const receiver = await createReceiver();
  receiver.midiPort.plugDevice({ id: 'other', name: 'Drum machine' });
  receiver.sendBytes([START]);
  await receiver.sendPulses(6, 120);

  receiver.midiPort.receiveBytes('other', [STOP]);

  expect(receiver.store.getState().isPlaying).toBe(true);
});

test('no clock is sent while following', async () => {
  const receiver = await createReceiver(createHatJam(), { midiClockSend: true });

  receiver.sendBytes([START]);
  await receiver.sendPulses(PULSES_PER_BEAT, 120);

  expect(getSystemMessages(receiver.midiPort)).toEqual([]);
});

test('Start is ignored in the background', async () => {
  const receiver = await createReceiver();
  receiver.playback.suspend();

  receiver.sendBytes([START]);
  await receiver.sendPulses(6, 120);

  expect(receiver.store.getState().isPlaying).toBe(false);
});

test('Start is followed again after returning from the background', async () => {
  const receiver = await createReceiver();
  receiver.playback.suspend();
  receiver.playback.resume();

  receiver.sendBytes([START]);
  await receiver.sendPulses(6, 120);

  expect(receiver.store.getState().isPlaying).toBe(true);
});
