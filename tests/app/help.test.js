import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { updateJam } from '../../src/music/jam';
import { dragThrough, getCellPoint, INCLUDE_HIDDEN, tapCell } from '../support/grid';
import { advanceTime, pressControl, renderApp, WINDOW_SIZES } from '../support/renderApp';

describe('help labels', () => {
  const getLabels = () => screen.queryAllByTestId('help-label', INCLUDE_HIDDEN);
  const getLabelTexts = () => getLabels().map((label) => label.props.children);
  const getOpacities = () => [
    ...new Set(getLabels().map((label) => getAnimatedStyle(label).opacity)),
  ];

  async function renderWithHelp() {
    const app = await renderApp({ size: WINDOW_SIZES.tablet });
    await pressControl('Help');
    return app;
  }

  test('acceptance check 11: Help labels on tablet', async () => {
    await renderWithHelp();
    const stoppedOpacities = getOpacities();

    await pressControl('Play');

    expect(stoppedOpacities).toEqual([1]);
    expect(getOpacities()).toEqual([0]);
  });

  test('labels return on stop', async () => {
    await renderWithHelp();
    await pressControl('Play');

    await pressControl('Stop');

    expect(getOpacities()).toEqual([1]);
  });

  test('controls, lanes and rows are all named', async () => {
    await renderWithHelp();

    expect(getLabelTexts()).toEqual(
      expect.arrayContaining(['Tempo', 'Undo', 'Melody', 'Solo', 'Echo', 'C6', 'vi Am', 'Kick'])
    );
  });

  test('row names follow the key', async () => {
    const { stores } = await renderWithHelp();

    act(() => stores.editorStore.getState().applyEdit((jam) => updateJam(jam, { keyRoot: 5 })));

    expect(getLabelTexts()).toEqual(expect.arrayContaining(['B♭4', 'IV B♭']));
  });

  test.each(['phone', 'phoneLandscape'])('a %s has no help button', async (sizeName) => {
    await renderApp({ size: WINDOW_SIZES[sizeName] });

    expect(screen.queryByRole('button', { name: 'Help' })).toBeNull();
  });
});

describe('first-run hints', () => {
  test('the first hint waits for a tap', async () => {
    await renderApp();

    await advanceTime(30000);

    expect(screen.getByText('Tap to paint a note')).toBeOnTheScreen();
  });

  test('a completed hint gives way to the next', async () => {
    await renderApp();

    await tapCell('melody', 0, 0);

    expect(screen.queryByText('Tap to paint a note')).toBeNull();
    expect(screen.getByText('Press play to start the loop')).toBeOnTheScreen();
  });

  test('a gesture that was made before its hint is not taught', async () => {
    await renderApp({ preferences: { completedHints: ['play'] } });

    dragThrough(getCellPoint('bass', 0, 0), getCellPoint('bass', 3, 0));
    await tapCell('melody', 0, 0);

    expect(screen.getByText('Double-tap a note to accent it')).toBeOnTheScreen();
  });

  test('a completed hint does not return after a restart', async () => {
    const app = await renderApp();
    await tapCell('melody', 0, 0);
    await app.setAppState('background');
    app.unmount();

    await renderApp({ services: { fileStore: app.services.fileStore } });

    expect(screen.queryByText('Tap to paint a note')).toBeNull();
  });
});
