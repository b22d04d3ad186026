import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { StyleSheet, View } from 'react-native';
import { palette, trackColors } from '../../constants/tokens';
import { useMidi, usePreferences } from '../../contexts/stores';
import { findControllerProfile } from '../../services/midi/controllers/controllerProfiles';
import AppText from '../AppText';
import Card from '../Card';
import PreferenceSwitch from '../PreferenceSwitch';
import PadDiagram from './PadDiagram';

const SUPPORTED_MODELS = 'a LinnStrument, or a Launchpad X, Mini MK3 or Pro MK3';

const PAD_GESTURES = [
  {
    text: 'Tap a pad to place or erase a note',
    pads: ['empty', 'note', 'empty', 'empty'],
    color: trackColors.melody,
  },
  {
    text: 'Tap twice to accent it',
    pads: ['empty', 'accent', 'empty', 'empty'],
    color: trackColors.rhythm,
  },
  {
    text: 'Hold one pad and press another in its row to sustain',
    pads: ['note', 'tail', 'tail', 'tail'],
    color: trackColors.bass,
  },
];

const selectProfile = ({ ports }) =>
  ports
    .filter((port) => port.enabled)
    .map(findControllerProfile)
    .find(Boolean);

function getDescription(isMapped, profile) {
  if (!profile) {
    return `${isMapped ? 'Connect' : 'Works with'} ${SUPPORTED_MODELS}`;
  }
  return isMapped ? `${profile.name} shows the grid` : `${profile.name} is ready`;
}

/** The switch that maps the grid onto a surface controller, and how to play the connected one. */
export default function ControllerSection() {
  const isMapped = usePreferences((state) => state.surfaceController);
  const profile = useMidi(selectProfile);
  return (
    <>
      <PreferenceSwitch
        name="surfaceController"
        icon={Grid3x3}
        iconColor={trackColors.melody}
        title="Paint from pads"
        description={getDescription(isMapped, profile)}
      />
      {isMapped && profile && (
        <Card style={styles.guide}>
          {PAD_GESTURES.map(({ text, pads, color }) => (
            <View key={text} style={styles.gesture}>
              <PadDiagram pads={pads} color={color} />
              <AppText variant="caption" style={styles.gestureText}>
                {text}
              </AppText>
            </View>
          ))}
          <AppText variant="caption" color={palette.textSecondary} style={styles.buttonGuide}>
            {profile.buttonGuide}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  guide: { gap: 12 },
  gesture: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  gestureText: { flex: 1 },
  buttonGuide: { paddingTop: 12, borderTopWidth: 1, borderColor: palette.border, lineHeight: 18 },
});
