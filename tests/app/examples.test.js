import { act, screen } from '@testing-library/react-native';
import { getJamContent } from '../../src/formats/jamFormat';
import { EXAMPLES } from '../../src/music/examples';
import { pressControl, renderApp } from '../support/renderApp';

const SONG = EXAMPLES.find(({ kind }) => kind === 'song');
const LESSON = EXAMPLES.find(({ kind }) => kind === 'lesson');

async function launchInExamples() {
  const app = await renderApp();
  await app.navigateTo('Library');
  await pressControl('Examples');
  return app;
}

async function getJamNames({ stores: { libraryStore } }) {
  await act(() => libraryStore.getState().loadSummaries());
  return libraryStore.getState().summaries.map(({ name }) => name);
}

test('every song and lesson has a card with its description', async () => {
  await launchInExamples();

  for (const { name, description } of EXAMPLES) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(description, { exact: false });
  }
});

test('a song loads as a new jam', async () => {
  const app = await launchInExamples();

  await pressControl(SONG.name);
  await pressControl('Load');

  expect(app.getRouteName()).toBe('Grid');
  expect(getJamContent(app.getJam())).toEqual(getJamContent(SONG.createJam()));
  expect(await getJamNames(app)).toEqual([SONG.name, 'Jam 1']);
});

test("a lesson's preview says what to try", async () => {
  await launchInExamples();

  await pressControl(LESSON.name);

  expect(screen.getByText('Load it, then try this')).toBeOnTheScreen();
  expect(screen.getByText(LESSON.description)).toBeOnTheScreen();
});

test("a previewed example is not among the user's jams", async () => {
  const app = await launchInExamples();

  await pressControl(SONG.name);
  await pressControl('Cancel');

  expect(app.getRouteName()).toBe('Examples');
  expect(await getJamNames(app)).toEqual(['Jam 1']);
});
