import { importMidiFile } from '../../../src/formats/midiImport';
import { createRange } from '../../../src/utils/math';
import { createMidiBytes, createNoteRun } from '../../support/midiFixtures';
import { getSongNotes, getSongStepCount } from '../../support/songNotes';

const importParts = (parts) => importMidiFile(createMidiBytes(parts));
const importNotes = (notes) => importParts([{ notes }]);
const getSteps = (jam, track) => getSongNotes(jam, track).map(({ step }) => step);
const createBarNotes = (barCount) => createNoteRun(createRange(barCount).fill(60), 16);

test('a tune takes the fewest sections that end with it', () => {
  const { jam } = importNotes(createBarNotes(7));

  expect(jam.sections.map(({ lengthSteps }) => lengthSteps)).toEqual([64, 32, 16]);
});

test("an arrangement's empty first bar is left out", () => {
  const parts = [72, 36].map((pitch) => ({ notes: [{ pitch, step: 20 }] }));

  const { jam, importSummary } = importParts(parts);

  expect([getSteps(jam, 'melody'), importSummary.silentBarCount]).toEqual([[4], 1]);
});

test('a rest of six bars keeps its length', () => {
  const { jam } = importNotes([0, 64, 176].map((step) => ({ pitch: 60, step })));

  expect(getSteps(jam, 'melody')).toEqual([0, 64, 176]);
});

test('a rest that no section can hold loses whole bars, which are counted', () => {
  const { jam, importSummary } = importNotes([0, 322].map((step) => ({ pitch: 60, step })));

  expect(getSteps(jam, 'melody')).toEqual([0, 322 - 16 * 13]);
  expect(importSummary.silentBarCount).toBe(13);
});

test('a note held past its section is shortened and counted', () => {
  const { jam, importSummary } = importNotes([{ pitch: 60, step: 0, lengthSteps: 100 }]);

  expect(getSongNotes(jam, 'melody')).toMatchObject([{ duration: 64 }]);
  expect(importSummary.shortenedNoteCount).toBe(1);
});

test('255 bars fit in the 64 sections', () => {
  expect(getSteps(importNotes(createBarNotes(255)).jam, 'melody')).toHaveLength(255);
});

test('notes after 256 bars are left out and counted', () => {
  const { jam, importSummary } = importNotes(createBarNotes(260));

  expect([getSongStepCount(jam), importSummary.overflowNoteCount]).toEqual([4096, 4]);
});
