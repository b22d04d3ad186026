import { act, screen } from '@testing-library/react-native';
import appConfig from '../../app.json';
import { getSection } from '../../src/music/sections';
import { createTestJam } from '../support/jams';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { dragSlider, getRadio } from '../support/sheets';

const getPreferences = (app) => app.stores.preferencesStore.getState();

async function openSettings(options) {
  const app = await renderApp(options);
  await app.navigateTo('Settings');
  return app;
}

describe('this jam', () => {
  test('the group names the open jam', async () => {
    await openSettings({ jam: createTestJam({ name: 'Night Bus' }) });

    expect(screen.getByText('Night Bus')).toBeOnTheScreen();
  });

  test('the wheel lists the keys in circle-of-fifths order', async () => {
    await openSettings();

    const names = screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);

    expect(names.slice(0, 12).join(', ')).toBe(
      'C, G, D, A, E, B, F sharp, D flat, A flat, E flat, B flat, F'
    );
  });

  test('the interval mode changes the jam and the preview of its rows', async () => {
    const app = await openSettings();

    await pressControl('Thirds', 'radio');

    expect(app.getJam().intervalMode).toBe('thirds');
    expect(screen.getByLabelText('Rows from the bottom: C, E, G, B, D, F, A, C')).toBeOnTheScreen();
  });

  test('the grid length applies to empty sections and leaves filled ones', async () => {
    const app = await openSettings({ jam: createTestJam({ notes: [{}] }) });

    await pressControl('32', 'radio');

    expect([0, 1].map((id) => getSection(app.getJam(), id).lengthSteps)).toEqual([16, 32]);
  });

  test('a new jam takes the default grid length', async () => {
    const app = await openSettings();
    const firstJamId = app.getJam().id;
    await pressControl('64', 'radio');

    await act(async () => {
      await app.stores.libraryStore.getState().createNewJam();
    });

    expect(app.getJam().id).not.toBe(firstJamId);
    expect(app.getJam().gridLength).toBe(64);
  });

  test('with no jam open, the key card says so', async () => {
    const app = await openSettings();

    act(() => app.stores.editorStore.getState().openJam(null));

    expect(screen.getByText('No jam is open')).toBeOnTheScreen();
  });
});

describe('every jam', () => {
  test.each([
    ['Feel the notes', 'haptics', false],
    ['Colour-contrast boost', 'contrastBoost', true],
    ['Tooltips', 'tooltips', false],
    ['Scroll while playing', 'scrollWhilePlaying', false],
  ])('the switch "%s" sets %s to %s', async (name, preferenceName, expectedValue) => {
    const app = await openSettings();

    await pressControl(name, 'switch');

    expect(getPreferences(app)[preferenceName]).toBe(expectedValue);
    expect(screen.getByRole('switch', { name, checked: expectedValue })).toBeOnTheScreen();
  });

  test('haptics can follow one lane', async () => {
    const app = await openSettings();

    await pressControl('Bass', 'radio');

    expect(getPreferences(app).hapticSource).toBe('bass');
    expect(screen.getByText('A tap on every bass note')).toBeOnTheScreen();
  });

  test('choosing a haptic strength plays it once', async () => {
    const app = await openSettings();

    await pressControl('Strong', 'radio');

    expect(getPreferences(app).hapticStrength).toBe('heavy');
    expect(app.services.haptics.impacts).toMatchObject([{ strength: 'heavy' }]);
  });

  test('source and strength are hidden while haptics are off', async () => {
    await openSettings({ preferences: { haptics: false } });

    expect(screen.queryByRole('radio', { name: /Accents|Strong/ })).toBeNull();
  });

  test('the slider and the stepper set the wireless delay', async () => {
    const app = await openSettings();

    await dragSlider('Wireless delay', [100, 190]);
    await pressControl('Increase wireless delay');

    expect(getPreferences(app).outputDelayMs).toBe(200);
    expect(screen.getByText('200 ms')).toBeOnTheScreen();
  });

  test('the delay check plays the jam and shows the beat', async () => {
    const app = await openSettings();

    await pressControl('Play the jam');

    expect(app.stores.playbackStore.getState().isPlaying).toBe(true);
    expect(screen.getByTestId('beat-marker', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('settings survive a restart', async () => {
    const { services, unmount } = await openSettings();
    await pressControl('Colour-contrast boost', 'switch');
    await pressControl('Beat', 'radio');
    await advanceTime(1000);
    unmount();

    await openSettings({ services: { fileStore: services.fileStore } });

    expect(screen.getByRole('switch', { name: 'Colour-contrast boost' })).toBeChecked();
    expect(getRadio('Beat')).toBeChecked();
  });
});

describe('help', () => {
  test('the gesture guide opens from Settings', async () => {
    await openSettings();

    await pressControl('Gesture guide');

    expect(screen.getByText('Add an accent')).toBeOnTheScreen();
    expect(screen.getByText('Loop a bank')).toBeOnTheScreen();
  });

  test('About shows the version of app.json and the privacy statement', async () => {
    await openSettings();

    await pressControl('About Tonetile');

    expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
    expect(screen.getByText('We collect nothing')).toBeOnTheScreen();
  });

  test('a credit opens its notice and its license text', async () => {
    await openSettings();
    await pressControl('About Tonetile');

    await pressControl('Montserrat licence');

    expect(screen.getByText(/The Montserrat.Git Project Authors/)).toBeOnTheScreen();
    expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
  });
});
