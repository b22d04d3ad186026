import { StyleSheet, View } from 'react-native';
import { fontFamilies, palette, space } from '../../constants/tokens';
import { getDegreeName } from '../../music/noteNames';
import { getDegreePitchClass, getScaleDegree } from '../../music/pitch';
import { createRange } from '../../utils/math';
import AppText from '../AppText';
import ControlHeading from './ControlHeading';
import { getToneColor, INTERVAL_MODE_DESCRIPTIONS } from './keyTones';

const PREVIEW_ROW_COUNT = 8;

/** The tones of the grid's lowest rows, which shows what the key and the interval mode do. */
export default function RowTonesPreview({ jamKey }) {
  const degrees = createRange(PREVIEW_ROW_COUNT).map((row) => getScaleDegree(jamKey, row));
  const names = degrees.map((degree) => getDegreeName(jamKey, degree));
  return (
    <View style={styles.preview}>
      <ControlHeading title="Rows" detail={INTERVAL_MODE_DESCRIPTIONS[jamKey.intervalMode]} />
      <View
        accessible
        role="img"
        aria-label={`Rows from the bottom: ${names.join(', ')}`}
        style={styles.tiles}
      >
        {degrees.map((degree, row) => (
          <View
            key={row}
            style={[
              styles.tile,
              { backgroundColor: getToneColor(getDegreePitchClass(jamKey, degree)) },
            ]}
          >
            <AppText
              variant="caption"
              maxFontSizeMultiplier={1.3}
              color={palette.textOnBright}
              style={styles.name}
            >
              {names[row]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm, padding: space.xs },
  tiles: { flexDirection: 'row', gap: space.xs },
  tile: { flex: 1, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
  name: { fontFamily: fontFamilies.bold },
});
