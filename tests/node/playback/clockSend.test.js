import { createRange } from '../../../src/utils/math';
import {
  advanceTime,
  createNoteRow,
  createPlaybackHarness,
  createPlaybackJam,
  getStepMs,
  STEP_MS,
} from './support/createPlaybackHarness';
import { getSystemMessages } from './support/midiLog';

const SONG_POSITION = 0xf2;
const PULSES_PER_BEAT = 24;

const createHatJam = () => createPlaybackJam({ notes: createNoteRow({ track: 'rhythm', row: 3 }) });

afterEach(() => jest.useRealTimers());

describe('sending clock', () => {
  const createSender = (jam = createHatJam(), midiClockSend = true) =>
    createPlaybackHarness(jam, { hasDevice: true, preferences: { midiClockSend } });

  const getPulseTimesMs = ({ midiPort }) =>
    getSystemMessages(midiPort)
      .filter(({ type }) => type === 'pulse')
      .map(({ timeMs }) => timeMs);

  test('Start precedes the first pulse by at least 1 ms', async () => {
    const harness = await createSender();

    await harness.playUntil(1);

    const [start, pulse] = getSystemMessages(harness.midiPort);
    expect([start.type, pulse.type]).toEqual(['start', 'pulse']);
    expect(pulse.timeMs - start.timeMs).toBeGreaterThanOrEqual(1);
  });

  test('a beat has 24 even pulses, whatever the swing', async () => {
    const harness = await createSender({ ...createHatJam(), swing: 1 });

    await harness.playUntil(4 * STEP_MS - 1);

    expect(getPulseTimesMs(harness)).toEqual(createRange(24).map((index) => getStepMs(index / 6)));
  });

  test('every sixth pulse stays on its step through a tempo drag', async () => {
    const harness = await createSender();
    await harness.playUntil(0);

    for (const frameIndex of createRange(120)) {
      harness.setJamFields({ bpm: 120 + frameIndex });
      await advanceTime(16);
    }

    const stepPulseTimesMs = getPulseTimesMs(harness).filter((_, index) => index % 6 === 0);
    expect(stepPulseTimesMs).toEqual(harness.getStartTimesMs());
  });

  test('a stall loses no pulse', async () => {
    const harness = await createSender();
    await harness.playUntil(0);

    harness.stallThread(900);
    await advanceTime(99);

    expect(getPulseTimesMs(harness)).toHaveLength(2 * PULSES_PER_BEAT);
  });

  test.each([
    ['stopping', ({ playback }) => playback.stop()],
    ['switching it off', ({ setPreferences }) => setPreferences({ midiClockSend: false })],
  ])('after %s, Stop is the last message', async (_cause, act) => {
    const harness = await createSender();
    await harness.playUntil(310);

    act(harness);
    await advanceTime(1000);

    expect(getSystemMessages(harness.midiPort).at(-1)).toMatchObject({ type: 'stop', timeMs: 360 });
  });

  test('switched on while playing, it joins with Song Position and Continue', async () => {
    const harness = await createSender(createHatJam(), false);
    await harness.playUntil(130.5 * STEP_MS);

    harness.setPreferences({ midiClockSend: true });
    await advanceTime(STEP_MS / 2 + 1);

    expect(getSystemMessages(harness.midiPort)).toMatchObject([
      { bytes: [SONG_POSITION, 3, 1] },
      { type: 'continue' },
      { type: 'pulse', timeMs: getStepMs(131) },
    ]);
  });
});
