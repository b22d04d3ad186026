import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { palette } from '../../src/constants/tokens';
import { holdControl, pressControl, renderApp } from '../support/renderApp';
import { getRadio } from '../support/sheets';

extend([a11yPlugin]);

async function openBassChannelPicker() {
  const app = await renderApp();
  await holdControl('Solo Bass');
  return app;
}

test('the picker offers sixteen channels, with the current one checked', async () => {
  await openBassChannelPicker();

  expect(screen.getAllByRole('radio')).toHaveLength(16);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Channel 3');
});

test('choosing a channel changes only that track', async () => {
  const app = await openBassChannelPicker();

  await pressControl('Channel 5', 'radio');

  const channels = Object.values(app.getJam().tracks).map((track) => track.midiChannel);
  expect(channels).toEqual([1, 2, 5, 10]);
});

test('the chosen channel is blue, with a contrast of 4.5:1', async () => {
  await openBassChannelPicker();

  await pressControl('Channel 5', 'radio');

  const { backgroundColor } = StyleSheet.flatten(getRadio('Channel 5').props.style);
  expect(within(getRadio('Channel 5')).getByText('5')).toHaveStyle({ color: palette.midiChannel });
  expect(colord(palette.midiChannel).contrast(backgroundColor)).toBeGreaterThanOrEqual(4.5);
});

test('choosing the channel of another track says that it is shared', async () => {
  await openBassChannelPicker();

  await pressControl('Channel 10', 'radio');

  expect(screen.getByText(/^Shared with Rhythm/)).toBeOnTheScreen();
});
