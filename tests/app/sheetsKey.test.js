import { screen } from '@testing-library/react-native';
import { getSoundNames } from '../../src/constants/sounds';
import { createTestJam } from '../support/jams';
import { holdControl, pressControl, renderApp } from '../support/renderApp';
import { getRadio, getUndoDepth } from '../support/sheets';

const NOTES = [
  { track: 'melody', step: 0, row: 3 },
  { track: 'melody', step: 4, row: 14, accent: true },
  { track: 'chords', step: 0, row: 6, lengthSteps: 8 },
  { track: 'rhythm', step: 2, row: 7 },
];

async function openKeySheet(jam) {
  const app = await renderApp({ jam });
  await pressControl(/^Key/);
  return app;
}

test('the sheet names the key that is chosen', async () => {
  await openKeySheet();

  await pressControl('B flat', 'radio');
  await pressControl('Minor', 'radio');

  expect(screen.getByRole('heading', { name: 'B♭ minor' })).toBeOnTheScreen();
  expect(getRadio('B flat')).toBeChecked();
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
