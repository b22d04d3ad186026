import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { CREDITS } from '../../../constants/licenses';
import { palette, space, TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import AppText from '../../AppText';
import Card from '../../Card';
import PressableScale from '../../PressableScale';
import SettingsGroup from '../SettingsGroup';

/** The open-source work that the app is built on. A row opens its license. */
export default function CreditList({ onSelect }) {
  return (
    <SettingsGroup title="Licences" detail="Built with open source">
      <Card style={styles.card}>
        {CREDITS.map((credit, index) => (
          <PressableScale
            key={credit.name}
            label={`${credit.name} licence`}
            pressedScale={0.98}
            onPress={() => onSelect(credit)}
            style={[styles.row, index > 0 && styles.dividedRow]}
          >
            <View style={styles.text}>
              <AppText style={styles.name}>{credit.name}</AppText>
              <AppText variant="caption" color={palette.textSecondary}>
                {credit.licenseIds.join(', ')}
              </AppText>
            </View>
            <ChevronRight size={16} color={palette.textSecondary} />
          </PressableScale>
        ))}
      </Card>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  dividedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.border },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: { flexShrink: 1, fontSize: 14 },
});
