import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getSection } from '../../src/music/sections';
import { advanceTime } from './renderApp';

/** gesture-handler's TouchEventType. */
const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

export const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Emits the native touch event of the Grid's cells. `touches` are { x, y } with an optional id. */
export function emitTouches(type, ...touches) {
  const changedTouches = touches.map((touch) => ({ id: 0, ...touch }));
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag: getByGestureTestId('paint').handlerTag,
      eventType: EVENT_TYPES[type],
      changedTouches,
      allTouches: changedTouches,
      numberOfTouches: changedTouches.length,
    });
  });
}

/** Returns the center of a cell, for a lane that shows `stepCount` steps of `rowCount` rows. */
export function getCellPoint(track, step, row, { stepCount = 16, rowCount } = {}) {
  const lane = screen.getByTestId(`${track}-cells`, INCLUDE_HIDDEN);
  const { top, width, height } = StyleSheet.flatten(lane.props.style);
  const visibleRowCount = rowCount ?? (track === 'chords' ? 7 : 8);
  return {
    x: ((step + 0.5) / stepCount) * width,
    y: top + height - ((row + 0.5) / visibleRowCount) * height,
  };
}

export function tapPoint(point) {
  emitTouches('down', point);
  emitTouches('up', point);
}

/** Taps a cell, then waits out the double-tap timeout. */
export async function tapCell(...cell) {
  tapPoint(getCellPoint(...cell));
  await advanceTime(400);
}

export function dragThrough(firstPoint, ...laterPoints) {
  emitTouches('down', firstPoint);
  laterPoints.forEach((point) => emitTouches('move', point));
  emitTouches('up', laterPoints.at(-1));
}

/** Performs a screen-reader action on the control with the accessible `name`. */
export function performAction(name, actionName) {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

export function getNotes(app, sectionId = 0) {
  return getSection(app.getJam(), sectionId).notes;
}

/** Returns the SVG paths of a lane's notes: one per color and page. */
export function getNotePaths(track) {
  return screen.queryAllByTestId(`${track}-notes`, INCLUDE_HIDDEN);
}
