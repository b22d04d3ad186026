import { screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { generateJam } from '../../bench/generateJams';
import { getSection } from '../../src/music/sections';
import { getNotes, performAction } from '../support/grid';
import { addTestNotes, createTestJam } from '../support/jams';
import { advanceTime, holdControl, pressControl, renderApp } from '../support/renderApp';
import { getRadio, getUndoDepth } from '../support/sheets';

const B3_SECTION_ID = 10;
const JAM = createTestJam({ gridLength: 32, notes: [{ step: 2 }, { step: 28, row: 4 }] });

const getTileName = (label) => new RegExp(`^Section ${label},`);
const getTile = (label) => screen.getByRole('button', { name: getTileName(label) });

async function openNavigator(jam = JAM) {
  const app = await renderApp({ jam });
  await pressControl(/^Sections/);
  return app;
}

async function chooseMenuItem(tileLabel, itemName) {
  await holdControl(getTileName(tileLabel));
  await pressControl(itemName, 'menuitem');
}

describe('the map', () => {
  test('shows 64 sections and says which is filled and edited', async () => {
    await openNavigator();

    expect(screen.getAllByRole('button', { name: /^Section [A-H][1-8],/ })).toHaveLength(64);
    expect(getTile('A1')).toHaveAccessibleName('Section A1, 32 steps, editing');
    expect(getTile('H8')).toHaveAccessibleName('Section H8, empty');
  });

  test('a tap edits the section and returns to the Grid', async () => {
    const app = await openNavigator();

    await pressControl(getTileName('B3'));

    expect(app.stores.editorStore.getState().sectionId).toBe(B3_SECTION_ID);
    expect(screen.queryByRole('heading', { name: 'Sections' })).toBeNull();
  });

  test('the playing mark follows the song', async () => {
    const jam = createTestJam({ bpm: 120, loopMode: 'song', notes: [{}] });
    await renderApp({ jam: addTestNotes(jam, [{}], B3_SECTION_ID) });
    await pressControl('Play');
    await pressControl(/^Sections/);
    expect(getTile('A1')).toHaveAccessibleName(/playing/);

    await advanceTime(1500);

    expect(getTile('A1')).not.toHaveAccessibleName(/playing/);
    expect(getTile('B3')).toHaveAccessibleName(/playing/);
  });

  test('a full section is drawn with one path a lane', async () => {
    await openNavigator(generateJam('fullest', 1));

    expect(within(getTile('H8')).UNSAFE_getAllByType(Path)).toHaveLength(4);
  });
});

describe('copy, paste and clear', () => {
  test('pasting gives a section the notes and length of the copied one', async () => {
    const app = await openNavigator();
    await pressControl('64', 'radio');

    await chooseMenuItem('A1', 'Copy');
    await chooseMenuItem('B3', 'Paste');

    const { notes, lengthSteps } = getSection(app.getJam(), B3_SECTION_ID);
    expect({ notes, lengthSteps }).toEqual({ notes: JAM.sections[0].notes, lengthSteps: 64 });
  });

  test('the copied section survives closing the sheet', async () => {
    const app = await openNavigator();
    await chooseMenuItem('A1', 'Copy');

    await pressControl('Close');
    await pressControl(/^Sections/);
    await chooseMenuItem('B3', 'Paste');

    expect(getNotes(app, B3_SECTION_ID)).toHaveLength(2);
  });

  test('an empty section has no enabled action before a copy', async () => {
    await openNavigator();

    await holdControl(getTileName('B3'));

    expect(screen.getAllByRole('menuitem', { disabled: true })).toHaveLength(3);
  });

  test('a tap on a tile closes the menu and selects nothing', async () => {
    const app = await openNavigator();
    await holdControl(getTileName('A1'));

    await pressControl(getTileName('B3'));

    expect(screen.queryByRole('menuitem')).toBeNull();
    expect(app.stores.editorStore.getState().sectionId).toBe(0);
  });

  test('clearing empties the section', async () => {
    const app = await openNavigator();

    await chooseMenuItem('A1', 'Clear');

    expect(getNotes(app, 0)).toEqual([]);
    expect(screen.getByText('Cleared A1')).toBeOnTheScreen();
  });

  test.each([
    ['Clear', 'A1'],
    ['Paste', 'B3'],
  ])('%s can be undone from the sheet', async (itemName, tileLabel) => {
    const app = await openNavigator();
    await chooseMenuItem('A1', 'Copy');
    await chooseMenuItem(tileLabel, itemName);

    await pressControl('Undo');

    expect(app.getJam().sections).toEqual(JAM.sections);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('a screen reader does all three through accessibility actions', async () => {
    const app = await openNavigator();

    performAction(getTileName('A1'), 'copy');
    performAction(getTileName('B3'), 'paste');
    performAction(getTileName('A1'), 'clear');

    expect([getNotes(app, 0), getNotes(app, B3_SECTION_ID)]).toEqual([[], JAM.sections[0].notes]);
    expect(app.services.screenReader.announcements.slice(-3)).toEqual([
      'Copied A1',
      'Pasted into B3',
      'Cleared A1',
    ]);
  });
});

describe('loop mode and length', () => {
  test('choosing a loop mode is not an undo step', async () => {
    const app = await openNavigator();

    await pressControl('Bank', 'radio');

    expect(app.getJam().loopMode).toBe('bank');
    expect(getUndoDepth(app)).toBe(0);
  });

  test('the length applies to the edited section only', async () => {
    const app = await openNavigator(addTestNotes(JAM, [{}], B3_SECTION_ID));

    await pressControl('64', 'radio');

    expect(app.getJam().sections.map((section) => section.lengthSteps)).toEqual([64, 32]);
    expect(getRadio('64')).toBeChecked();
  });

  test('the length stays on its section while the song plays on', async () => {
    const jam = createTestJam({ bpm: 120, loopMode: 'song', notes: [{}] });
    const app = await renderApp({ jam: addTestNotes(jam, [{}], B3_SECTION_ID) });
    await pressControl('Play');
    await pressControl(/^Sections/);
    await advanceTime(1500);
    expect(getTile('B3')).toHaveAccessibleName(/playing/);

    await pressControl('64', 'radio');

    expect(app.getJam().sections.map((section) => section.lengthSteps)).toEqual([64, 16]);
  });

  test('shortening says how many notes it hides', async () => {
    await openNavigator();

    await pressControl('16', 'radio');

    expect(screen.getByText('1 note hidden, not lost')).toBeOnTheScreen();
  });

  test('a note at step 28 survives the lengths 32, 16, 32', async () => {
    const app = await openNavigator();

    await pressControl('16', 'radio');
    const shortenedLength = getSection(app.getJam(), 0).lengthSteps;
    await pressControl('32', 'radio');

    expect(shortenedLength).toBe(16);
    expect(app.getJam().sections).toEqual(JAM.sections);
  });
});
