import { getChordPitchClasses } from '../../../music/chords';
import { getNoteColor, getNoteDegree, getPitchColor } from '../../../music/noteColors';
import { getChordNumeral } from '../../../music/noteNames';
import { getScaleDegree } from '../../../music/pitch';
import {
  appendPath,
  createCircle,
  createDegreeSymbol,
  createLine,
  createMove,
  createRoundedRectangle,
} from './paths';

const EDGE_TICK_HEIGHT = 3;
const ACCENT_INSET = 0.5;
const SUSTAIN_LINE_MARGIN = 7;
const MAX_DOT_RADIUS = 3.6;
const NUMERAL_WIDTH = 20;

function createBox({ left, top, width, height }, radius, inset = 0) {
  return (
    createMove(left + inset, top + inset) +
    createRoundedRectangle(width - 2 * inset, height - 2 * inset, radius - inset)
  );
}

/** Marks a note that is above or below the visible rows on that edge of the lane. */
function createEdgeTick(note, box, { lastRow, laneHeight }) {
  const top = note.row > lastRow ? 0 : laneHeight - EDGE_TICK_HEIGHT;
  return createBox({ left: box.left + 2, top, width: box.width - 4, height: EDGE_TICK_HEIGHT }, 2);
}

function createRollTicks(box, { stepWidth }) {
  let ticks = '';
  for (let offset = 1; offset * stepWidth < box.width; offset += 1) {
    const x = box.left + offset * stepWidth - 1;
    ticks += createLine(x, box.top + box.height * 0.25, 0, box.height * 0.5);
  }
  return ticks;
}

/** Draws the numeral of a changed chord, then a dot per chord tone, as far as `box` has room. */
function drawChord(paths, key, note, box) {
  let { left, width } = box;
  if (note.chordVariant !== getScaleDegree(key, note.row) && width > 0) {
    const text = getChordNumeral(key, note.chordVariant);
    paths.labels.push({ ...box, note, text, width: Math.min(width, NUMERAL_WIDTH + 4) });
    left += NUMERAL_WIDTH;
    width -= NUMERAL_WIDTH;
  }
  const radius = Math.min(MAX_DOT_RADIUS, box.height / 5, (width - 3) / 6.6);
  if (radius < 1.4) {
    return;
  }
  const spacing = radius * 2.3;
  const firstX = left + Math.min(radius + 5, width / 2 - spacing);
  getChordPitchClasses(key, note.chordVariant).forEach((pitchClass, index) => {
    const dot = createCircle(firstX + index * spacing, box.top + box.height / 2, radius);
    appendPath(paths.dots, getPitchColor(pitchClass), dot);
  });
}

function drawPitchedDetails(paths, key, note, noteBox, { stepWidth }, contrastBoost) {
  const centerY = noteBox.top + noteBox.height / 2;
  let box = noteBox;
  if (contrastBoost) {
    const width = Math.min(stepWidth - 2, box.height * 1.3);
    const radius = Math.min(7, Math.min(width, box.height) * 0.25);
    const degree = getNoteDegree(key, note);
    paths.symbols += createDegreeSymbol(degree, box.left + width / 2, centerY, radius);
    box = { ...box, left: box.left + width, width: box.width - width };
  }
  if (note.track === 'chords') {
    drawChord(paths, key, note, box);
  } else if (noteBox.width > stepWidth) {
    const length = Math.max(0, box.width - 2 * SUSTAIN_LINE_MARGIN);
    paths.marks += createLine(box.left + SUSTAIN_LINE_MARGIN, centerY, length, 0);
  }
}

/**
 * Returns the drawing of `notes` on one page: `fills` and `dots` (Maps from color to path), the
 * paths of `accents`, `marks` and `symbols`, and text `labels`. `key` is the jam's key and interval
 * mode; `options` are { contrastBoost, drumPads, sectionLength }.
 */
export function createNotePaths(key, notes, geometry, { contrastBoost, drumPads, sectionLength }) {
  const { getLeft, getTop, getWidth, cellHeight, cornerRadius, firstRow, lastRow } = geometry;
  const paths = {
    fills: new Map(),
    dots: new Map(),
    accents: '',
    marks: '',
    symbols: '',
    labels: [],
  };
  for (const note of notes) {
    const color = getNoteColor(key, note, { contrastBoost });
    const width = getWidth(Math.min(note.lengthSteps, sectionLength - note.step));
    const box = { left: getLeft(note.step), top: getTop(note.row), width, height: cellHeight };
    if (note.row < firstRow || note.row > lastRow) {
      appendPath(paths.fills, color, createEdgeTick(note, box, geometry));
      continue;
    }
    appendPath(paths.fills, color, createBox(box, cornerRadius));
    if (note.accent) {
      paths.accents += createBox(box, cornerRadius, ACCENT_INSET);
    }
    if (note.track === 'rhythm') {
      paths.marks += createRollTicks(box, geometry);
      paths.labels.push({ ...box, note, text: drumPads[note.row].shortLabel, width: getWidth(1) });
    } else {
      drawPitchedDetails(paths, key, note, box, geometry, contrastBoost);
    }
  }
  return paths;
}
