import * as fc from 'fast-check';
import { advanceTime, createPlaybackHarness, PORT_ID } from './createPlaybackHarness';

const PULSE = 0xf8;

/** The playback harness with a MIDI clock master. `pulseTimesMs` are its pulses' times before jitter. */
export async function createClockMasterHarness(jam, preferences) {
  const harness = await createPlaybackHarness(jam, {
    hasDevice: true,
    preferences: { midiClockReceive: true, ...preferences },
  });
  const pulseTimesMs = [];
  const sendBytes = (bytes, timeMs) => harness.midiPort.receiveBytes(PORT_ID, bytes, timeMs);

  async function sendPulses(pulseCount, bpm, maxJitterMs = 0) {
    const jitters = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), pulseCount);
    const firstMs = Math.max(pulseTimesMs.at(-1) ?? 0, performance.now() - 5);
    for (const [index, jitter] of jitters.entries()) {
      const idealMs = firstMs + ((index + 1) * 2500) / bpm;
      const timestampMs = idealMs + (jitter / 1000) * maxJitterMs;
      jest.advanceTimersByTime(Math.max(0, Math.ceil(timestampMs - performance.now())));
      pulseTimesMs.push(idealMs);
      sendBytes([PULSE], timestampMs);
      if (index === 0) {
        // The first pulse may start playback, which awaits the audio engine.
        await advanceTime(0);
      }
    }
  }

  return { ...harness, pulseTimesMs, sendBytes, sendPulses };
}
