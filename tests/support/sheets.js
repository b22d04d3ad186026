import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Drags the slider named `label` through `values` and releases it. */
export async function dragSlider(label, values) {
  const slider = screen.getByTestId(`${label} slider`, { includeHiddenElements: true });
  for (const value of values) {
    fireEvent(slider, 'valueChange', value);
  }
  fireEvent(slider, 'slidingComplete', values.at(-1));
  await advanceTime(0);
}

export function getRadio(name) {
  return screen.getByRole('radio', { name });
}

/** Undoes one step without closing the open sheet, which covers the Undo button. */
export function undoEdit(app) {
  act(() => app.stores.editorStore.getState().undo());
}

export function getUndoDepth(app) {
  return app.stores.editorStore.getState().undoStack.length;
}
