import { fireEvent, screen } from '@testing-library/react-native';
import { createRange } from '../../src/utils/math';
import { getCardNames, renderLibrary, storeJams } from '../support/librarySteps';
import { advanceTime, pressControl } from '../support/renderApp';

const createNumberedJams = (count) =>
  createRange(count).map((index) => ({ name: `Song ${index}` }));

const renderSongs = async (count) =>
  renderLibrary((await storeJams(createNumberedJams(count))).fileStore);

test('eight jams have no search field', async () => {
  await renderSongs(8);

  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('search finds a jam whose card was not mounted', async () => {
  await renderSongs(100);

  fireEvent.changeText(screen.getByLabelText('Search'), 'song 37');
  await advanceTime(600);

  expect(getCardNames()).toEqual(['Song 37']);
});

test('a search without results offers all jams again', async () => {
  await renderSongs(9);
  fireEvent.changeText(screen.getByLabelText('Search'), 'waltz');
  expect(screen.getByText('No jams with that name')).toBeOnTheScreen();

  await pressControl('Show all jams');

  expect(getCardNames()).toContain('Song 8');
});

test('opening 1,000 jams reads only the files of the first cards', async () => {
  const { fileStore } = await storeJams(createNumberedJams(1000));
  const readFile = jest.spyOn(fileStore, 'readFile');

  await renderLibrary(fileStore);

  const paths = readFile.mock.calls.map(([path]) => path.split('.')[0]);
  expect(screen.getByText('1000 jams, all saved on this device')).toBeOnTheScreen();
  expect(new Set(paths.filter((path) => path.startsWith('jams/'))).size).toBe(8);
});
