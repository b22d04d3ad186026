import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { ACTIVE_SENSING } from '../../services/midi/midiMessages';
import { createGlow } from '../../utils/color';
import AppText from '../AppText';

/** Long enough to keep a light under three flashes a second, however fast messages come. */
const LIGHT_DURATION_MS = 400;

function ActivityLight({ label, subscribe }) {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    let timer = null;
    const unsubscribe = subscribe(({ bytes }) => {
      if (bytes[0] !== ACTIVE_SENSING) {
        clearTimeout(timer);
        timer = setTimeout(() => setIsActive(false), LIGHT_DURATION_MS);
        setIsActive(true);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [subscribe]);

  return (
    <View
      accessible
      role="img"
      aria-label={`MIDI ${label.toLowerCase()}: ${isActive ? 'active' : 'quiet'}`}
      style={styles.light}
    >
      <View style={[styles.dot, isActive && styles.activeDot]} />
      <AppText
        variant="overline"
        color={isActive ? palette.text : palette.textSecondary}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Two lights that fill while MIDI messages arrive and leave. */
export default function ActivityLights() {
  const { midiPort } = useServices();
  return (
    <View style={styles.lights}>
      <ActivityLight label="In" subscribe={midiPort.subscribeToMessages} />
      <ActivityLight label="Out" subscribe={midiPort.subscribeToSentMessages} />
    </View>
  );
}

const styles = StyleSheet.create({
  lights: {
    minHeight: 36,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: palette.inset,
  },
  light: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: palette.textSecondary,
  },
  activeDot: {
    borderColor: palette.live,
    backgroundColor: palette.live,
    boxShadow: createGlow(palette.live, 10),
  },
});
