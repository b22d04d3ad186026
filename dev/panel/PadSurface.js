import { colord } from 'colord';
import { useEffect, useReducer, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../src/constants/tokens';
import { clampNumber } from '../../src/utils/math';

const MAX_CELL_SIZE = 28;
const SURFACE_PADDING = space.sm;
/** An LED's light is linear in its value, while a screen's is not. */
const DISPLAY_GAMMA = 2.2;

function getDisplayColor(ledColor) {
  if (!ledColor?.startsWith('rgb')) {
    return ledColor ?? palette.control;
  }
  const { h, s, v } = colord(ledColor).toHsv();
  return colord({ h, s, v: 100 * (v / 100) ** (1 / DISPLAY_GAMMA) }).toHex();
}

/** The LEDs of a simulated `controller`. A pointer presses its cells and slides along a row. */
export default function PadSurface({ controller, layout: { columns, rows, isButton } }) {
  const [, renderAgain] = useReducer((count) => count + 1, 0);
  const cellSizeRef = useRef(MAX_CELL_SIZE);
  const touchRef = useRef(null);

  useEffect(() => controller.subscribe(renderAgain), [controller]);

  const getIndex = (offset, count) =>
    clampNumber(Math.floor(offset / cellSizeRef.current), 0, count - 1);

  function pressCell({ nativeEvent: { locationX, locationY, pageX } }) {
    const column = columns[getIndex(locationX, columns.length)];
    const row = rows[rows.length - 1 - getIndex(locationY, rows.length)];
    touchRef.current = { column, row, originX: pageX - locationX };
    controller.pressCell(column, row);
  }

  function slideAlongRow({ nativeEvent: { pageX } }) {
    const { column, row, originX } = touchRef.current;
    const newColumn = columns[getIndex(pageX - originX, columns.length)];
    if (newColumn !== column && !isButton(column, row) && !isButton(newColumn, row)) {
      touchRef.current = { column: newColumn, row, originX };
      controller.pressCell(newColumn, row);
      controller.releaseCell(column, row);
    }
  }

  const releaseCell = () => controller.releaseCell(touchRef.current.column, touchRef.current.row);

  return (
    <View style={[styles.body, { maxWidth: columns.length * MAX_CELL_SIZE + 2 * SURFACE_PADDING }]}>
      <View
        role="img"
        aria-label={`${controller.name} pads`}
        onLayout={({ nativeEvent }) => {
          cellSizeRef.current = nativeEvent.layout.width / columns.length;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={pressCell}
        onResponderMove={slideAlongRow}
        onResponderRelease={releaseCell}
        onResponderTerminate={releaseCell}
        style={styles.cells}
      >
        {rows.map((row) => (
          <View key={row} style={styles.row}>
            {columns.map((column) => (
              <View key={column} style={styles.cell}>
                <View
                  style={[
                    isButton(column, row) ? styles.button : styles.pad,
                    { backgroundColor: getDisplayColor(controller.getLedColor(column, row)) },
                  ]}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    width: '100%',
    alignSelf: 'center',
    padding: SURFACE_PADDING,
    borderRadius: radii.control,
    backgroundColor: palette.background,
  },
  cells: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row', pointerEvents: 'none' },
  cell: { flex: 1, aspectRatio: 1 },
  pad: { position: 'absolute', inset: 1.5, borderRadius: 3 },
  button: { position: 'absolute', inset: 3, borderRadius: radii.pill },
});
