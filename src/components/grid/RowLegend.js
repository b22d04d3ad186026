import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import { useEditor } from '../../contexts/stores';
import { getNoteColor } from '../../music/noteColors';
import { getRowName } from '../../music/noteNames';
import { createRange } from '../../utils/math';
import { createCellGeometry } from './drawing/cellGeometry';
import { appendPath, createMove, createRoundedRectangle } from './drawing/paths';
import { useFirstRow, useJamKey } from './gridHooks';
import HelpLabel from './HelpLabel';

const GAP_WIDTH = 4;
const KEY_OPACITY = 0.13;

/** On tablets, a key in each row's color beside the cells. Help writes the rows' names on it. */
function RowLegend({ lane, column }) {
  const { track } = lane;
  const jamKey = useJamKey();
  const firstRow = useFirstRow(lane);
  const rows = createRange(lane.rowCount).map((index) => firstRow + index);
  const rowNames = useEditor(
    useShallow(({ jam }) => rows.map((row) => getRowName(jam, track, row)))
  );
  const { left } = column;
  const width = column.width - GAP_WIDTH;
  const { getTop, cellHeight, cornerRadius } = createCellGeometry(lane, firstRow, 0, width);
  const getColor = (row) => getNoteColor(jamKey, { track, row }, { contrastBoost: true });
  const keyPaths = new Map();
  for (const row of rows) {
    const path =
      createMove(0, getTop(row)) + createRoundedRectangle(width, cellHeight, cornerRadius);
    appendPath(keyPaths, getColor(row), path);
  }

  return (
    <>
      <Svg width={width} height={lane.height} style={[styles.legend, { left, top: lane.top }]}>
        {[...keyPaths].map(([color, path]) => (
          <Path key={color} d={path} fill={color} fillOpacity={KEY_OPACITY} />
        ))}
      </Svg>
      {rows.map((row, index) => (
        <HelpLabel
          key={row}
          color={getColor(row)}
          style={[
            styles.name,
            { left, top: lane.top + getTop(row), width, lineHeight: cellHeight },
          ]}
        >
          {rowNames[index]}
        </HelpLabel>
      ))}
    </>
  );
}

export default memo(RowLegend);

const styles = StyleSheet.create({
  legend: { position: 'absolute' },
  name: { fontSize: 11 },
});
