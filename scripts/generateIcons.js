/** Draws the app icon, the Android adaptive icon and the splash image into assets/. */
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('../e2e/support/findChromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const IMAGE_SIZE = 1024;

// The mark is two beamed notes, painted on a square grid. Lengths are in cells.
const CELL_COUNT = 5;
const TILE_INSET = 0.06;
const TILE_RADIUS = 0.24;
const NOTE_HEAD_RADIUS = 0.8;

/** The colors follow the circle of fifths from the left note head, over the beam, to the right. */
const TILES = [
  {
    column: 0,
    row: 3,
    width: 2,
    height: 2,
    radius: NOTE_HEAD_RADIUS,
    colors: ['#ff7aa8', '#ff4f8b'],
  },
  { column: 1, row: 2, colors: ['#ff9486', '#ff7f7a'] },
  { column: 1, row: 1, colors: ['#ffb76b', '#ffa35c'] },
  { column: 1, row: 0, width: 4, colors: ['#ffe36b', '#ffc93d'] },
  { column: 4, row: 1, colors: ['#c6f77e', '#a9ef6b'] },
  { column: 4, row: 2, colors: ['#7cf2a6', '#55e89a'] },
  {
    column: 3,
    row: 3,
    width: 2,
    height: 2,
    radius: NOTE_HEAD_RADIUS,
    colors: ['#35ecd8', '#03cfc6'],
  },
];

/**
 * `markScale` is the mark's share of the image's side. Android keeps only a circle of 66/108 of an
 * adaptive icon, and a circle of the splash image, so the mark's corners must stay inside those.
 */
const IMAGES = [
  { fileName: 'icon.png', markScale: 0.64, hasBackground: true },
  { fileName: 'adaptive-icon.png', markScale: 0.4 },
  { fileName: 'adaptive-icon-monochrome.png', markScale: 0.4, isMonochrome: true },
  { fileName: 'splash-icon.png', markScale: 0.66 },
];

function drawTile({ column, row, width = 1, height = 1, radius = TILE_RADIUS }, fill) {
  return `<rect x="${column + TILE_INSET}" y="${row + TILE_INSET}" rx="${radius}" fill="${fill}"
    width="${width - 2 * TILE_INSET}" height="${height - 2 * TILE_INSET}" />`;
}

/** A note head has a tight corner under its stem, which joins the two. */
function drawMarkTile(tile, fill) {
  const stemCorner = { column: tile.column + 0.7, row: tile.row, width: 1.3, height: 1.3 };
  return drawTile(tile, fill) + (tile.radius ? drawTile(stemCorner, fill) : '');
}

function drawColoredTile(tile, index) {
  const { row, height = 1, colors } = tile;
  return `
    <linearGradient id="tile${index}" gradientUnits="userSpaceOnUse"
      x1="0" x2="0" y1="${row}" y2="${row + height}">
      <stop stop-color="${colors[0]}" /><stop offset="1" stop-color="${colors[1]}" />
    </linearGradient>
    ${drawMarkTile(tile, `url(#tile${index})`)}`;
}

function drawBackground(origin, side) {
  const area = `x="${origin}" y="${origin}" width="${side}" height="${side}"`;
  const coveredCells = TILES.map((tile) => drawTile({ ...tile, radius: 0 }, 'black'));
  return `
    <linearGradient id="background" x2="0.6" y2="1">
      <stop stop-color="#3d0d9e" /><stop offset="0.55" stop-color="#191550" />
      <stop offset="1" stop-color="#0c1128" />
    </linearGradient>
    <pattern id="cells" width="1" height="1" patternUnits="userSpaceOnUse">
      ${drawTile({ column: 0, row: 0 }, 'rgba(255, 255, 255, 0.05)')}
    </pattern>
    <mask id="emptyCells"><rect ${area} fill="white" />${coveredCells.join('')}</mask>
    <rect ${area} fill="url(#background)" />
    <rect ${area} fill="url(#cells)" mask="url(#emptyCells)" />`;
}

function drawImage({ markScale, hasBackground = false, isMonochrome = false }) {
  const side = CELL_COUNT / markScale;
  const origin = (CELL_COUNT - side) / 2;
  const tiles = isMonochrome
    ? TILES.map((tile) => drawMarkTile(tile, '#ffffff'))
    : TILES.map(drawColoredTile);
  return `
    <svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="${origin} ${origin} ${side} ${side}">
      ${hasBackground ? drawBackground(origin, side) : ''}
      ${tiles.join('')}
    </svg>`;
}

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const image of IMAGES) {
      await page.setContent(`<body style="margin: 0">${drawImage(image)}</body>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, image.fileName),
        // The App Store refuses an icon with an alpha channel.
        omitBackground: !image.hasBackground,
      });
      console.log(`Wrote assets/${image.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
