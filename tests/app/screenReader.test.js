import { act, fireEvent, screen } from '@testing-library/react-native';
import { getNotes, performAction } from '../support/grid';
import { createTestJam } from '../support/jams';
import {
  advanceTime,
  holdControl,
  pressControl,
  renderApp,
  WINDOW_SIZES,
} from '../support/renderApp';

function performActions(name, actionNames) {
  actionNames.split(' ').forEach((actionName) => performAction(name, actionName));
}

describe('editing through accessibility actions', () => {
  test('a two-lane jam can be made with actions alone', async () => {
    const app = await renderApp();

    performActions(
      'Melody notes',
      'increment rowUp rowUp activate lengthen lengthen shorten accent'
    );
    performActions('Chords notes', 'activate changeChord increment activate activate');

    expect(getNotes(app)).toEqual([
      { track: 'melody', step: 1, row: 2, lengthSteps: 2, accent: true },
      { track: 'chords', step: 0, row: 0, lengthSteps: 1, accent: false, chordVariant: 1 },
    ]);
  });

  test('the cursor names the lane, step, pitch, accent and length', async () => {
    const note = { step: 4, row: 4, lengthSteps: 2, accent: true };
    const { services } = await renderApp({ jam: createTestJam({ notes: [note] }) });

    performActions(
      'Melody notes',
      'increment increment increment increment rowUp rowUp rowUp rowUp'
    );

    expect(services.screenReader.announcements.at(-1)).toBe('Melody, step 5, G, accented, 2 steps');
  });

  test('the cursor reaches a row that is outside the view', async () => {
    const app = await renderApp();

    performActions('Melody notes', `${'rowUp '.repeat(20)}activate`);

    expect(getNotes(app)).toMatchObject([{ row: 14 }]);
  });

  test('a VoiceOver double-tap edits the cell under the cursor', async () => {
    const app = await renderApp();
    performActions('Bass notes', 'increment');

    fireEvent(screen.getByLabelText('Bass notes'), 'accessibilityTap');

    expect(getNotes(app)).toMatchObject([{ track: 'bass', step: 1, row: 0 }]);
  });

  test('a slider can be set with actions', async () => {
    const app = await renderApp();
    await pressControl(/^Tempo/);

    performActions('Swing', 'increment increment');

    expect(app.getJam().swing).toBe(0.1);
  });

  test('an effect amount can be set with actions', async () => {
    const app = await renderApp();

    performActions('Bass effects', 'activate increment increment increment decrement');

    expect(app.getJam().tracks.bass.effects.compDist).toBe(0.2);
  });

  test.each([
    [/^Loop/, 'Loop this bank'],
    ['Bass lane', 'Bass sound'],
    ['Solo Bass', 'Bass channel'],
  ])('the hold on %s is also an action', async (name, expectedText) => {
    await renderApp();

    performAction(name, 'longpress');

    expect(screen.getAllByText(expectedText)).not.toEqual([]);
  });
});

describe('sheets', () => {
  test('an open sheet hides the Grid from the screen reader', async () => {
    await renderApp();

    await pressControl('More');

    expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  });

  test('closing a sheet returns focus to the control that opened it', async () => {
    const { services } = await renderApp();
    await pressControl('More');

    await pressControl('Close');

    expect(services.screenReader.focusedElements.at(-1).props.accessibilityLabel).toBe('More');
  });
});

describe('labels', () => {
  const isControl = ({ type, props }) =>
    typeof type === 'string' &&
    props.accessible !== false &&
    Boolean(props.onClick ?? props.onAccessibilityAction ?? props.onChangeText);

  const hasOwnRole = ({ type }) => type === 'TextInput';

  function expectLabeledControls() {
    const controls = screen.UNSAFE_root.findAll(isControl);
    const unlabeledControls = controls.filter((control) => {
      const { props } = control;
      const hasRole = props.role ?? props.accessibilityRole ?? hasOwnRole(control);
      return !hasRole || !(props['aria-label'] ?? props.accessibilityLabel);
    });
    expect(controls.length).toBeGreaterThan(0);
    expect(unlabeledControls.map(({ type, props }) => `${type} ${Object.keys(props)}`)).toEqual([]);
  }

  const jam = createTestJam({ notes: [{ track: 'melody' }] });

  test.each([
    'Grid',
    'Library',
    'Examples',
    'Settings',
    'GestureGuide',
    'About',
    'MidiSetup',
    'Export',
    'Pro',
  ])('every control on the %s screen has a role and a label', async (routeName) => {
    const app = await renderApp({ jam, size: WINDOW_SIZES.tablet });

    await app.navigateTo(routeName);

    expectLabeledControls();
  });

  test('every control on the Import screen has a role and a label', async () => {
    const { services } = await renderApp({ jam });
    await pressControl('Share');
    await pressControl('Send link');

    await act(async () => services.linking.openUrl(services.shareSheet.sharedItems[0].text));
    await advanceTime(600);

    expect(screen.getByRole('button', { name: 'Load' })).toBeOnTheScreen();
    expectLabeledControls();
  });

  test.each([
    [/^Tempo/, pressControl],
    [/^Key/, pressControl],
    [/^Sections/, pressControl],
    ['Share', pressControl],
    ['More', pressControl],
    ['Melody lane', holdControl],
    ['Solo Melody', holdControl],
  ])('every control on the sheet of %s has a role and a label', async (name, openSheet) => {
    await renderApp({ jam });

    await openSheet(name);

    expectLabeledControls();
  });
});
