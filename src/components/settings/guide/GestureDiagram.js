import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fontFamilies, palette, radii } from '../../../constants/tokens';
import { createRange } from '../../../utils/math';
import AppText from '../../AppText';
import {
  CELL_GAP,
  CELL_PITCH,
  DIAGRAM_HEIGHT,
  DIAGRAM_ROW_COUNT,
  DIAGRAM_STEP_COUNT,
  DIAGRAM_WIDTH,
  getCellFrame,
} from './diagramGeometry';
import TouchMark from './TouchMark';

const CELL_RADIUS = 4;
const PADDING = 5;
const OUTER_WIDTH = DIAGRAM_WIDTH + 2 * PADDING;
const OUTER_HEIGHT = DIAGRAM_HEIGHT + 2 * PADDING;
const VIEW_BOX = `${-PADDING} ${-PADDING} ${OUTER_WIDTH} ${OUTER_HEIGHT}`;

function getCellPath(step, row) {
  const side = CELL_PITCH - CELL_GAP - 2 * CELL_RADIUS;
  const drawCorner = (xSign, ySign) =>
    `a${CELL_RADIUS} ${CELL_RADIUS} 0 0 1 ${xSign * CELL_RADIUS} ${ySign * CELL_RADIUS}`;
  return [
    `M${step * CELL_PITCH + CELL_GAP / 2 + CELL_RADIUS} ${row * CELL_PITCH + CELL_GAP / 2}`,
    `h${side}${drawCorner(1, 1)}v${side}${drawCorner(-1, 1)}`,
    `h${-side}${drawCorner(-1, -1)}v${-side}${drawCorner(1, -1)}z`,
  ].join('');
}

const EMPTY_CELLS_PATH = createRange(DIAGRAM_STEP_COUNT)
  .flatMap((step) => createRange(DIAGRAM_ROW_COUNT).map((row) => getCellPath(step, row)))
  .join('');

function Shape({ icon: Icon, text, contentColor = palette.textOnBright, color, style, ...cells }) {
  return (
    <View style={[styles.shape, getCellFrame(cells), { backgroundColor: color }, style]}>
      {Icon && <Icon size={15} color={contentColor} />}
      {text && (
        <AppText allowFontScaling={false} color={contentColor} style={styles.shapeText}>
          {text}
        </AppText>
      )}
    </View>
  );
}

/**
 * A small drawn grid with `shapes` (notes and controls) under `touches` (see TouchMark). A shape is
 * { at, width, height, color, icon, text, contentColor, style }, with its position and size in cells.
 */
export default function GestureDiagram({ shapes, touches, hasCells = true }) {
  return (
    <View aria-hidden style={styles.diagram}>
      {hasCells && (
        <Svg width={OUTER_WIDTH} height={OUTER_HEIGHT} viewBox={VIEW_BOX} style={styles.layer}>
          <Path d={EMPTY_CELLS_PATH} fill={palette.control} />
        </Svg>
      )}
      <View style={styles.shapes}>
        {shapes.map((shape, index) => (
          <Shape key={index} {...shape} />
        ))}
      </View>
      <Svg width={OUTER_WIDTH} height={OUTER_HEIGHT} viewBox={VIEW_BOX} style={styles.layer}>
        {touches.map((touch, index) => (
          <TouchMark key={index} {...touch} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    width: OUTER_WIDTH,
    height: OUTER_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.control - 2,
    backgroundColor: palette.background,
  },
  layer: { position: 'absolute', inset: 0 },
  shapes: { position: 'absolute', inset: PADDING },
  shape: { alignItems: 'center', justifyContent: 'center', borderRadius: CELL_RADIUS },
  shapeText: { fontFamily: fontFamilies.bold, fontSize: 9 },
});
