import { setSectionLength } from '../../../src/music/sections';
import { addTestNotes } from '../../support/jams';
import {
  advanceTime,
  createNoteRow,
  createPlaybackHarness,
  createPlaybackJam,
  getStepMs,
  STEP_MS,
} from './support/createPlaybackHarness';

const SECTION_MS = 8 * STEP_MS;

afterEach(() => jest.useRealTimers());

/** Returns a jam of 8-step sections with a note on the first step of each of `sectionIds`. */
function createSong(loopMode, sectionIds) {
  return sectionIds.reduce(
    (jam, sectionId) => addTestNotes(jam, [{ step: 0 }], sectionId),
    createPlaybackJam({ loopMode, gridLength: 8 })
  );
}

const getHeardSectionIds = ({ heardSteps }) =>
  heardSteps.filter(({ sectionStep }) => sectionStep === 0).map(({ sectionId }) => sectionId);

describe('loop modes', () => {
  test.each([
    ['section mode repeats the selected section', 'section', [0, 1], 1, [1, 1, 1, 1]],
    ['bank mode skips empty sections and wraps', 'bank', [0, 16, 19, 24], 16, [16, 19, 16, 19]],
    ['bank mode starts at the next filled section', 'bank', [0, 3], 1, [3, 0, 3, 0]],
    ['bank mode in an empty bank repeats the section', 'bank', [0], 10, [10, 10, 10, 10]],
    ['song mode plays every bank and wraps', 'song', [0, 9, 63], 9, [9, 63, 0, 9]],
    ['song mode in an empty jam repeats the section', 'song', [], 5, [5, 5, 5, 5]],
  ])('%s', async (_title, loopMode, filledIds, selectedId, expectedIds) => {
    const harness = await createPlaybackHarness(createSong(loopMode, filledIds));
    harness.playback.selectSection(selectedId);

    await harness.playUntil(3.5 * SECTION_MS);

    expect(getHeardSectionIds(harness)).toEqual(expectedIds);
  });

  test('sections of different lengths follow each other without a gap', async () => {
    const jam = setSectionLength(createSong('song', [0, 1, 2]), 1, 32);
    const harness = await createPlaybackHarness(jam);

    await harness.playUntil(49 * STEP_MS);

    expect(harness.getStartTimesMs()).toEqual([0, 8, 40, 48].map(getStepMs));
  });

  test('a loop mode chosen just before a boundary applies at that boundary', async () => {
    const harness = await createPlaybackHarness(createSong('section', [0, 1]));
    await harness.playUntil(SECTION_MS - 10);

    harness.setJamFields({ loopMode: 'song' });
    await advanceTime(STEP_MS);

    expect(getHeardSectionIds(harness)).toEqual([0, 1]);
  });

  test('a section joins the song when it gets its first note', async () => {
    const harness = await createPlaybackHarness(createSong('song', [0]));
    await harness.playUntil(STEP_MS);

    harness.toggleCell({ track: 'bass', step: 3, row: 0 }, 4);
    await advanceTime(2 * SECTION_MS);

    expect(getHeardSectionIds(harness)).toEqual([0, 4, 0]);
  });

  test('the state changes on a change of section, not per step', async () => {
    const harness = await createPlaybackHarness(createSong('song', [0, 2]));
    const sectionIds = [];
    harness.store.subscribe((state) => sectionIds.push(state.playingSectionId));

    await harness.playUntil(2.5 * SECTION_MS);

    expect(sectionIds).toEqual([0, 2, 0]);
  });
});

describe('selecting a section while playing', () => {
  test('the editor shows it at once', async () => {
    const harness = await createPlaybackHarness(createSong('section', [0, 5]));
    await harness.playUntil(STEP_MS);

    harness.playback.selectSection(5);

    expect(harness.editorStore.getState().sectionId).toBe(5);
    expect(harness.store.getState().playingSectionId).toBe(0);
  });

  test('it plays from the next boundary, and the song continues from it', async () => {
    const harness = await createPlaybackHarness(createSong('song', [0, 1, 2, 3]));
    await harness.playUntil(STEP_MS);

    harness.playback.selectSection(2);
    await advanceTime(3 * SECTION_MS);

    expect(getHeardSectionIds(harness)).toEqual([0, 2, 3, 0]);
  });

  test('it stays queued through an edit', async () => {
    const harness = await createPlaybackHarness(createSong('section', [0, 5]));
    await harness.playUntil(STEP_MS);
    harness.playback.selectSection(5);

    harness.toggleCell({ track: 'bass', step: 3, row: 0 }, 5);
    await advanceTime(SECTION_MS);

    expect(getHeardSectionIds(harness)).toEqual([0, 5]);
  });

  test('an edit after it has started does not queue it again', async () => {
    const harness = await createPlaybackHarness(createSong('song', [0, 1, 2]));
    await harness.playUntil(STEP_MS);
    harness.playback.selectSection(2);
    await advanceTime(SECTION_MS);

    harness.toggleCell({ track: 'bass', step: 3, row: 0 }, 2);
    await advanceTime(SECTION_MS);

    expect(getHeardSectionIds(harness)).toEqual([0, 2, 0]);
  });

  test('the latest selection wins', async () => {
    const harness = await createPlaybackHarness(createSong('section', [0, 1, 2]));
    await harness.playUntil(STEP_MS);

    harness.playback.selectSection(1);
    harness.playback.selectSection(2);
    await advanceTime(SECTION_MS);

    expect(getHeardSectionIds(harness)).toEqual([0, 2]);
  });

  test('a selection made directly in the editor is not queued', async () => {
    const harness = await createPlaybackHarness(createSong('section', [0, 5]));
    await harness.playUntil(STEP_MS);

    harness.editorStore.getState().selectSection(5);
    await advanceTime(SECTION_MS);

    expect(getHeardSectionIds(harness)).toEqual([0, 0]);
  });
});

describe('changing the length of the playing section', () => {
  const createSixteenSteps = () => createPlaybackJam({ notes: createNoteRow({ row: 0 }) });
  const getSectionSteps = ({ heardSteps }) => heardSteps.map(({ sectionStep }) => sectionStep);

  test('lengthening extends the current pass', async () => {
    const harness = await createPlaybackHarness(createSixteenSteps());
    await harness.playUntil(15.5 * STEP_MS);

    harness.editJam((jam) => setSectionLength(jam, 0, 32));
    await advanceTime(STEP_MS);

    expect(getSectionSteps(harness).slice(-2)).toEqual([15, 16]);
  });

  test('shortening ahead of the playhead ends the current pass early', async () => {
    const harness = await createPlaybackHarness(createSixteenSteps());
    await harness.playUntil(7.5 * STEP_MS);

    harness.editJam((jam) => setSectionLength(jam, 0, 8));
    await advanceTime(STEP_MS);

    expect(getSectionSteps(harness).slice(-2)).toEqual([7, 0]);
  });

  test('shortening behind the playhead wraps it and keeps the beat', async () => {
    const harness = await createPlaybackHarness(createSixteenSteps());
    await harness.playUntil(10.5 * STEP_MS);

    harness.editJam((jam) => setSectionLength(jam, 0, 8));
    await advanceTime(2 * STEP_MS);

    expect(getSectionSteps(harness).slice(-3)).toEqual([10, 3, 4]);
    expect(harness.getStartedVoices()).toHaveLength(13);
  });
});

describe('segments', () => {
  test('they are predicted from the moment Play is pressed', async () => {
    const harness = await createPlaybackHarness(createSong('song', [0, 3]));

    harness.playback.play();

    expect(harness.playback.getSegments(-4, 20)).toEqual([
      { sectionId: 0, startStep: 0, lengthSteps: 8 },
      { sectionId: 3, startStep: 8, lengthSteps: 8 },
      { sectionId: 0, startStep: 16, lengthSteps: 8 },
    ]);
  });

  test('recent history is kept and old history is dropped', async () => {
    const harness = await createPlaybackHarness(createSong('section', [0]));

    await harness.playUntil(400 * STEP_MS);

    const [oldestSegment] = harness.playback.getSegments(0, 400);
    expect(oldestSegment.startStep).toBeLessThanOrEqual(400 - 32);
    expect(oldestSegment.startStep).toBeGreaterThan(0);
  });
});
