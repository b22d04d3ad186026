import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/tokens';
import SectionThumbnail from '../SectionThumbnail';
import LaneBands, { LANE_ICON_COLUMN_WIDTH } from './LaneBands';

/** A section's notes on a dark ground, as wide as the parent. `children` lie over the notes. */
export default function PreviewPicture({
  jam,
  section,
  height,
  hasLaneBands = false,
  style,
  children,
}) {
  const [width, setWidth] = useState(0);
  return (
    <View style={[styles.picture, style]}>
      <View
        style={[{ height }, hasLaneBands && styles.besideLaneIcons]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {hasLaneBands && <LaneBands />}
        {width > 0 && (
          <View style={StyleSheet.absoluteFill}>
            <SectionThumbnail jam={jam} section={section} width={width} height={height} />
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { padding: 10, backgroundColor: palette.background },
  besideLaneIcons: { marginLeft: LANE_ICON_COLUMN_WIDTH },
});
