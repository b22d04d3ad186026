import { NavigationContainer } from '@react-navigation/native';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, Dimensions } from 'react-native';
import App from '../../App';
import { createFakeServices } from '../../dev/createFakeServices';
import StoreProviders from '../../src/contexts/StoreProviders';

export const WINDOW_SIZES = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

/** The height that the bars and system insets take from the Grid's board, near enough. */
const BARS_HEIGHT = 120;

beforeEach(() => {
  jest.useFakeTimers();
});

// Reanimated unregisters an unmounted frame callback on a timer, which must run before the next test.
afterEach(async () => {
  cleanup();
  await advanceTime(50);
});

/** Runs timers, promises and renders for `durationMs` of fake time. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Jest has no layout engine, so this reports the size of the Grid's board. */
export function layOutBoard() {
  const { width, height } = Dimensions.get('window');
  const board = screen.queryByTestId('grid-board', { includeHiddenElements: true });
  if (board) {
    act(() =>
      board.props.onLayout({ nativeEvent: { layout: { width, height: height - BARS_HEIGHT } } })
    );
  }
}

function setWindowSize(size) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

export function resizeWindow(size) {
  setWindowSize(size);
  layOutBoard();
}

/** Presses the control with the accessible `name`, then lets its effects and transitions finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(600);
  layOutBoard();
}

export async function holdControl(name, role = 'button') {
  fireEvent(screen.getByRole(role, { name }), 'longPress');
  await advanceTime(600);
}

/**
 * Launches the whole app on fake services and fake timers.
 * Options: `services` replaces some fakes (pass an earlier launch's fileStore to restart), `size`
 * is one of WINDOW_SIZES, `jam` is imported and opened, and `preferences` are set after launch.
 */
export async function renderApp({
  services: overrides,
  size = WINDOW_SIZES.phone,
  jam,
  preferences,
} = {}) {
  const appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  setWindowSize(size);
  const services = createFakeServices(overrides);
  const handleCommit = jest.fn();
  const { unmount } = render(
    <Profiler id="app" onRender={handleCommit}>
      <App services={services} />
    </Profiler>
  );
  await advanceTime(0);
  await advanceTime(100);
  const getStores = () => screen.UNSAFE_getByType(StoreProviders).props.stores;
  const stores = getStores();
  const navigationRef = screen.UNSAFE_getByType(NavigationContainer).props.ref;
  if (preferences) {
    act(() => stores.preferencesStore.getState().setPreferences(preferences));
  }
  if (jam) {
    await act(async () => {
      await stores.libraryStore.getState().importJam(jam);
    });
  }
  layOutBoard();

  return {
    services,
    stores,
    unmount,
    getJam: () => getStores().editorStore.getState().jam,
    getCommitCount: () => handleCommit.mock.calls.length,
    getRouteName: () => navigationRef.getCurrentRoute().name,
    async navigateTo(routeName, params) {
      act(() => navigationRef.navigate(routeName, params));
      await advanceTime(600);
    },
    async setAppState(appState) {
      act(() => appStateListeners.forEach((listener) => listener(appState)));
      await advanceTime(0);
    },
  };
}
