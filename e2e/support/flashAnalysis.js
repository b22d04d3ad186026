import { PNG } from 'pngjs';

/** WCAG 2.3.1: a flash is a pair of opposing changes of at least 0.1 in relative luminance. */
const MIN_LUMINANCE_CHANGE = 0.1;
const MAX_TRANSITIONS_PER_SECOND = 6;

/** WCAG's estimate of a 10° visual field, in pixels. */
const FIELD = { width: 341, height: 256 };
const FIELD_STRIDE = 16;

const LINEAR_VALUES = Array.from({ length: 256 }, (_, value) =>
  value / 255 <= 0.04045 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4
);

function getLuminances({ data }) {
  return Float32Array.from({ length: data.length / 4 }, (_, pixel) => {
    const getChannel = (offset) => LINEAR_VALUES[data[4 * pixel + offset]];
    return 0.2126 * getChannel(0) + 0.7152 * getChannel(1) + 0.0722 * getChannel(2);
  });
}

/** Returns, per frame, each pixel's transition: 1 brighter, -1 darker, or 0. */
function findTransitions([firstFrame, ...laterFrames]) {
  const extremes = firstFrame.slice();
  const directions = new Int8Array(extremes.length);
  return laterFrames.map((luminances) =>
    Int8Array.from(luminances, (luminance, pixel) => {
      const change = luminance - extremes[pixel];
      const direction = Math.sign(change);
      const isTransition =
        direction !== directions[pixel] && Math.abs(change) >= MIN_LUMINANCE_CHANGE;
      if (isTransition || direction === directions[pixel]) {
        extremes[pixel] = luminance;
        directions[pixel] = direction;
      }
      return isTransition ? direction : 0;
    })
  );
}

function getWorstFieldShare(isCounted, { width, height }) {
  const fieldLeft = Math.floor((width - FIELD.width) / 2);
  const rowCounts = new Array(height).fill(0);
  for (let y = 0; y < height; y += 1) {
    for (let x = fieldLeft; x < fieldLeft + FIELD.width; x += 1) {
      rowCounts[y] += isCounted(y * width + x) ? 1 : 0;
    }
  }
  let worstCount = 0;
  for (let top = 0; top + FIELD.height <= height; top += FIELD_STRIDE) {
    const count = rowCounts.slice(top, top + FIELD.height).reduce((sum, value) => sum + value);
    worstCount = Math.max(worstCount, count);
  }
  return worstCount / (FIELD.width * FIELD.height);
}

/**
 * Takes one second of PNG frames of an upright phone. Returns the largest share of a 10° field that
 * changes in one direction in one frame, among the pixels that flash more than three times.
 */
export function measureFlashingShare(pngFrames) {
  const images = pngFrames.map((frame) => PNG.sync.read(frame));
  const transitions = findTransitions(images.map(getLuminances));
  const transitionCounts = Array.from(transitions[0], (_, pixel) =>
    transitions.reduce((count, frame) => count + Math.abs(frame[pixel]), 0)
  );
  const shares = transitions.flatMap((frame) =>
    [1, -1].map((direction) =>
      getWorstFieldShare(
        (pixel) =>
          frame[pixel] === direction && transitionCounts[pixel] > MAX_TRANSITIONS_PER_SECOND,
        images[0]
      )
    )
  );
  return Math.max(...shares);
}
