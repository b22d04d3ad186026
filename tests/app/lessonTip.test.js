import { screen } from '@testing-library/react-native';
import { EXAMPLES } from '../../src/music/examples';
import { pressControl, renderApp } from '../support/renderApp';

const findExample = (kind) => EXAMPLES.find((example) => example.kind === kind);

async function loadExample({ name }) {
  const app = await renderApp();
  await app.navigateTo('Library');
  await pressControl('Examples');
  await pressControl(name);
  await pressControl('Load');
}

test('a loaded lesson repeats its tip on the Grid', async () => {
  const lesson = findExample('lesson');

  await loadExample(lesson);

  expect(screen.getByText('Try this')).toBeOnTheScreen();
  expect(screen.getByText(lesson.description)).toBeOnTheScreen();
});

test('a loaded song shows no tip', async () => {
  await loadExample(findExample('song'));

  expect(screen.queryByText('Try this')).toBeNull();
});
