import * as fc from 'fast-check';
import { createFakeLaunchpad, createFakeLinnStrument } from '../../../dev/midiControllers.fake';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../src/constants/gestures';
import { ROW_COUNTS } from '../../../src/constants/music';
import { createTestJam } from '../../support/jams';
import { advanceTime, startWithController } from './startMidi';

const CHORDS_BUTTON = [9, 7];
const UP_BUTTON = [1, 9];
const LEFT_BUTTON = [3, 9];
const RIGHT_BUTTON = [4, 9];

const startWithNotes = (notes = []) =>
  startWithController(createFakeLaunchpad, { jam: createTestJam({ notes }) });

test('a tap places a note', async () => {
  const { getNotes, tapCell } = await startWithNotes();

  tapCell(3, 5);

  expect(getNotes()).toEqual([{ track: 'melody', step: 2, row: 4, lengthSteps: 1, accent: false }]);
});

test('a placed note is previewed', async () => {
  const { audioEngine, controller } = await startWithNotes();

  controller.pressCell(1, 1);
  await advanceTime(10);

  expect(audioEngine.voices).toMatchObject([{ track: 'melody', pitches: [60] }]);
});

test('a tap anywhere on a long note erases all of it', async () => {
  const { getNotes, tapCell } = await startWithNotes([{ lengthSteps: 4 }]);

  tapCell(3, 1);

  expect(getNotes()).toEqual([]);
});

test('a second tap after the double-tap timeout erases the new note', async () => {
  const { getNotes, tapCell } = await startWithNotes();
  tapCell(1, 1);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS + 1);

  tapCell(1, 1);

  expect(getNotes()).toEqual([]);
});

test('a double tap on an empty pad leaves an accented note', async () => {
  const { getNotes, tapCell } = await startWithNotes();

  tapCell(1, 1);
  tapCell(1, 1);

  expect(getNotes()).toMatchObject([{ accent: true }]);
});

test('a double tap on a note toggles its accent and keeps its length', async () => {
  const { getNotes, tapCell } = await startWithNotes([{ lengthSteps: 4, accent: true }]);

  tapCell(2, 1);
  tapCell(2, 1);

  expect(getNotes()).toMatchObject([{ step: 0, lengthSteps: 4, accent: false }]);
});

test('a double tap is one undo step', async () => {
  const { editorStore, getNotes, tapCell } = await startWithNotes([{ lengthSteps: 4 }]);
  tapCell(1, 1);
  tapCell(1, 1);

  editorStore.getState().undo();

  expect(getNotes()).toMatchObject([{ lengthSteps: 4, accent: false }]);
});

test.each([
  ['right', 2, 5],
  ['left', 5, 2],
])('holding a pad and pressing one to its %s sustains a note', async (_side, held, pressed) => {
  const { controller, getNotes, tapCell } = await startWithNotes();

  controller.pressCell(held, 1);
  tapCell(pressed, 1);
  controller.releaseCell(held, 1);

  expect(getNotes()).toMatchObject([{ step: 1, lengthSteps: 4 }]);
});

test('holding an existing note resizes it instead of erasing it', async () => {
  const { controller, getNotes, tapCell } = await startWithNotes([{ lengthSteps: 6 }]);

  controller.pressCell(1, 1);
  tapCell(2, 1);
  controller.releaseCell(1, 1);

  expect(getNotes()).toMatchObject([{ step: 0, lengthSteps: 2 }]);
});

test('a note can be sustained across a page turn', async () => {
  const { controller, getNotes, tapCell } = await startWithNotes();

  controller.pressCell(7, 1);
  tapCell(...RIGHT_BUTTON);
  tapCell(2, 1);

  expect(getNotes()).toMatchObject([{ step: 6, lengthSteps: 4 }]);
});

test('pads held in different rows place separate notes', async () => {
  const { controller, getNotes } = await startWithNotes();

  controller.pressCell(1, 1);
  controller.pressCell(2, 3);

  expect(getNotes()).toMatchObject([
    { step: 0, row: 0, lengthSteps: 1 },
    { step: 1, row: 2, lengthSteps: 1 },
  ]);
});

test('a chord takes the numeral of its row', async () => {
  const { getNotes, tapCell } = await startWithNotes();
  tapCell(...CHORDS_BUTTON);

  tapCell(1, 5);

  expect(getNotes()).toMatchObject([{ track: 'chords', row: 4, chordVariant: 4 }]);
});

test('the pads above the seven chord rows do nothing', async () => {
  const { getNotes, tapCell } = await startWithNotes();
  tapCell(...CHORDS_BUTTON);

  tapCell(1, 8);

  expect(getNotes()).toEqual([]);
});

test('the up arrow reaches the top melody row', async () => {
  const { getNotes, tapCell } = await startWithNotes();
  tapCell(...UP_BUTTON);

  tapCell(1, 8);

  expect(getNotes()).toMatchObject([{ row: 14 }]);
});

test('the left arrow wraps from the first page to the last', async () => {
  const jam = createTestJam({ gridLength: 32 });
  const { getNotes, tapCell } = await startWithController(createFakeLaunchpad, { jam });
  tapCell(...LEFT_BUTTON);

  tapCell(1, 1);

  expect(getNotes()).toMatchObject([{ step: 24 }]);
});

test('pads edit the section that is selected on screen', async () => {
  const { editorStore, getNotes, tapCell } = await startWithNotes();
  editorStore.getState().selectSection(10);

  tapCell(1, 1);

  expect(getNotes(10)).toHaveLength(1);
});

test('a pad held while another jam opens does not erase from that jam', async () => {
  const { controller, editorStore, getNotes } = await startWithNotes([{}]);
  controller.pressCell(1, 1);
  editorStore.getState().openJam(createTestJam({ id: 'other', notes: [{}] }));

  controller.releaseCell(1, 1);

  expect(getNotes()).toHaveLength(1);
});

test('pads do nothing while no jam is open', async () => {
  const { editorStore, tapCell } = await startWithNotes();
  editorStore.getState().openJam(null);

  tapCell(1, 1);

  expect(editorStore.getState().jam).toBeNull();
});

test('notes from another device are not edits', async () => {
  const { getNotes, midiPort } = await startWithNotes();
  midiPort.plugDevice({ id: 'keyboard', name: 'Keyboard' });

  midiPort.receiveBytes('keyboard', [0x90, 11, 100]);

  expect(getNotes()).toEqual([]);
});

test.each([
  ['Launchpad', createFakeLaunchpad, { min: 1, max: 9 }, { min: 1, max: 9 }],
  ['LinnStrument', createFakeLinnStrument, { min: 0, max: 25 }, { min: 0, max: 7 }],
])(
  'any %s input leaves notes in range and apart',
  async (_name, createController, columns, rows) => {
    const touch = fc.tuple(
      fc.constantFrom('pressCell', 'releaseCell'),
      fc.integer(columns),
      fc.integer(rows)
    );
    const touchLists = fc.array(touch, { maxLength: 60, size: 'max' });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(8, 32), touchLists, async (gridLength, touches) => {
        const jam = createTestJam({ gridLength });
        const { controller, getNotes } = await startWithController(createController, { jam });

        touches.forEach(([action, column, row]) => controller[action](column, row));

        const coveredCells = getNotes().flatMap(({ track, row, step, lengthSteps }) => {
          expect(row).toBeLessThan(ROW_COUNTS[track]);
          expect(step + lengthSteps).toBeLessThanOrEqual(gridLength);
          return Array.from(
            { length: lengthSteps },
            (_, index) => `${track} ${row} ${step + index}`
          );
        });
        expect(new Set(coveredCells).size).toBe(coveredCells.length);
      })
    );
  }
);
