import { ROW_COUNTS, TRACKS } from '../../../constants/music';
import { TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import { clampNumber } from '../../../utils/math';

export const RULER_HEIGHT = 24;

const MIN_ROW_HEIGHT = 16;
const MIN_STEP_WIDTH = 16;
const MAX_TOGGLE_HEIGHT = 56;
/** Melody shows more than its minimum of rows only while every row stays this tall. */
const COMFORTABLE_ROW_HEIGHT = 24;
const MIN_MELODY_ROW_COUNT = 8;
const OTHER_ROW_COUNT = ROW_COUNTS.chords + ROW_COUNTS.bass + ROW_COUNTS.rhythm;
const PREVIEW_COUNT = TRACKS.length - 1;

const PHONE_METRICS = { margin: 4, gap: 4, controlsWidth: 40, legendWidth: 0, effectsWidth: 28 };
const WIDE_PHONE_METRICS = { ...PHONE_METRICS, controlsWidth: 44, effectsWidth: 44 };
const TABLET_METRICS = { margin: 16, gap: 6, controlsWidth: 60, legendWidth: 78, effectsWidth: 46 };

function getMetrics({ width, height, isTablet }) {
  if (isTablet) {
    return TABLET_METRICS;
  }
  return width > height ? WIDE_PHONE_METRICS : PHONE_METRICS;
}

function getColumns(width, { margin, gap, controlsWidth, legendWidth, effectsWidth }) {
  const legendLeft = margin + controlsWidth + gap;
  const cellsLeft = legendLeft + legendWidth;
  const effectsLeft = width - margin - effectsWidth;
  return {
    controls: { left: margin, width: controlsWidth },
    legend: { left: legendLeft, width: legendWidth },
    cells: { left: cellsLeft, width: Math.floor(effectsLeft - gap - cellsLeft) },
    effects: { left: effectsLeft, width: effectsWidth },
  };
}

function stackLanes(lanesHeight, gap) {
  const rowsHeight = lanesHeight - PREVIEW_COUNT * gap;
  const melodyRowCount = clampNumber(
    Math.floor(rowsHeight / COMFORTABLE_ROW_HEIGHT) - OTHER_ROW_COUNT,
    MIN_MELODY_ROW_COUNT,
    ROW_COUNTS.melody
  );
  const rowHeight = rowsHeight / (melodyRowCount + OTHER_ROW_COUNT);
  let nextTop = RULER_HEIGHT;
  return TRACKS.map((track) => {
    const rowCount = track === 'melody' ? melodyRowCount : ROW_COUNTS[track];
    const lane = { track, top: nextTop, height: rowCount * rowHeight, rowCount, rowHeight };
    nextTop += lane.height + gap;
    return lane;
  });
}

function createEnlargedLane(track, top, height) {
  const rowCount = clampNumber(Math.floor(height / MIN_ROW_HEIGHT), 1, ROW_COUNTS[track]);
  return { track, top, height, rowCount, rowHeight: height / rowCount };
}

/** The previews keep the order of the lanes, above and below the enlarged one. */
function enlargeBetweenPreviews(enlargedTrack, lanesHeight, width, { margin, gap }) {
  const slotHeight = TOUCH_TARGET_SIZE + gap;
  const laneHeight = lanesHeight - PREVIEW_COUNT * slotHeight;
  const laneTop = RULER_HEIGHT + TRACKS.indexOf(enlargedTrack) * slotHeight;
  const previews = TRACKS.filter((track) => track !== enlargedTrack).map((track, index) => {
    const isBelow = index >= TRACKS.indexOf(enlargedTrack);
    const top = RULER_HEIGHT + index * slotHeight + (isBelow ? laneHeight + gap : 0);
    return { track, top, left: margin, width: width - 2 * margin, height: TOUCH_TARGET_SIZE };
  });
  return { lanes: [createEnlargedLane(enlargedTrack, laneTop, laneHeight)], previews };
}

/** A phone in landscape has height for one row of previews only. */
function enlargeAbovePreviews(enlargedTrack, lanesHeight, width, { margin, gap }) {
  const laneHeight = lanesHeight - TOUCH_TARGET_SIZE - gap;
  const slotWidth = (width - 2 * margin + gap) / PREVIEW_COUNT;
  const previews = TRACKS.filter((track) => track !== enlargedTrack).map((track, index) => ({
    track,
    top: RULER_HEIGHT + laneHeight + gap,
    left: margin + index * slotWidth,
    width: slotWidth - gap,
    height: TOUCH_TARGET_SIZE,
  }));
  return { lanes: [createEnlargedLane(enlargedTrack, RULER_HEIGHT, laneHeight)], previews };
}

/**
 * Returns the geometry of the board in points: its `columns`, the editable `lanes`, the slim
 * `previews` of the other lanes while one is enlarged, and the step counts it can zoom to.
 */
export function createBoardLayout({ width, height, isTablet, enlargedTrack }) {
  const metrics = getMetrics({ width, height, isTablet });
  const columns = getColumns(width, metrics);
  const lanesHeight = height - RULER_HEIGHT;
  const stackedLanes = stackLanes(lanesHeight, metrics.gap);
  const canShowAllLanes = stackedLanes[0].rowHeight >= MIN_ROW_HEIGHT;
  const hasPreviewRow = metrics === WIDE_PHONE_METRICS;
  const enlargeLane = hasPreviewRow ? enlargeAbovePreviews : enlargeBetweenPreviews;
  const isStacked = canShowAllLanes && !enlargedTrack;
  const { lanes, previews } = isStacked
    ? { lanes: stackedLanes, previews: [] }
    : enlargeLane(enlargedTrack ?? TRACKS[0], lanesHeight, width, metrics);
  const lanesBottom = lanes.at(-1).top + lanes.at(-1).height;

  return {
    width,
    isTablet,
    columns,
    lanes,
    previews,
    canShowAllLanes,
    hasPreviewRow: hasPreviewRow && !isStacked,
    lanesTop: lanes[0].top,
    lanesBottom,
    zoomStepCounts: columns.cells.width / 32 >= MIN_STEP_WIDTH ? [8, 16, 32] : [8, 16],
  };
}

/** Returns the height of the mute and solo buttons of `lane`. Its icon takes the rest. */
export function getToggleHeight(lane) {
  return Math.min(lane.height / 3, MAX_TOGGLE_HEIGHT);
}

/** Returns the lowest row that `lane` shows, given the row that the user last panned it to. */
export function clampFirstRow(lane, firstRow) {
  return clampNumber(firstRow, 0, ROW_COUNTS[lane.track] - lane.rowCount);
}

/** Returns the lane nearest to the board's `y`, so that a touch in a gap is not lost. */
export function findNearestLane(layout, y) {
  const getDistance = (lane) => Math.max(lane.top - y, y - lane.top - lane.height);
  return layout.lanes.reduce((nearest, lane) =>
    getDistance(lane) < getDistance(nearest) ? lane : nearest
  );
}
