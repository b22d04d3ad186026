import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { ROW_COUNTS, SEMITONES_PER_FIFTH, SEMITONES_PER_OCTAVE } from '../constants/music';
import { palette } from '../constants/tokens';
import { getDegreePitchClass, getScaleDegree } from './pitch';

extend([a11yPlugin]);

const HUE_DEGREES_PER_FIFTH = 30;
const MIN_CONTRAST = 3;
const MIN_BOOSTED_CONTRAST = 4.5;

const TRACK_TONES = {
  melody: { s: 88, l: 74 },
  chords: { s: 66, l: 64 },
  bass: { s: 74, l: 48 },
};

const colorCache = new Map();

/** Returns the position of `pitchClass` on the circle of fifths, from 0 (C) to 11 (F). */
export function getFifthsIndex(pitchClass) {
  return (pitchClass * SEMITONES_PER_FIFTH) % SEMITONES_PER_OCTAVE;
}

function getPitchHue(pitchClass) {
  return getFifthsIndex(pitchClass) * HUE_DEGREES_PER_FIFTH;
}

function raiseToContrast(hsl, minContrast) {
  const color = colord(colord(hsl).toHex());
  if (color.contrast(palette.lightestCell) >= minContrast) {
    return color.toHex();
  }
  return raiseToContrast({ ...hsl, l: hsl.l + 1 }, minContrast);
}

function getReadableColor({ h, s, l }, { accent = false, contrastBoost = false } = {}) {
  const cacheKey = `${h} ${s} ${l} ${accent} ${contrastBoost}`;
  if (!colorCache.has(cacheKey)) {
    const minContrast = contrastBoost ? MIN_BOOSTED_CONTRAST : MIN_CONTRAST;
    colorCache.set(cacheKey, raiseToContrast({ h, s: accent ? 100 : s, l }, minContrast));
  }
  return colorCache.get(cacheKey);
}

/** Returns the hex color of `pitchClass` on a pitched track. Options: accent, contrastBoost. */
export function getPitchColor(pitchClass, track = 'melody', options = undefined) {
  return getReadableColor({ h: getPitchHue(pitchClass), ...TRACK_TONES[track] }, options);
}

/** Returns the scale degree that colors `note`: the root of a chord, or the degree of its row. */
export function getNoteDegree(jam, note) {
  return note.chordVariant ?? getScaleDegree(jam, note.row);
}

/** Returns the hex color of `note`. Reads only `keyRoot`, `scale` and `intervalMode` of `jam`. */
export function getNoteColor(jam, note, { contrastBoost = false } = {}) {
  const options = { accent: note.accent, contrastBoost };
  if (note.track === 'rhythm') {
    // Drums have no pitch class, so their rows run from orange to pale yellow.
    const height = note.row / (ROW_COUNTS.rhythm - 1);
    return getReadableColor({ h: 18 + 34 * height, s: 92, l: 58 + 24 * height }, options);
  }
  return getPitchColor(getDegreePitchClass(jam, getNoteDegree(jam, note)), note.track, options);
}
