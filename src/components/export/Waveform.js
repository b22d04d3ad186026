import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../constants/tokens';
import { WAVEFORM_BAR_COUNT } from '../../services/export/createProgressMeter';
import { createRange } from '../../utils/math';

const BAR_WIDTH_FRACTION = 0.58;
const MAX_BAR_WIDTH = 6;
/** Levels are scaled to the loudest bar, or to this RMS (−60 dBFS) so that silence stays flat. */
const MIN_FULL_SCALE_LEVEL = 0.001;
/** A round cap needs a line of nonzero length. */
const MIN_LINE_LENGTH = 0.01;

/** Draws the `levels` of a file as bars. The bars that are not yet rendered are grey dots. */
export default function Waveform({ levels, color, height }) {
  const [width, setWidth] = useState(0);
  const barSpacing = width / WAVEFORM_BAR_COUNT;
  const barWidth = Math.min(barSpacing * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const fullScaleLevel = Math.max(MIN_FULL_SCALE_LEVEL, ...levels);

  const lines = createRange(WAVEFORM_BAR_COUNT).map((index) => {
    const fraction = (levels[index] ?? 0) / fullScaleLevel;
    const length = Math.max(fraction * (height - barWidth), MIN_LINE_LENGTH);
    const x = (index + 0.5) * barSpacing;
    return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(2)}`;
  });
  const strokeProps = { strokeWidth: barWidth, strokeLinecap: 'round' };

  return (
    <View
      style={[styles.container, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <Path d={lines.slice(0, levels.length).join('')} stroke={color} {...strokeProps} />
        <Path
          d={lines.slice(levels.length).join('')}
          stroke={palette.controlStrong}
          {...strokeProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
