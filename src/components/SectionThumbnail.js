import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { ROW_COUNTS, TRACKS } from '../constants/music';
import { getNoteColor } from '../music/noteColors';
import { getEndStep } from '../music/notes';
import { appendPath } from './grid/drawing/paths';

const LANE_GAP_ROWS = 1;

/** The rows above each track's top row, with the lanes stacked as on the Grid. */
const ROW_OFFSETS = {};
let totalRowCount = 0;
for (const track of TRACKS) {
  ROW_OFFSETS[track] = totalRowCount;
  totalRowCount += ROW_COUNTS[track] + LANE_GAP_ROWS;
}

/** Returns [color, path data] pairs, so that any number of notes costs a few native views. */
function createNotePaths(jam, section, width, rowHeight, strokeWidth) {
  const stepWidth = width / section.lengthSteps;
  const inset = Math.min(strokeWidth * 0.75, stepWidth * 0.49);
  const pathsByColor = new Map();
  for (const note of section.notes.filter(({ step }) => step < section.lengthSteps)) {
    const color = getNoteColor(jam, note);
    const y = (ROW_OFFSETS[note.track] + ROW_COUNTS[note.track] - note.row) * rowHeight;
    const startX = note.step * stepWidth + inset;
    const endX = Math.min(getEndStep(note), section.lengthSteps) * stepWidth - inset;
    const line = `M${startX.toFixed(1)} ${y.toFixed(1)}H${endX.toFixed(2)}`;
    appendPath(pathsByColor, color, line);
  }
  return [...pathsByColor];
}

/** A picture of a section's notes. Reads only `keyRoot`, `scale` and `intervalMode` of `jam`. */
function SectionThumbnail({ jam, section, width, height }) {
  const rowHeight = height / totalRowCount;
  const strokeWidth = Math.max(1.4, rowHeight * 1.3);
  return (
    <Svg aria-hidden width={width} height={height}>
      {createNotePaths(jam, section, width, rowHeight, strokeWidth).map(([color, path]) => (
        <Path key={color} d={path} stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" />
      ))}
    </Svg>
  );
}

export default memo(SectionThumbnail);
