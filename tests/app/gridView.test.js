import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { emitTouches, getCellPoint, getNotes, INCLUDE_HIDDEN, tapCell } from '../support/grid';
import { createTestJam } from '../support/jams';
import {
  advanceTime,
  pressControl,
  renderApp,
  resizeWindow,
  WINDOW_SIZES,
} from '../support/renderApp';

const renderWithLength = (gridLength, size) =>
  renderApp({ jam: createTestJam({ gridLength }), size });

const getEditableTracks = () =>
  screen.getAllByTestId(/-cells$/, INCLUDE_HIDDEN).map((lane) => lane.props.testID.split('-')[0]);

async function moveTwoFingers(fromPoints, toPoints) {
  const withIds = (points) => points.map((point, id) => ({ ...point, id }));
  withIds(fromPoints).forEach((touch) => emitTouches('down', touch));
  emitTouches('move', ...withIds(toPoints));
  emitTouches('up', ...withIds(toPoints));
  await advanceTime(400);
}

describe('lanes', () => {
  test('an upright phone shows all four lanes', async () => {
    await renderApp();

    expect(getEditableTracks()).toEqual(['melody', 'chords', 'bass', 'rhythm']);
  });

  test.each(['smallPhone', 'phoneLandscape'])(
    'a %s opens with melody enlarged',
    async (sizeName) => {
      await renderApp({ size: WINDOW_SIZES[sizeName] });

      expect(getEditableTracks()).toEqual(['melody']);
    }
  );

  test('an enlarged melody lane reaches its top row', async () => {
    const app = await renderApp();
    await pressControl('Melody lane');

    await tapCell('melody', 0, 14, { rowCount: 15 });

    expect(getNotes(app)).toMatchObject([{ row: 14 }]);
  });

  test('the melody lane opens on the rows that hold its notes', async () => {
    const app = await renderApp({ jam: createTestJam({ notes: [{ row: 12 }] }) });

    await tapCell('melody', 0, 7);

    expect(getNotes(app)).toEqual([]);
  });

  test('a tap on a preview enlarges that lane', async () => {
    await renderApp();
    await pressControl('Melody lane');

    await pressControl('Bass lane');

    expect(getEditableTracks()).toEqual(['bass']);
  });

  test('a second tap on the icon restores all four lanes', async () => {
    await renderApp();
    await pressControl('Bass lane');

    await pressControl('Bass lane');

    expect(getEditableTracks()).toHaveLength(4);
  });

  test('a rotation during a drag leaves no note', async () => {
    const app = await renderApp();
    emitTouches('down', getCellPoint('melody', 0, 0));
    emitTouches('move', getCellPoint('melody', 4, 0));

    resizeWindow(WINDOW_SIZES.phoneLandscape);
    emitTouches('up', { x: 90, y: 10 });

    expect(getNotes(app)).toEqual([]);
  });
});

describe('pan and zoom', () => {
  test('an 8-step section fills the width', async () => {
    const app = await renderWithLength(8);

    await tapCell('bass', 7, 0, { stepCount: 8 });

    expect(getNotes(app)).toMatchObject([{ step: 7 }]);
  });

  test('two fingers pan the steps', async () => {
    const app = await renderWithLength(64);
    const getFingers = (step) => [getCellPoint('bass', step, 1), getCellPoint('bass', step, 6)];

    await moveTwoFingers(getFingers(14), getFingers(4));
    await tapCell('bass', 0, 0);

    expect(getNotes(app)).toMatchObject([{ step: 10 }]);
  });

  test('two fingers pan the rows of the melody lane', async () => {
    const app = await renderApp();
    const getFingers = (row) => [getCellPoint('melody', 2, row), getCellPoint('melody', 8, row)];

    await moveTwoFingers(getFingers(6), getFingers(1));
    await tapCell('melody', 0, 0);

    expect(getNotes(app)).toMatchObject([{ row: 5 }]);
  });

  test('a pinch zooms to 8 steps', async () => {
    await renderApp();
    const getFingers = (...steps) => steps.map((step) => getCellPoint('bass', step, 3));

    await moveTwoFingers(getFingers(6, 9), getFingers(2, 13));

    expect(screen.getByLabelText('Ruler')).toHaveAccessibilityValue({
      text: 'Showing 8 of 16 steps',
    });
  });

  test('dragging the ruler past its end shows the last steps', async () => {
    const app = await renderWithLength(64);

    act(() =>
      fireGestureHandler(getByGestureTestId('ruler-pan'), [
        { state: State.BEGAN, x: 10 },
        { state: State.ACTIVE, x: 20 },
        { state: State.ACTIVE, x: 900 },
      ])
    );
    await advanceTime(400);
    await tapCell('bass', 15, 0);

    expect(getNotes(app)).toMatchObject([{ step: 63 }]);
  });

  test('a double-tap on the ruler zooms', async () => {
    await renderApp();

    act(() => fireGestureHandler(getByGestureTestId('ruler-zoom')));

    expect(screen.getByLabelText('Ruler')).toHaveAccessibilityValue({
      text: 'Showing 8 of 16 steps',
    });
  });
});
