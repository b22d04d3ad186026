import { act, screen } from '@testing-library/react-native';
import * as cellPaths from '../../src/components/grid/drawing/createCellPaths';
import { updateJam } from '../../src/music/jam';
import { getNotes, tapCell } from '../support/grid';
import { pressControl, renderApp } from '../support/renderApp';

/** Makes the Grid throw until the returned promise resolves, and checks that React reports it. */
async function crashGrid({ stores }) {
  const reportedErrors = [];
  const drawing = jest.spyOn(cellPaths, 'createCellPaths').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await console.error.withImplementation(
    (...parts) => reportedErrors.push(parts.join(' ')),
    async () =>
      act(() => stores.editorStore.getState().applyEdit((jam) => updateJam(jam, { keyRoot: 2 })))
  );
  drawing.mockRestore();
  expect(reportedErrors).toEqual([expect.stringContaining('Injected render error')]);
}

test('a render error shows the recovery screen', async () => {
  await crashGrid(await renderApp());

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Try again reopens the jam with its last edit', async () => {
  const app = await renderApp();
  await tapCell('bass', 3, 3);
  await crashGrid(app);

  await pressControl('Try again');

  expect(getNotes(app)).toMatchObject([{ track: 'bass', step: 3 }]);
  expect(screen.getByRole('button', { name: 'Key, D major' })).toBeOnTheScreen();
});

test('the recovery screen can leave the jam that was open', async () => {
  await crashGrid(await renderApp());

  await pressControl('Start with a new jam');

  expect(screen.getByRole('button', { name: 'Jams, Jam 2 is open' })).toBeOnTheScreen();
});
