import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_BANKS } from '../../../assets/sounds/sampleBanks';
import waveforms from '../../../assets/sounds/waveforms.json';
import { KITS, RECIPES } from '../../../scripts/sounds/catalog';
import { DRUM_SETS } from '../../../src/constants/drumSets';
import { ROW_COUNTS, TRACKS } from '../../../src/constants/music';
import { getSoundNames, SOUNDS } from '../../../src/constants/sounds';
import {
  getNearestSample,
  getPlayablePitches,
  getSounds,
  isSustaining,
  PITCHED_TRACKS,
} from '../../support/shippedSounds';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../../assets/sounds');
const MAX_TOTAL_BYTE_COUNT = 15e6;
const MAX_SAMPLE_SECONDS = 2.5;
const GENERAL_MIDI_DRUM_NOTES = { first: 35, last: 81 };

const ALL_SAMPLES = TRACKS.flatMap(getSounds).flatMap(({ samples }) => samples);

describe.each(PITCHED_TRACKS)('the %s sounds', (track) => {
  test('are sixteen with different names', () => {
    expect(new Set(getSoundNames(track)).size).toBe(16);
  });

  test('have General MIDI programs', () => {
    const invalidSounds = SOUNDS[track].filter(
      ({ midiProgram }) => !(midiProgram >= 0 && midiProgram <= 127)
    );

    expect(invalidSounds).toEqual([]);
  });

  test('have a root within five semitones of every playable pitch', () => {
    const pitches = getPlayablePitches(track);

    const distances = getSounds(track).flatMap((sound) =>
      pitches.map((pitch) => Math.abs(getNearestSample(sound, pitch).rootPitch - pitch))
    );

    expect(Math.max(...distances)).toBeLessThanOrEqual(5);
  });
});

describe.each(DRUM_SETS)('the $name drum set', ({ pads }) => {
  test('has a different short label of at most three characters on every row', () => {
    const validLabels = pads.map((pad) => pad.shortLabel).filter((label) => /^.{1,3}$/.test(label));

    expect(new Set(validLabels).size).toBe(ROW_COUNTS.rhythm);
  });

  test('has a different General MIDI drum note on every row', () => {
    const { first, last } = GENERAL_MIDI_DRUM_NOTES;

    const validNotes = pads
      .map((pad) => pad.midiNote)
      .filter((note) => note >= first && note <= last);

    expect(new Set(validNotes).size).toBe(ROW_COUNTS.rhythm);
  });
});

describe.each(TRACKS)('the generated %s assets', (track) => {
  test('come from recipes in the order of the on-screen names', () => {
    const recipes = track === 'rhythm' ? KITS : RECIPES[track];

    expect(recipes.map(({ name }) => name)).toEqual(getSoundNames(track));
  });

  test('have one bank per sound', () => {
    expect(SAMPLE_BANKS[track]).toHaveLength(getSoundNames(track).length);
  });

  test('have a different waveform for each sound', () => {
    expect(new Set(waveforms[track].map(String)).size).toBe(getSoundNames(track).length);
  });

  test('have waveforms of 24 bars that reach full height', () => {
    for (const bars of waveforms[track]) {
      expect(bars).toHaveLength(24);
      expect(Math.max(...bars)).toBe(1);
    }
  });
});

test('every drum set has a sample for every row', () => {
  const sampleCounts = SAMPLE_BANKS.rhythm.map(({ samples }) => samples.length);

  expect(sampleCounts).toEqual(DRUM_SETS.map(() => ROW_COUNTS.rhythm));
});

test.each(['chords', 'bass'])('the default %s sound sustains', (track) => {
  expect(isSustaining(getSounds(track)[0])).toBe(true);
});

test('the manifest lists exactly the shipped files', () => {
  const fileNames = readdirSync(ASSET_DIRECTORY).filter((fileName) => fileName.endsWith('.flac'));

  expect(ALL_SAMPLES.map(({ asset }) => path.basename(asset)).sort()).toEqual(fileNames.sort());
});

test('the samples take at most 15 MB', () => {
  const byteCount = ALL_SAMPLES.reduce((sum, { asset }) => sum + statSync(asset).size, 0);

  expect(byteCount).toBeLessThanOrEqual(MAX_TOTAL_BYTE_COUNT);
});

test('every sample is short enough to copy for each voice', () => {
  const durations = ALL_SAMPLES.map(({ durationSeconds }) => durationSeconds);

  expect(Math.max(...durations)).toBeLessThanOrEqual(MAX_SAMPLE_SECONDS);
});
