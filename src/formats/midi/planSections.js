import { GRID_LENGTHS, SECTION_COUNT, STEPS_PER_BAR } from '../../constants/music';
import { getEndStep } from '../../music/notes';
import { findBestItem, getMaximum } from '../../utils/collections';

export const MAX_SECTION_STEP_COUNT = Math.max(...GRID_LENGTHS);

/** Sections start and end on multiples of the shortest length. */
const UNIT_STEP_COUNT = Math.min(...GRID_LENGTHS);
const LENGTHS_LONGEST_FIRST = [...GRID_LENGTHS].sort((first, second) => second - first);

/** Each cost outweighs any likely number of the ones below it. */
const COSTS = { skippedBar: 1e6, paddingStep: 100, section: 1, cutNote: 1e-6 };

/** Returns, by unit, whether a note starts in it and how many notes are held into it. */
function indexUnits(notes, unitCount) {
  const hasOnset = new Array(unitCount).fill(false);
  const heldCounts = new Array(unitCount).fill(0);
  for (const note of notes) {
    const firstUnit = Math.floor(note.step / UNIT_STEP_COUNT);
    const heldEndStep = Math.min(getEndStep(note), note.step + MAX_SECTION_STEP_COUNT);
    hasOnset[firstUnit] = true;
    for (let unit = firstUnit + 1; unit * UNIT_STEP_COUNT < heldEndStep; unit += 1) {
      heldCounts[unit] += 1;
    }
  }
  return { hasOnset, heldCounts };
}

/** Finds the cheapest cover of the song by dynamic programming, from its end backwards. */
function findCheapestPlan(notes, endStep, paddingStepCost) {
  const unitCount = Math.ceil(endStep / UNIT_STEP_COUNT);
  const paddedUnitCount = unitCount + MAX_SECTION_STEP_COUNT / UNIT_STEP_COUNT;
  const { hasOnset, heldCounts } = indexUnits(notes, paddedUnitCount);
  const lastOnsetUnit = hasOnset.lastIndexOf(true);
  const choices = [];

  for (let unit = lastOnsetUnit; unit >= 0; unit -= 1) {
    const createChoice = (lengthSteps, isSection, ownCost) => {
      const nextUnit = unit + lengthSteps / UNIT_STEP_COUNT;
      const remainingCost =
        nextUnit > lastOnsetUnit
          ? Math.abs(nextUnit - unitCount) * UNIT_STEP_COUNT * paddingStepCost
          : choices[nextUnit].cost;
      const cost = ownCost + heldCounts[nextUnit] * COSTS.cutNote + remainingCost;
      return { lengthSteps, isSection, nextUnit, cost };
    };
    const containsOnset = (lengthSteps) =>
      hasOnset.slice(unit, unit + lengthSteps / UNIT_STEP_COUNT).includes(true);

    const options = LENGTHS_LONGEST_FIRST.filter(containsOnset).map((lengthSteps) =>
      createChoice(lengthSteps, true, COSTS.section)
    );
    if (!containsOnset(STEPS_PER_BAR)) {
      options.push(createChoice(STEPS_PER_BAR, false, COSTS.skippedBar));
    }
    choices[unit] = findBestItem(options, ({ cost }) => -cost);
  }

  const plan = { spans: [], silentBarCount: 0 };
  for (let unit = 0; unit <= lastOnsetUnit; unit = choices[unit].nextUnit) {
    const { lengthSteps, isSection } = choices[unit];
    if (isSection) {
      plan.spans.push({ startStep: unit * UNIT_STEP_COUNT, lengthSteps });
    } else {
      plan.silentBarCount += 1;
    }
  }
  return plan;
}

/** The song ends where the file does if that is on a section boundary, or else on a bar line. */
function getSongEndStep(notes, fileEndStep) {
  const maxEndStep = getMaximum(notes.map(({ step }) => step)) + MAX_SECTION_STEP_COUNT;
  const notesEndStep = Math.min(getMaximum(notes.map(getEndStep)), maxEndStep);
  const isFileEndUsable =
    fileEndStep % UNIT_STEP_COUNT === 0 && fileEndStep >= notesEndStep && fileEndStep <= maxEndStep;
  return isFileEndUsable ? fileEndStep : Math.ceil(notesEndStep / STEPS_PER_BAR) * STEPS_PER_BAR;
}

/**
 * Divides the song into sections. Playback skips an empty section, so each one must start a note,
 * and a rest that no section can hold loses whole bars.
 * Returns { spans: [{ startStep, lengthSteps }], silentBarCount }, with at most SECTION_COUNT spans.
 */
export function planSections(notes, fileEndStep) {
  const endStep = getSongEndStep(notes, fileEndStep);
  const exactPlan = findCheapestPlan(notes, endStep, COSTS.paddingStep);
  if (exactPlan.spans.length <= SECTION_COUNT) {
    return exactPlan;
  }
  // An exact ending takes extra short sections, which a song of this length cannot spare.
  const { spans, silentBarCount } = findCheapestPlan(notes, endStep, 0);
  return { spans: spans.slice(0, SECTION_COUNT), silentBarCount };
}
