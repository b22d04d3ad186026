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
