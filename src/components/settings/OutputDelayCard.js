import Ear from 'lucide-react-native/icons/ear';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { MAX_OUTPUT_DELAY_MS } from '../../constants/preferences';
import { palette, radii, space, trackColors } from '../../constants/tokens';
import { useEditor, usePlayback, usePreferences } from '../../contexts/stores';
import AmountSlider from '../AmountSlider';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Stepper from '../Stepper';
import BeatMarker from './BeatMarker';
import SettingCard from './SettingCard';

const DELAY_STEP_MS = 10;

const PlayIcon = (iconProps) => <Play {...iconProps} size={18} fill={iconProps.color} />;
const StopIcon = (iconProps) => <Square {...iconProps} size={16} fill={iconProps.color} />;

/** Plays the open jam beside a beat marker, so that the delay can be matched by ear. */
function DelayCheck() {
  const hasJam = useEditor((state) => state.jam !== null);
  const isPlaying = usePlayback((state) => state.isPlaying);
  const transportSource = usePlayback((state) => state.transportSource);
  const togglePlayback = usePlayback((state) => state.togglePlayback);
  return (
    <View style={styles.check}>
      <IconButton
        icon={isPlaying ? StopIcon : PlayIcon}
        label={isPlaying ? 'Stop the jam' : 'Play the jam'}
        color={palette.textOnBright}
        backgroundColor={palette.live}
        disabled={!hasJam || transportSource !== null}
        onPress={() => togglePlayback()}
      />
      <View style={styles.checkText}>
        <BeatMarker />
        <AppText variant="caption" color={palette.textSecondary}>
          Play, then slide until the light moves with the beat
        </AppText>
      </View>
    </View>
  );
}

/** Delays the picture and the haptics by the latency of a wireless audio output. */
export default function OutputDelayCard() {
  const delayMs = usePreferences((state) => state.outputDelayMs);
  const setPreferences = usePreferences((state) => state.setPreferences);
  const range = { minimum: 0, maximum: MAX_OUTPUT_DELAY_MS, step: DELAY_STEP_MS };
  const changeDelay = (value) => setPreferences({ outputDelayMs: Math.round(value) });

  return (
    <SettingCard
      icon={Ear}
      iconColor={trackColors.chords}
      title="Wireless delay"
      description="Keeps picture and vibration in time with wireless headphones and hearing aids"
    >
      <View>
        <Stepper label="wireless delay" value={delayMs} onChange={changeDelay} {...range}>
          <AppText variant="heading" style={styles.value}>
            {`${delayMs} ms`}
          </AppText>
        </Stepper>
        <AmountSlider
          label="Wireless delay"
          valueText={`${delayMs} milliseconds`}
          value={delayMs}
          color={trackColors.chords}
          onChange={changeDelay}
          {...range}
        />
      </View>
      <DelayCheck />
    </SettingCard>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: radii.control + 3,
    backgroundColor: palette.inset,
  },
  checkText: { flex: 1, gap: space.sm },
});
