import { TIMING_CLOCK } from '../../midi/midiMessages';
import { CONTINUE, encodeSongPosition, PULSES_PER_STEP, START, STOP } from '../midiClockMessages';
import { LOOK_AHEAD_SECONDS } from '../scheduler/createScheduler';

/** A receiver needs at least 1 ms between Start or Continue and the first pulse. */
const START_LEAD_MS = 3;

/** Sends MIDI clock for one run of playback. Pulses ignore swing. */
export function createClockSender({ midiQueue, audioClock, clock, timing }) {
  /** The messages that may still be pending, as { position, leadMs, handle }. */
  let messages = [];
  /** Null while no clock is being sent. */
  let nextPulseIndex = null;

  const getTimeMs = (position) => audioClock.convertToMonotonicMs(timing.getTime(position));

  function addMessage(bytes, position, leadMs) {
    const handle = midiQueue.addSystemMessage(bytes, getTimeMs(position) - leadMs);
    messages.push({ position, leadMs, handle });
  }

  function startClock(step) {
    const transportMessages = step === 0 ? [[START]] : [encodeSongPosition(step), [CONTINUE]];
    transportMessages.forEach((bytes) => addMessage(bytes, step, START_LEAD_MS));
    nextPulseIndex = step * PULSES_PER_STEP;
  }

  function stopClock() {
    if (nextPulseIndex === null) {
      return;
    }
    messages.forEach(({ handle }) => handle.cancel());
    messages = [];
    nextPulseIndex = null;
    midiQueue.addSystemMessage([STOP], clock.getMonotonicMs());
  }

  function updateClock({ isEnabled, currentTime, nextStep, isRetimed }) {
    if (!isEnabled) {
      stopClock();
      return;
    }
    if (nextPulseIndex === null) {
      startClock(Math.max(0, Math.ceil(timing.getPosition(currentTime))));
    }
    messages = messages.filter(({ position }) => position >= nextStep - 1);
    if (isRetimed) {
      messages
        .filter(({ position }) => position > nextStep)
        .forEach(({ position, leadMs, handle }) => handle.setTimeMs(getTimeMs(position) - leadMs));
    }
    // Pulses missed in a stall are still sent: a receiver finds its position by counting them.
    const lastPosition = timing.getPosition(currentTime + LOOK_AHEAD_SECONDS);
    for (; nextPulseIndex / PULSES_PER_STEP < lastPosition; nextPulseIndex += 1) {
      addMessage([TIMING_CLOCK], nextPulseIndex / PULSES_PER_STEP, 0);
    }
  }

  return { update: updateClock, stop: stopClock };
}
