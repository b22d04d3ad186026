const OFFSET_SAMPLE_COUNT = 80;
/** A larger rise of the offset means that the audio clock was paused. */
const MAX_OFFSET_JITTER_MS = 100;

/**
 * Converts between audio time (seconds) and monotonic time (milliseconds), which MIDI uses.
 *
 * The audio clock advances one hardware buffer at a time, so a single reading can be 20 ms old.
 * The smallest recent offset between the clocks belongs to the freshest reading.
 */
export function createAudioClock({ audioEngine, clock }) {
  let offsetsMs = [];
  let offsetMs = 0;
  let previousTime = null;

  /** Reads the audio clock, updates the offset estimate and returns the reading. */
  function readTime() {
    const time = audioEngine.getCurrentTime();
    const currentOffsetMs = clock.getMonotonicMs() - time * 1000;
    if (currentOffsetMs - offsetMs > MAX_OFFSET_JITTER_MS) {
      offsetsMs = [];
    }
    // A context that has just started reports a constant time until it renders its first buffer.
    if (previousTime !== null && time !== previousTime) {
      offsetsMs = [...offsetsMs, currentOffsetMs].slice(-OFFSET_SAMPLE_COUNT);
    }
    previousTime = time;
    offsetMs = Math.min(currentOffsetMs, ...offsetsMs);
    return time;
  }

  const convertToAudioTime = (monotonicMs) => (monotonicMs - offsetMs) / 1000;

  return {
    readTime,
    convertToAudioTime,
    convertToMonotonicMs: (time) => time * 1000 + offsetMs,
    /** Returns the audio time interpolated between buffers. */
    getSmoothTime: () => convertToAudioTime(clock.getMonotonicMs()),
  };
}
