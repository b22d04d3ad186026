import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { getPitchColor } from '../../src/music/noteColors';
import {
  dragThrough,
  emitTouches,
  getCellPoint,
  getNotePaths,
  getNotes,
  tapCell,
  tapPoint,
} from '../support/grid';
import { createTestJam } from '../support/jams';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const LONG_NOTE = { track: 'melody', step: 2, row: 3, lengthSteps: 4, accent: false };

const renderWithNotes = (notes, preferences) =>
  renderApp({ jam: createTestJam({ notes }), preferences });

describe('taps', () => {
  test('acceptance check 2: Place and erase a note', async () => {
    await renderApp();

    await tapCell('melody', 4, 4);
    const fills = getNotePaths('melody').map((path) => path.props.fill.payload);
    await tapCell('melody', 4, 4);

    expect(fills).toEqual([processColor(getPitchColor(7))]);
    expect(getNotePaths('melody')).toEqual([]);
  });

  test('a tap places its note without waiting for a second tap', async () => {
    const app = await renderApp();

    tapPoint(getCellPoint('bass', 5, 2));

    expect(getNotes(app)).toEqual([
      { track: 'bass', step: 5, row: 2, lengthSteps: 1, accent: false },
    ]);
  });

  test('a touch previews the pitch of its row', async () => {
    const app = await renderApp();

    emitTouches('down', getCellPoint('melody', 0, 4));
    await advanceTime(20);

    expect(app.services.audioEngine.voices).toMatchObject([{ track: 'melody', pitches: [67] }]);
  });

  test('a touch gives a haptic tick', async () => {
    const app = await renderApp();

    await tapCell('melody', 0, 4);

    expect(app.services.haptics.ticks).toHaveLength(1);
  });

  test('a tap anywhere on a long note erases all of it', async () => {
    const app = await renderWithNotes([LONG_NOTE]);

    await tapCell('melody', 4, 3);

    expect(getNotes(app)).toEqual([]);
  });

  test('a finger that trembles across a cell border is still a tap', async () => {
    const app = await renderApp();
    const point = getCellPoint('melody', 3.4, 0);

    dragThrough(point, { ...point, x: point.x + 5 });

    expect(getNotes(app)).toMatchObject([{ step: 3, lengthSteps: 1 }]);
  });

  test('quick taps on different cells are separate taps', async () => {
    const app = await renderApp();

    tapPoint(getCellPoint('melody', 0, 0));
    tapPoint(getCellPoint('melody', 1, 0));

    expect(getNotes(app).map((note) => note.accent)).toEqual([false, false]);
  });
});

describe('double-taps', () => {
  async function doubleTapCell(...cell) {
    tapPoint(getCellPoint(...cell));
    await advanceTime(250);
    tapPoint(getCellPoint(...cell));
  }

  test('a double-tap accents a note and keeps its length', async () => {
    const app = await renderWithNotes([LONG_NOTE]);

    await doubleTapCell('melody', 4, 3);

    expect(getNotes(app)).toEqual([{ ...LONG_NOTE, accent: true }]);
  });

  test('a double-tap on an accented chord removes the accent and keeps the chord', async () => {
    const app = await renderWithNotes([{ track: 'chords', accent: true, chordVariant: 4 }]);

    await doubleTapCell('chords', 0, 0);

    expect(getNotes(app)).toMatchObject([{ accent: false, chordVariant: 4 }]);
  });

  test('a double-tap on an empty cell leaves an accented note', async () => {
    const app = await renderApp();

    await doubleTapCell('rhythm', 0, 1);

    expect(getNotes(app)).toMatchObject([{ track: 'rhythm', accent: true }]);
  });

  test('a double-tap is one undo step', async () => {
    const app = await renderWithNotes([LONG_NOTE]);
    await doubleTapCell('melody', 4, 3);

    await pressControl('Undo');

    expect(getNotes(app)).toEqual([LONG_NOTE]);
  });
});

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

describe('drum names', () => {
  test('touching a drum shows its full name while tooltips are on', async () => {
    await renderApp();

    tapPoint(getCellPoint('rhythm', 0, 1));

    expect(screen.getByText('Snare')).toBeOnTheScreen();
  });

  test('with tooltips off a drum shows only its short label', async () => {
    await renderWithNotes([], { tooltips: false });

    tapPoint(getCellPoint('rhythm', 0, 1));

    expect(screen.getByText('SD', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('Snare')).toBeNull();
  });
});
