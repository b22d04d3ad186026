import { MAX_EXPORT_BAR_COUNT, STEPS_PER_BAR } from '../../constants/music';
import { getSwungPosition } from '../../music/timing';
import { countItems, getMedian } from '../../utils/collections';
import { clampNumber } from '../../utils/math';
import { MAX_SECTION_STEP_COUNT } from './planSections';

const MAX_STEP_COUNT = MAX_EXPORT_BAR_COUNT * STEPS_PER_BAR;
const FULL_SWING_DELAY_STEPS = getSwungPosition(1, 1) - 1;

/** A note this near to its step is not reported as moved. */
const GRID_TOLERANCE_STEPS = 0.08;
const MIN_SWING_FIT_FRACTION = 0.9;

function countOffGridPositions(positions, swing) {
  return countItems(
    positions,
    (position) =>
      Math.abs(position - getSwungPosition(Math.round(position), swing)) > GRID_TOLERANCE_STEPS
  );
}

/** Returns the swing amount that the odd steps agree on, or 0 for straight or loose timing. */
function findSwing(positions) {
  const oddPositions = positions.filter((position) => Math.round(position) % 2 === 1);
  if (oddPositions.length === 0) {
    return 0;
  }
  const delaySteps = getMedian(oddPositions.map((position) => position - Math.round(position)));
  const swing = clampNumber(Math.round((delaySteps / FULL_SWING_DELAY_STEPS) * 100) / 100, 0, 1);
  const fitFraction = 1 - countOffGridPositions(oddPositions, swing) / oddPositions.length;
  return swing > 0 && fitFraction >= MIN_SWING_FIT_FRACTION ? swing : 0;
}

/** Returns the whole bars before the first note, unless they are kept and a section can hold them. */
function getSkippedBarCount(parts, ticksPerStep, keepsOpeningRest) {
  const firstTick = parts.reduce((tick, { notes }) => Math.min(tick, notes[0].startTick), Infinity);
  const firstStep = Math.round(firstTick / ticksPerStep);
  return keepsOpeningRest && firstStep < MAX_SECTION_STEP_COUNT
    ? 0
    : Math.floor(firstStep / STEPS_PER_BAR);
}

/**
 * Rounds the sequence's notes to steps: { pitch, velocity, step, lengthSteps }. Steps follow beats,
 * not seconds, so the tempo never changes a note's length. Returns { parts, swing, endStep, counts }.
 */
export function quantizeParts({ parts, endTick }, { ticksPerStep, keepsOpeningRest }) {
  const silentBarCount = getSkippedBarCount(parts, ticksPerStep, keepsOpeningRest);
  const getPosition = (tick) => tick / ticksPerStep - silentBarCount * STEPS_PER_BAR;
  const getStep = (tick) => Math.max(0, Math.round(getPosition(tick)));
  const positions = [];
  let overflowNoteCount = 0;

  const quantizedParts = parts.map((part) => {
    const notes = [];
    for (const { pitch, velocity, startTick, endTick: noteEndTick } of part.notes) {
      const step = getStep(startTick);
      if (step >= MAX_STEP_COUNT) {
        overflowNoteCount += 1;
        continue;
      }
      positions.push(getPosition(startTick));
      notes.push({ pitch, velocity, step, lengthSteps: Math.max(1, getStep(noteEndTick) - step) });
    }
    return { ...part, notes };
  });

  const swing = findSwing(positions);
  const offGridNoteCount = countOffGridPositions(positions, swing);
  return {
    parts: quantizedParts.filter(({ notes }) => notes.length > 0),
    swing,
    endStep: getStep(endTick),
    counts: { silentBarCount, overflowNoteCount, offGridNoteCount },
  };
}
