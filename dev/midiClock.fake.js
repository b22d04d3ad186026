const TIMING_CLOCK = 0xf8;
const START = 0xfa;
const STOP = 0xfc;
const PULSES_PER_BEAT = 24;
const TIMER_INTERVAL_MS = 10;

/** A device on `portId` of the fake MIDI port that sends MIDI clock while it is enabled. */
export function createFakeMidiClock({ midiPort, clock, portId, bpm: initialBpm }) {
  let bpm = initialBpm;
  let timer = null;
  let nextPulseMs = 0;

  function sendDuePulses() {
    while (nextPulseMs <= clock.getMonotonicMs()) {
      midiPort.receiveBytes(portId, [TIMING_CLOCK], nextPulseMs);
      nextPulseMs += 60000 / bpm / PULSES_PER_BEAT;
    }
  }

  return {
    setEnabled(isEnabled) {
      clearInterval(timer);
      if (isEnabled) {
        nextPulseMs = clock.getMonotonicMs();
        timer = setInterval(sendDuePulses, TIMER_INTERVAL_MS);
      }
    },
    setBpm(newBpm) {
      bpm = newBpm;
    },
    sendStart: () => midiPort.receiveBytes(portId, [START]),
    sendStop: () => midiPort.receiveBytes(portId, [STOP]),
  };
}
