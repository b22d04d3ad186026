import { createClockReceiver } from './createClockReceiver';
import { createTransportFollower } from './createTransportFollower';

const LOST_CLOCK_TOAST = {
  type: 'info',
  title: 'MIDI clock lost',
  message: 'Playback stopped because your device stopped sending its clock.',
};

/**
 * Connects the follower to its source: `hostTransport` in a plugin host, and otherwise MIDI clock
 * while that preference is on. A HostTransport has `getState()`, which returns
 * { isPlaying, bpm, position, timestampMs }, and `subscribe(listener)` for each new state.
 */
export function createExternalSync({ midiPort, hostTransport, showToast, ...followerOptions }) {
  const follower = createTransportFollower(followerOptions);
  let clockReceiver = null;
  let unsubscribeFromHost = null;

  function handleClockReport(report) {
    if (report === null && follower.getLastReport().isPlaying) {
      showToast(LOST_CLOCK_TOAST);
    }
    follower.handleReport(report);
  }

  const handleHostState = (state) => follower.handleReport({ ...state, isTempoStable: true });

  return {
    follower,
    source: hostTransport ? 'host' : 'midiClock',

    /** Starts or stops following. It may be called again with the same value. */
    update({ midiClockReceive }) {
      if (hostTransport) {
        unsubscribeFromHost ??= hostTransport.subscribe(handleHostState);
        handleHostState(hostTransport.getState());
      } else if (midiClockReceive) {
        clockReceiver ??= createClockReceiver({ midiPort, onReport: handleClockReport });
      } else if (clockReceiver) {
        clockReceiver.dispose();
        clockReceiver = null;
        follower.handleReport(null);
      }
    },

    dispose() {
      unsubscribeFromHost?.();
      clockReceiver?.dispose();
    },
  };
}
