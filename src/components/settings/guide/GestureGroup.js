import { StyleSheet, View } from 'react-native';
import { palette } from '../../../constants/tokens';
import { useDeviceLayout } from '../../../hooks/useDeviceLayout';
import AppText from '../../AppText';
import Card from '../../Card';
import SettingsGroup from '../SettingsGroup';
import { useColumnCount } from '../useColumnCount';
import GestureDiagram from './GestureDiagram';

const MIN_TEXT_WIDTH = 110;

function GestureCard({ title, description, style, ...diagramProps }) {
  const { fontScale } = useDeviceLayout();
  return (
    <Card accessible style={[styles.card, style]}>
      <GestureDiagram {...diagramProps} />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color={palette.textSecondary}>
          {description}
        </AppText>
      </View>
    </Card>
  );
}

/** Illustrated `gestures`, each { title, description } plus the props of a GestureDiagram. */
export default function GestureGroup({ title, gestures }) {
  const isWide = useColumnCount() > 1;
  return (
    <SettingsGroup title={title}>
      <View style={styles.cards}>
        {gestures.map((gesture) => (
          <GestureCard key={gesture.title} style={isWide && styles.halfWidth} {...gesture} />
        ))}
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 10 },
  card: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 12,
    padding: 10,
  },
  halfWidth: { width: '49.3%' },
  text: { flexGrow: 1, flexShrink: 1, gap: 4 },
});
