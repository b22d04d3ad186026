import Vibrate from 'lucide-react-native/icons/vibrate';
import { useServices } from '../../contexts/ServicesContext';
import { usePreferences } from '../../contexts/stores';
import SegmentedControl from '../SegmentedControl';
import SwitchRow from '../SwitchRow';
import HapticSourcePicker from './HapticSourcePicker';
import { createOptions } from './options';
import SettingCard from './SettingCard';

const STRENGTH_OPTIONS = createOptions({ light: 'Light', medium: 'Medium', heavy: 'Strong' });

const SOURCE_DESCRIPTIONS = {
  accents: 'A tap on every accent',
  beat: 'A tap on every beat',
  melody: 'A tap on every melody note',
  chords: 'A tap on every chord',
  bass: 'A tap on every bass note',
  rhythm: 'A tap on every drum hit',
};

/** Haptic feedback: on or off, its source and its strength. A chosen strength is played once. */
export default function HapticsCard() {
  const { haptics } = useServices();
  const isEnabled = usePreferences((state) => state.haptics);
  const source = usePreferences((state) => state.hapticSource);
  const strength = usePreferences((state) => state.hapticStrength);
  const setPreferences = usePreferences((state) => state.setPreferences);

  function changeStrength(hapticStrength) {
    setPreferences({ hapticStrength });
    haptics.playImpact(hapticStrength);
  }

  return (
    <SettingCard
      Row={SwitchRow}
      icon={Vibrate}
      title="Feel the notes"
      description={isEnabled ? SOURCE_DESCRIPTIONS[source] : 'Vibrate in time with the music'}
      value={isEnabled}
      onValueChange={(value) => setPreferences({ haptics: value })}
    >
      {isEnabled && (
        <>
          <HapticSourcePicker
            value={source}
            onChange={(hapticSource) => setPreferences({ hapticSource })}
          />
          <SegmentedControl
            label="Vibration strength"
            options={STRENGTH_OPTIONS}
            value={strength}
            onChange={changeStrength}
          />
        </>
      )}
    </SettingCard>
  );
}
