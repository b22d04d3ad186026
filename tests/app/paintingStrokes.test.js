import { screen } from '@testing-library/react-native';
import {
  dragThrough,
  emitTouches,
  getCellPoint,
  getNotePaths,
  getNotes,
  tapCell,
} from '../support/grid';
import { createTestJam } from '../support/jams';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const LONG_NOTE = { track: 'melody', step: 2, row: 3, lengthSteps: 4, accent: false };

const renderWithNotes = (notes) => renderApp({ jam: createTestJam({ notes }) });

describe('drags', () => {
  test('acceptance check 3: Draw a sustained note', async () => {
    const app = await renderApp();

    dragThrough(getCellPoint('melody', 2, 3), getCellPoint('melody', 5, 3));

    expect(getNotes(app)).toEqual([LONG_NOTE]);
  });

  test('a drag is drawn before the finger lifts', async () => {
    await renderApp();

    emitTouches('down', getCellPoint('melody', 2, 3));
    emitTouches('move', getCellPoint('melody', 5, 3));

    expect(getNotePaths('melody')).toHaveLength(1);
  });

  test('a drag that returns to its first cell leaves a one-step note', async () => {
    const app = await renderApp();
    const point = getCellPoint('melody', 2, 3);

    dragThrough(point, getCellPoint('melody', 5, 3), point);

    expect(getNotes(app)).toMatchObject([{ step: 2, lengthSteps: 1 }]);
  });

  test('a drag stays in its lane', async () => {
    const app = await renderApp();

    dragThrough(getCellPoint('melody', 0, 2), getCellPoint('bass', 0, 2));

    expect(getNotes(app).map(({ track, row }) => `${track} ${row}`)).toEqual([
      'melody 0',
      'melody 1',
      'melody 2',
    ]);
  });

  test('a diagonal drag previews each note that it writes', async () => {
    const app = await renderApp();

    emitTouches('down', getCellPoint('melody', 0, 0));
    for (const position of [1.1, 2, 3]) {
      await advanceTime(50);
      emitTouches('move', getCellPoint('melody', position, position));
    }
    await advanceTime(50);

    expect(app.services.audioEngine.voices.map((voice) => voice.pitches[0])).toEqual([
      60, 62, 64, 65,
    ]);
  });

  test('a drag is one undo step', async () => {
    const app = await renderApp();
    dragThrough(...[0, 2, 4].map((position) => getCellPoint('melody', position, position)));

    await pressControl('Undo');

    expect(getNotes(app)).toEqual([]);
  });
});

describe('chord holds', () => {
  async function holdChord(durationMs) {
    emitTouches('down', getCellPoint('chords', 0, 0));
    await advanceTime(durationMs);
  }

  test('a held chord advances every 500 ms', async () => {
    const app = await renderWithNotes([{ track: 'chords', lengthSteps: 4 }]);

    await holdChord(1100);
    emitTouches('up', getCellPoint('chords', 0, 0));

    expect(getNotes(app)).toMatchObject([{ row: 0, lengthSteps: 4, chordVariant: 2 }]);
  });

  test('a pause on an empty cell does not stop a drag from drawing its chord', async () => {
    const app = await renderApp();

    await holdChord(600);
    emitTouches('move', getCellPoint('chords', 7, 0));
    emitTouches('up', getCellPoint('chords', 7, 0));

    expect(getNotes(app)).toMatchObject([{ lengthSteps: 8, chordVariant: 0 }]);
  });

  test('a held chord shows its name', async () => {
    await renderWithNotes([{ track: 'chords' }]);

    await holdChord(600);

    expect(screen.getByText('Dm · ii')).toBeOnTheScreen();
  });

  test('a cancelled touch fires no hold', async () => {
    const app = await renderWithNotes([{ track: 'chords' }]);

    await holdChord(100);
    emitTouches('cancel', getCellPoint('chords', 0, 0));
    await advanceTime(1000);

    expect(getNotes(app)).toMatchObject([{ chordVariant: 0 }]);
    expect(app.services.audioEngine.voices).toHaveLength(1);
  });
});

describe('interrupted touches', () => {
  async function cancelDrag() {
    emitTouches('down', getCellPoint('melody', 0, 0));
    await advanceTime(20);
    emitTouches('move', getCellPoint('melody', 4, 0));
    emitTouches('cancel', getCellPoint('melody', 4, 0));
  }

  test('a cancelled touch leaves no note', async () => {
    await renderApp();

    await cancelDrag();

    expect(getNotePaths('melody')).toEqual([]);
  });

  test('a cancelled touch stops its preview', async () => {
    const app = await renderApp();

    await cancelDrag();

    const { voices, getCurrentTime } = app.services.audioEngine;
    expect(voices).toMatchObject([{ endTime: getCurrentTime() }]);
  });

  test('the tap after a cancelled touch works', async () => {
    const app = await renderApp();
    await cancelDrag();

    await tapCell('bass', 1, 1);

    expect(getNotes(app)).toMatchObject([{ track: 'bass', step: 1, row: 1 }]);
  });

  test('a second finger leaves no stray note', async () => {
    const app = await renderApp();
    const secondFinger = { ...getCellPoint('bass', 8, 1), id: 1 };

    emitTouches('down', getCellPoint('melody', 0, 0));
    emitTouches('down', secondFinger);
    emitTouches('up', secondFinger);
    emitTouches('move', getCellPoint('melody', 5, 0));
    emitTouches('up', getCellPoint('melody', 5, 0));

    expect(getNotes(app)).toEqual([]);
  });
});
