import { createClockReceiver } from './createClockReceiver';
import { createTransportFollower } from './createTransportFollower';

const LOST_CLOCK_TOAST = {
  type: 'info',
  title: 'MIDI clock lost',
  message: 'Playback stopped because your device stopped sending its clock.',
};

/**
 * Connects the follower to its source: `hostTransport` in a plugin host, and otherwise MIDI clock
 * while that preference is on. `onStatusChange` receives { source, bpm }, null without a signal.
 *
 * A HostTransport has `getState()`, which returns { isPlaying, bpm, position, timestampMs }, and
 * `subscribe(listener)`, which reports each new state and returns its unsubscribe function.
 */
export function createExternalSync(
  { midiPort, hostTransport, preferencesStore, showToast },
  { onStatusChange, ...followerOptions }
) {
  const source = hostTransport ? 'host' : 'midiClock';
  const follower = createTransportFollower({
    ...followerOptions,
    onStatusChange: ({ hasSignal, bpm }) =>
      onStatusChange({ source: hasSignal ? source : null, bpm }),
  });
  let disconnect = null;

  function connectToHost() {
    const handleState = (state) => follower.handleReport({ ...state, isTempoStable: true });
    handleState(hostTransport.getState());
    return hostTransport.subscribe(handleState);
  }

  function handleClockReport(report) {
    if (report === null && follower.getLastReport().isPlaying) {
      showToast(LOST_CLOCK_TOAST);
    }
    follower.handleReport(report);
  }

  function connectToMidiClock() {
    let receiver = null;

    function applyPreferences({ midiClockReceive }) {
      if (midiClockReceive) {
        receiver ??= createClockReceiver({ midiPort, onReport: handleClockReport });
      } else {
        receiver?.dispose();
        receiver = null;
        follower.handleReport(null);
      }
    }

    applyPreferences(preferencesStore.getState());
    const unsubscribe = preferencesStore.subscribe(applyPreferences);
    return () => {
      unsubscribe();
      receiver?.dispose();
    };
  }

  return {
    follower,

    start() {
      disconnect ??= hostTransport ? connectToHost() : connectToMidiClock();
    },

    stop() {
      disconnect?.();
      disconnect = null;
      follower.handleReport(null);
    },
  };
}
