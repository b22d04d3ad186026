import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { generateJam } from '../../bench/generateJams';
import { encodeShareLink } from '../../src/formats/shareLink';
import { emitTouches } from './grid';
import { advanceTime, resizeWindow, WINDOW_SIZES } from './renderApp';

export const WALK_DEVICE = { id: 'synth', name: 'Synth', transport: 'usb' };

/** Fires an event on `control`, if there is one, and lets its promises settle. */
async function fireControlEvent(control, ...event) {
  if (control) {
    await act(async () => fireEvent(control, ...event));
  }
}

function performAccessibilityAction({ pickItem }) {
  const control = pickItem(getControls().filter(({ props }) => props.accessibilityActions?.length));
  const actionName = control && pickItem(control.props.accessibilityActions).name;
  return fireControlEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Returns the enabled controls that a user can reach now. */
function getControls() {
  return screen.queryAllByLabelText(/./).filter(({ props }) => !props.accessibilityState?.disabled);
}

/** Returns a random point on the cells, or null if they are covered. */
function pickCellPoint({ getRandom }) {
  const surface = screen.queryByTestId('paint-surface');
  const { width, height } = StyleSheet.flatten(surface?.props.style ?? {});
  return surface && { x: getRandom() * width, y: getRandom() * height };
}

async function touchCells(walk, { moveCount, holdMs = 0, endType = 'up', hasSecondFinger }) {
  let point = pickCellPoint(walk);
  if (!point) {
    return;
  }
  const secondFingers = hasSecondFinger ? [{ ...pickCellPoint(walk), id: 1 }] : [];
  [point, ...secondFingers].forEach((touch) => emitTouches('down', touch));
  for (let index = 0; index < moveCount; index += 1) {
    point = pickCellPoint(walk);
    emitTouches('move', point);
  }
  await advanceTime(holdMs);
  emitTouches(endType, point, ...secondFingers);
}

/** The actions of the random walk, as [name, weight, perform(walk)]. */
export const WALK_ACTIONS = [
  ['tap', 8, (walk) => touchCells(walk, { moveCount: 0 })],
  ['drag', 5, (walk) => touchCells(walk, { moveCount: 3 })],
  ['hold', 1, (walk) => touchCells(walk, { moveCount: 0, holdMs: 600 })],
  ['cancel a drag', 1, (walk) => touchCells(walk, { moveCount: 2, endType: 'cancel' })],
  ['two fingers', 2, (walk) => touchCells(walk, { moveCount: 2, hasSecondFinger: true })],
  [
    'press a control',
    24,
    ({ pickItem }) =>
      fireControlEvent(pickItem(getControls().filter(({ props }) => props.onClick)), 'press'),
  ],
  [
    'go back',
    4,
    () => fireControlEvent(screen.queryAllByRole('button', { name: /^(Back|Close)$/ })[0], 'press'),
  ],
  ['accessibility action', 6, performAccessibilityAction],
  ['play', 4, ({ app }) => act(app.stores.playbackStore.getState().play)],
  ['rotate', 2, ({ pickItem }) => resizeWindow(pickItem(Object.values(WINDOW_SIZES)))],
  [
    'background and return',
    1,
    async ({ app }) => {
      await app.setAppState('background');
      await app.setAppState('active');
    },
  ],
  ['interrupt the audio', 1, ({ app }) => act(async () => app.services.audioEngine.interrupt())],
  [
    'break or repair storage',
    2,
    ({ app, pickItem }) => app.services.fileStore.setWriteLimit(pickItem([0, 40, Infinity])),
  ],
  [
    'unplug and replug',
    1,
    async ({ app }) => {
      await act(async () => app.services.midiPort.unplugDevice(WALK_DEVICE.id));
      await advanceTime(300);
      await act(async () => app.services.midiPort.plugDevice(WALK_DEVICE));
    },
  ],
  [
    'open a link',
    1,
    ({ app, getRandom, pickItem }) => {
      const link = encodeShareLink(generateJam('small', Math.ceil(getRandom() * 1000)));
      return act(async () =>
        app.services.linking.openUrl(pickItem([link, link, link.slice(0, -9)]))
      );
    },
  ],
  ['restart', 1, (walk) => walk.restartApp()],
];
