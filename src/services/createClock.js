/** Reads the system's time. `getMonotonicMs` is the time base of MIDI timestamps in JavaScript. */
export function createClock() {
  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
  };
}
