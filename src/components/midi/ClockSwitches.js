import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import ClockArrowUp from 'lucide-react-native/icons/clock-arrow-up';
import { palette } from '../../constants/tokens';
import { usePlayback, usePreferences } from '../../contexts/stores';
import PreferenceSwitch from '../PreferenceSwitch';

function getFollowDescription({ isReceiving, isFollowing, externalBpm }) {
  if (isFollowing) {
    return externalBpm === null
      ? 'Measuring the tempo…'
      : `Following at ${Math.round(externalBpm)} BPM`;
  }
  return isReceiving ? 'Waiting for a clock…' : 'Let a device set the tempo and start the jam';
}

/** The switches that send and follow MIDI clock, with the tempo being followed. */
export default function ClockSwitches() {
  const isSending = usePreferences((state) => state.midiClockSend);
  const isReceiving = usePreferences((state) => state.midiClockReceive);
  const isFollowing = usePlayback((state) => state.transportSource === 'midiClock');
  const externalBpm = usePlayback((state) => state.externalBpm);
  return (
    <>
      <PreferenceSwitch
        name="midiClockSend"
        icon={ClockArrowUp}
        iconColor={palette.gold}
        title="Send clock"
        description={
          isSending && isFollowing
            ? 'Paused while following a clock'
            : 'Devices start, stop and keep time with your jam'
        }
      />
      <PreferenceSwitch
        name="midiClockReceive"
        icon={ClockArrowDown}
        highlightColor={isFollowing ? palette.live : undefined}
        title="Follow clock"
        description={getFollowDescription({ isReceiving, isFollowing, externalBpm })}
      />
    </>
  );
}
