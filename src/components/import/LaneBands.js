import { StyleSheet, View } from 'react-native';
import { TRACK_ICONS } from '../../constants/icons';
import { ROW_COUNTS, TRACKS } from '../../constants/music';
import { trackColors } from '../../constants/tokens';
import { setColorAlpha } from '../../utils/color';

export const LANE_ICON_COLUMN_WIDTH = 28;

/** Tints the four lanes behind a SectionThumbnail, with their icons to the left of it. */
export default function LaneBands() {
  return (
    <View aria-hidden style={styles.bands}>
      {TRACKS.map((track) => {
        const Icon = TRACK_ICONS[track];
        const backgroundColor = setColorAlpha(trackColors[track], 0.07);
        // The thumbnail leaves one row between lanes.
        const flex = ROW_COUNTS[track] + 1;
        return (
          <View key={track} style={{ flex }}>
            <View style={[styles.band, { backgroundColor }]}>
              <Icon size={14} color={trackColors[track]} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { position: 'absolute', top: 0, bottom: 0, right: 0, left: -LANE_ICON_COLUMN_WIDTH },
  band: { flex: 1, justifyContent: 'center', marginVertical: 0.5, paddingLeft: 7, borderRadius: 6 },
});
