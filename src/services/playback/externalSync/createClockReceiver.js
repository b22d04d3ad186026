import { SONG_POSITION, TIMING_CLOCK } from '../../midi/midiMessages';
import { CONTINUE, decodeSongPosition, PULSES_PER_STEP, START, STOP } from '../midiClockMessages';
import { createPulseFilter } from './createPulseFilter';

const CLOCK_STATUSES = [TIMING_CLOCK, START, CONTINUE, STOP, SONG_POSITION];

/** Counting checks instead of time means that a stall of this thread is not a lost clock. */
const SIGNAL_CHECK_INTERVAL_MS = 100;
const MAX_SILENT_CHECK_COUNT = 3;
/** A pulse after a longer gap starts a new measurement. The gap at 40 BPM is 62.5 ms. */
const MAX_PULSE_GAP_MS = 250;

/**
 * Turns incoming MIDI clock into transport reports (see createTransportFollower). It follows the
 * first port that sends clock, and reports null when that port falls silent.
 */
export function createClockReceiver({ midiPort, onReport }) {
  let sourcePortId = null;
  let signalTimer = null;
  let silentCheckCount = 0;
  let filter = createPulseFilter();
  let lastPulseMs = -Infinity;
  let isRunning = false;
  /** The song position, in pulses, that the next pulse will mark. */
  let pulseIndex = 0;

  function reportTransport(isPlaying, timestampMs) {
    onReport({
      isPlaying,
      position: pulseIndex / PULSES_PER_STEP,
      timestampMs,
      bpm: filter.getBpm(),
      isTempoStable: filter.isTempoStable(),
    });
  }

  function releaseSource() {
    clearInterval(signalTimer);
    sourcePortId = null;
    isRunning = false;
  }

  function checkSignal() {
    silentCheckCount += 1;
    if (silentCheckCount > MAX_SILENT_CHECK_COUNT) {
      releaseSource();
      onReport(null);
    }
  }

  function handlePulse(timestampMs) {
    if (timestampMs - lastPulseMs > MAX_PULSE_GAP_MS) {
      filter = createPulseFilter();
    }
    lastPulseMs = timestampMs;
    filter.addPulse(timestampMs);
    reportTransport(isRunning, filter.getPulseMs());
    pulseIndex += isRunning ? 1 : 0;
  }

  /** Playback begins on the pulse after Start or Continue, so each of these reports a stop. */
  function handleTransportMessage(bytes, timestampMs) {
    const [status] = bytes;
    if (status === SONG_POSITION) {
      pulseIndex = decodeSongPosition(bytes) * PULSES_PER_STEP;
    } else {
      isRunning = status !== STOP;
      pulseIndex = status === START ? 0 : pulseIndex;
    }
    reportTransport(false, timestampMs);
  }

  const unsubscribe = midiPort.subscribeToMessages(({ portId, bytes, timestampMs }) => {
    if (!CLOCK_STATUSES.includes(bytes[0])) {
      return;
    }
    if (sourcePortId === null) {
      sourcePortId = portId;
      signalTimer = setInterval(checkSignal, SIGNAL_CHECK_INTERVAL_MS);
    }
    if (portId !== sourcePortId) {
      return;
    }
    silentCheckCount = 0;
    if (bytes[0] === TIMING_CLOCK) {
      handlePulse(timestampMs);
    } else {
      handleTransportMessage(bytes, timestampMs);
    }
  });

  return {
    dispose() {
      unsubscribe();
      releaseSource();
    },
  };
}
