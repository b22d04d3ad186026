import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/tokens';
import SectionThumbnail from '../SectionThumbnail';

/** A section's notes on a dark ground, as wide as the parent. `children` lie over the notes. */
export default function PreviewPicture({ jam, section, height, padding = 12, style, children }) {
  const [width, setWidth] = useState(0);
  return (
    <View style={[styles.picture, { padding }, style]}>
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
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
  picture: { backgroundColor: palette.inset },
});
