import { fireEvent, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import SectionThumbnail from '../../src/components/SectionThumbnail';
import { getJamContent } from '../../src/formats/jamFormat';
import { decodeShareLink } from '../../src/formats/shareLink';
import {
  chooseJamAction,
  getCardNames,
  pressCard,
  renderLibrary,
  storeJams,
} from '../support/librarySteps';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const LESSON = { name: 'Lesson', bpm: 80, keyRoot: 10, notes: [{ step: 4 }] };
const NIGHT_BUS = { name: 'Night Bus', notes: [{ track: 'bass', step: 2 }] };

async function renderTwoJams() {
  const { fileStore, jamIds } = await storeJams([LESSON, NIGHT_BUS]);
  return { ...(await renderLibrary(fileStore)), lessonId: jamIds[0] };
}

test('acceptance check 1: Blank first jam', async () => {
  const app = await renderApp();
  expect(app.getRouteName()).toBe('Grid');
  expect(app.getJam().sections).toEqual([]);

  await pressControl(/^Jams/);

  expect(getCardNames()).toEqual(['Jam 1']);
  expect(screen.getByText('1 jam, saved on this device')).toBeOnTheScreen();
});

test('acceptance check 12: Template seeds new jams', async () => {
  const app = await renderTwoJams();
  await chooseJamAction('Lesson', 'Set as template');
  const template = await app.stores.libraryStore.getState().loadJam(app.lessonId);

  await pressControl('New');

  expect(app.getRouteName()).toBe('Grid');
  expect(app.getJam().id).not.toBe(template.id);
  expect(getJamContent(app.getJam())).toEqual({ ...getJamContent(template), name: 'Jam 1' });
});

test('cards are listed by last edit, with tempo, key, date and which one is open', async () => {
  await renderTwoJams();

  const labels = screen
    .getAllByRole('button', { name: /^[^,]+, .*BPM, \S+ major/ })
    .map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual([
    'Night Bus, open now, 110 BPM, C major, Just now',
    'Lesson, 80 BPM, B♭ major, Just now',
  ]);
});

test("a card draws its jam's notes", async () => {
  await renderTwoJams();

  const card = screen.getByRole('button', { name: /^Lesson, / });

  const thumbnail = within(card).UNSAFE_getByType(SectionThumbnail.type);
  expect(within(thumbnail).UNSAFE_getAllByType(Path)).toHaveLength(1);
});

test('pressing a card opens its jam on the Grid', async () => {
  const app = await renderTwoJams();

  await pressCard('Lesson');

  expect([app.getRouteName(), app.getJam().name]).toEqual(['Grid', 'Lesson']);
});

test('pressing New twice quickly creates one jam', async () => {
  const app = await renderTwoJams();
  const newButton = screen.getByRole('button', { name: 'New' });

  fireEvent.press(newButton);
  fireEvent.press(newButton);
  await advanceTime(0);
  fireEvent.press(newButton);
  await advanceTime(600);

  expect(app.stores.libraryStore.getState().summaries).toHaveLength(3);
});

test('Examples opens the Examples screen', async () => {
  const app = await renderTwoJams();

  await pressControl('Examples');

  expect(app.getRouteName()).toBe('Examples');
});

test('Cancel closes the actions and changes nothing', async () => {
  await renderTwoJams();

  await chooseJamAction('Lesson', 'Cancel');

  expect(getCardNames()).toEqual(['Night Bus', 'Lesson']);
});

test('Duplicate puts a copy at the top', async () => {
  await renderTwoJams();

  await chooseJamAction('Lesson', 'Duplicate');

  expect(getCardNames()).toEqual(['Lesson copy', 'Night Bus', 'Lesson']);
});

test('Share sends a link to a jam that is not open', async () => {
  const { services } = await renderTwoJams();

  await chooseJamAction('Lesson', 'Share');
  await pressControl('Send link');

  const [{ text }] = services.shareSheet.sharedItems;
  expect(decodeShareLink(text)).toMatchObject({ name: 'Lesson', bpm: 80 });
});

describe('renaming', () => {
  async function typeNewName(text) {
    await renderTwoJams();
    await chooseJamAction('Lesson', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), text);
  }

  test('40 emoji are accepted', async () => {
    await typeNewName('🎹'.repeat(40));

    await pressControl('Save');

    expect(getCardNames()).toEqual(['Night Bus', '🎹'.repeat(40)]);
  });

  test("the keyboard's Done key saves", async () => {
    await typeNewName('夜のバス');

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await advanceTime(0);

    expect(getCardNames()).toEqual(['Night Bus', '夜のバス']);
  });

  test.each([
    ['   ', 'Give your jam a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
  ])('"%s" is refused with "%s"', async (text, expectedError) => {
    await typeNewName(text);

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('Cancel keeps the name', async () => {
    await typeNewName('Other');

    await pressControl('Cancel');

    expect(getCardNames()).toEqual(['Night Bus', 'Lesson']);
  });
});

describe('deleting', () => {
  test.each([
    ['Delete', ['Night Bus']],
    ['Cancel', ['Night Bus', 'Lesson']],
  ])('answering the question with %s leaves %j', async (answer, expectedNames) => {
    await renderTwoJams();
    await chooseJamAction('Lesson', 'Delete');

    await pressControl(answer);

    expect(getCardNames()).toEqual(expectedNames);
  });

  test('the last jam shows the empty state, and Back opens a blank jam', async () => {
    const app = await renderLibrary((await storeJams([LESSON])).fileStore);

    await chooseJamAction('Lesson', 'Delete');
    await pressControl('Delete');
    expect(screen.getByText('No jams yet – start painting')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New' })).toBeOnTheScreen();
    await pressControl('Back');

    expect(app.getJam()).toMatchObject({ name: 'Jam 1', sections: [] });
  });
});

describe('the template', () => {
  async function renderWithTemplate() {
    const app = await renderTwoJams();
    await chooseJamAction('Lesson', 'Set as template');
    return app;
  }

  test('its badge moves when another jam becomes the template', async () => {
    await renderWithTemplate();

    await chooseJamAction('Night Bus', 'Set as template');

    const card = screen.getByRole('button', { name: /, template, / });
    expect(card).toHaveTextContent(/Template.*Night Bus/);
  });

  test('it can be unset', async () => {
    await renderWithTemplate();

    await chooseJamAction('Lesson', 'Stop using as template');

    expect(screen.queryByText('Template')).toBeNull();
  });

  test.each([
    ['New jam from this', 'Jam 1'],
    ['Edit template', 'Lesson'],
  ])('choosing "%s" on its card opens "%s"', async (choice, expectedName) => {
    const app = await renderWithTemplate();

    await pressCard('Lesson');
    await pressControl(choice);

    expect(app.getJam()).toMatchObject({ name: expectedName, bpm: 80 });
  });
});
