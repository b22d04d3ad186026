import { screen } from '@testing-library/react-native';
import { getSoundNames } from '../../src/constants/sounds';
import { getNotePitches } from '../../src/music/noteEvents';
import { getNotePaths, getNotes } from '../support/grid';
import { createTestJam } from '../support/jams';
import { holdControl, pressControl, renderApp, WINDOW_SIZES } from '../support/renderApp';
import { getRadio, getUndoDepth } from '../support/sheets';

const NOTES = [
  { track: 'melody', step: 0, row: 3 },
  { track: 'melody', step: 4, row: 14, accent: true },
  { track: 'chords', step: 0, row: 6, lengthSteps: 8 },
  { track: 'bass', step: 6, row: 2 },
  { track: 'rhythm', step: 2, row: 7 },
];

const PITCHED_TRACKS = ['melody', 'chords', 'bass'];
const A_MINOR_PITCH_CLASSES = [9, 11, 0, 2, 4, 5, 7];

const getNoteFills = (track) => getNotePaths(track).map((path) => path.props.fill);

async function openKeySheet(jam, size) {
  const app = await renderApp({ jam, size });
  await pressControl(/^Key/);
  return app;
}

test('acceptance check 4: Key change keeps notes in key', async () => {
  const jam = createTestJam({ notes: NOTES });
  const app = await openKeySheet(jam);
  const cMajorFills = PITCHED_TRACKS.map(getNoteFills);

  await pressControl('A', 'radio');
  await pressControl('Minor', 'radio');

  const pitches = getNotes(app)
    .filter((note) => note.track !== 'rhythm')
    .flatMap((note) => getNotePitches(app.getJam(), note));
  expect(app.getJam()).toMatchObject({ keyRoot: 9, scale: 'minor', sections: jam.sections });
  expect(pitches).toHaveLength(6);
  expect(A_MINOR_PITCH_CLASSES).toEqual(expect.arrayContaining(pitches.map((pitch) => pitch % 12)));
  PITCHED_TRACKS.forEach((track, index) => {
    expect(getNoteFills(track)).toHaveLength(cMajorFills[index].length);
    expect(getNoteFills(track)).not.toEqual(cMajorFills[index]);
  });
});

test('the sheet names the key that is chosen', async () => {
  await openKeySheet();

  await pressControl('B flat', 'radio');
  await pressControl('Minor', 'radio');

  expect(screen.getByRole('heading', { name: 'B♭ minor' })).toBeOnTheScreen();
  expect(getRadio('B flat')).toBeChecked();
});

test.each(Object.keys(WINDOW_SIZES))('the last interval mode can be chosen at %s', async (name) => {
  const app = await openKeySheet(undefined, WINDOW_SIZES[name]);

  await pressControl('Fifths', 'radio');

  expect(app.getJam().intervalMode).toBe('fifths');
});

test("on a phone's side, the sheet draws the notes that it covers", async () => {
  await openKeySheet(createTestJam({ notes: NOTES }), WINDOW_SIZES.phoneLandscape);

  expect(screen.getByTestId('section-preview')).toBeOnTheScreen();
});

test('tones are spelled for the key', async () => {
  await openKeySheet();

  await pressControl('D', 'radio');

  expect(getRadio('C sharp')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'D flat' })).toBeNull();
});

test('choosing the current key adds no undo step', async () => {
  const app = await openKeySheet();

  await pressControl('C', 'radio');

  expect(getUndoDepth(app)).toBe(0);
});

test('switching to pentatonic and another drum set and back keeps every note', async () => {
  const jam = createTestJam({ notes: NOTES });
  const app = await renderApp({ jam });
  async function chooseModeAndDrumSet(intervalModeName, drumSetIndex) {
    await pressControl(/^Key/);
    await pressControl(intervalModeName, 'radio');
    await pressControl('Close');
    await holdControl('Rhythm lane');
    await pressControl(getSoundNames('rhythm')[drumSetIndex], 'radio');
    await pressControl('Close');
  }

  await chooseModeAndDrumSet('Pentatonic', 4);
  const switchedJam = app.getJam();
  await chooseModeAndDrumSet('Scale', 0);

  expect(switchedJam).toMatchObject({
    intervalMode: 'pentatonic',
    tracks: { rhythm: { soundIndex: 4 } },
    sections: jam.sections,
  });
  expect(app.getJam().sections).toEqual(jam.sections);
});
