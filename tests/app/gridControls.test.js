import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakeHostTransport } from '../../dev/hostTransport.fake';
import { getNotes, INCLUDE_HIDDEN, tapCell } from '../support/grid';
import { createTestJam } from '../support/jams';
import { advanceTime, holdControl, pressControl, renderApp } from '../support/renderApp';

describe('mute and solo', () => {
  test('a muted lane says so', async () => {
    await renderApp();

    await pressControl('Mute Bass');

    expect(screen.getByText('Muted', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('the other three lanes say why a solo silences them', async () => {
    await renderApp();

    await pressControl('Solo Bass');

    expect(screen.getAllByText('Silent: another lane is solo', INCLUDE_HIDDEN)).toHaveLength(3);
  });

  test('mute is not an undo step', async () => {
    await renderApp();

    await pressControl('Mute Bass');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

describe('loop button', () => {
  test('a tap from section selects song', async () => {
    const app = await renderApp();

    await pressControl(/^Loop/);

    expect(app.getJam().loopMode).toBe('song');
  });

  test('a tap from bank returns to section', async () => {
    const app = await renderApp();
    await holdControl(/^Loop/);

    await pressControl('Loop, bank');

    expect(app.getJam().loopMode).toBe('section');
  });
});

describe('effects column', () => {
  function slideEffect(fromY, ...laterYs) {
    const events = [fromY, ...laterYs].map((y) => ({ state: State.ACTIVE, y }));
    act(() => fireGestureHandler(getByGestureTestId('bass-effect-slide'), events));
  }

  const tapEffect = () =>
    act(async () => fireGestureHandler(getByGestureTestId('bass-effect-tap')));

  test('taps cycle through the three effects', async () => {
    await renderApp();

    const names = [];
    for (let tapCount = 0; tapCount < 3; tapCount += 1) {
      await tapEffect();
      names.push(screen.getByLabelText('Bass effects').props['aria-valuetext']);
    }

    expect(names).toEqual([
      'Compression and distortion, 0%',
      'Filter sweep, 0%',
      'Reverb and delay, 0%',
    ]);
  });

  test('a slide changes only the selected effect', async () => {
    const app = await renderApp();
    await tapEffect();

    slideEffect(150, -150);

    expect(app.getJam().tracks.bass.effects).toEqual({ reverbDelay: 0, compDist: 1, filter: 0 });
  });

  test('a slide is relative, so a touch near the top does not make the amount jump', async () => {
    const app = await renderApp();

    slideEffect(20, 15);

    expect(app.getJam().tracks.bass.effects.reverbDelay).toBe(0.03);
  });

  test('a slide is one undo step', async () => {
    const app = await renderApp();
    slideEffect(150, 120, 90, 60);

    await pressControl('Undo');

    expect(app.getJam().tracks.bass.effects.reverbDelay).toBe(0);
  });
});

describe('menus and history', () => {
  const jam = createTestJam({ notes: [{ track: 'melody' }, { track: 'bass' }] });

  test('Clear lane erases only the chosen lane', async () => {
    const app = await renderApp({ jam });

    await pressControl('More');
    await pressControl('Clear lane');
    await pressControl('Bass');

    expect(getNotes(app)).toMatchObject([{ track: 'melody' }]);
  });

  test('Clear section erases every lane', async () => {
    const app = await renderApp({ jam });

    await pressControl('More');
    await pressControl('Clear section');

    expect(getNotes(app)).toEqual([]);
  });

  test('New jam opens a blank jam', async () => {
    const app = await renderApp({ jam });

    await pressControl('More');
    await pressControl('New jam');

    expect(app.getJam().sections).toEqual([]);
  });

  test('Redo appears after an undo and restores the edit', async () => {
    const app = await renderApp();
    await tapCell('melody', 0, 0);
    await pressControl('Undo');

    await pressControl('Redo');

    expect(getNotes(app)).toHaveLength(1);
  });
});

describe('Plugin view', () => {
  const renderPlugin = () => renderApp({ services: { hostTransport: createFakeHostTransport() } });

  test('it has no library', async () => {
    await renderPlugin();

    expect(screen.queryByRole('button', { name: /^Jams/ })).toBeNull();
  });

  test('it has no export', async () => {
    await renderPlugin();

    await pressControl('Share');

    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  });

  test('it shows the tempo and play state of the host', async () => {
    const { services } = await renderPlugin();

    act(() => services.hostTransport.setBpm(87));
    act(() => services.hostTransport.play());
    await advanceTime(300);

    expect(screen.getByRole('button', { name: 'Tempo, 87 BPM' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('its play button explains that the host starts playback', async () => {
    const { stores } = await renderPlugin();

    await pressControl('Play');

    expect(screen.getByText('Start and stop in the host app')).toBeOnTheScreen();
    expect(stores.playbackStore.getState().isPlaying).toBe(false);
  });
});
