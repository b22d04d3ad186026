import { STEPS_PER_BEAT } from '../../../constants/music';
import { PULSES_PER_STEP } from '../midiClockMessages';

const MS_PER_MINUTE = 60000;
const PULSES_PER_BEAT = PULSES_PER_STEP * STEPS_PER_BEAT;

const MAX_WINDOW_PULSE_COUNT = 192;
const MIN_ESTIMATE_PULSE_COUNT = 3;
const MIN_STABLE_PULSE_COUNT = 12;
/** The tempo is stable once its standard error is below this. */
const MAX_STABLE_ERROR_BPM = 0.1;

/**
 * Jitter averages to zero and a tempo change does not, so a large mean error shortens the window.
 * The threshold rises with the jitter, which is several times larger over Bluetooth than over USB.
 */
const MIN_TEMPO_CHANGE_ERROR_MS = 4;
const TEMPO_CHANGE_JITTER_RATIO = 2;
const TEMPO_CHANGE_WINDOW_PULSE_COUNT = 6;
const MEAN_ERROR_WEIGHT = 0.2;
const JITTER_WEIGHT = 0.02;

/**
 * Estimates the tempo and phase of MIDI clock pulses from their jittery timestamps. It is an
 * alpha-beta filter with the gains of a least-squares line through the last `windowSize` pulses:
 * it locks within a few pulses, and grows steadier as the window grows.
 */
export function createPulseFilter() {
  let windowSize = 0;
  let pulseMs = 0;
  let periodMs = 0;
  let meanErrorMs = 0;
  let previousErrorMs = 0;
  let jitterMs = 0;
  let errorVariance = 0;

  const getBpm = () => MS_PER_MINUTE / PULSES_PER_BEAT / periodMs;

  function trackError(errorMs) {
    meanErrorMs += MEAN_ERROR_WEIGHT * (errorMs - meanErrorMs);
    jitterMs += JITTER_WEIGHT * (Math.abs(errorMs - previousErrorMs) - jitterMs);
    previousErrorMs = errorMs;
    const thresholdMs = Math.max(MIN_TEMPO_CHANGE_ERROR_MS, TEMPO_CHANGE_JITTER_RATIO * jitterMs);
    if (Math.abs(meanErrorMs) > thresholdMs) {
      windowSize = Math.min(windowSize, TEMPO_CHANGE_WINDOW_PULSE_COUNT);
    }
    errorVariance += (errorMs ** 2 - errorVariance) / (windowSize - 2);
  }

  return {
    addPulse(timestampMs) {
      windowSize = Math.min(windowSize + 1, MAX_WINDOW_PULSE_COUNT);
      if (windowSize === 1) {
        pulseMs = timestampMs;
        return;
      }
      const predictedMs = pulseMs + periodMs;
      const errorMs = timestampMs - predictedMs;
      if (windowSize >= MIN_ESTIMATE_PULSE_COUNT) {
        trackError(errorMs);
      }
      const gainDivisor = windowSize * (windowSize + 1);
      pulseMs = predictedMs + (errorMs * 2 * (2 * windowSize - 1)) / gainDivisor;
      periodMs += (errorMs * 6) / gainDivisor;
    },

    /** Returns the smoothed time of the latest pulse. */
    getPulseMs: () => pulseMs,

    /** Returns the tempo, or null until enough pulses have arrived. */
    getBpm: () => (windowSize >= MIN_ESTIMATE_PULSE_COUNT && periodMs > 0 ? getBpm() : null),

    isTempoStable() {
      // The standard error of the slope of a least-squares line.
      const periodErrorMs = Math.sqrt((12 * errorVariance) / windowSize ** 3);
      const errorBpm = (getBpm() * periodErrorMs) / periodMs;
      return (
        windowSize === MAX_WINDOW_PULSE_COUNT ||
        (windowSize >= MIN_STABLE_PULSE_COUNT && errorBpm < MAX_STABLE_ERROR_BPM)
      );
    },
  };
}
