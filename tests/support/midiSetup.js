import { act, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

export const SYNTH = { id: 'synth', name: 'Studio Synth' };

/** Renders the app on MIDI Setup, with `devices` plugged in and the fake's `bluetooth` settings. */
export async function openMidiSetup({ devices = [], bluetooth, preferences } = {}) {
  const app = await renderApp({ preferences });
  const { midiPort } = app.services;
  midiPort.setBluetooth(bluetooth);
  act(() => devices.forEach(midiPort.plugDevice));
  await app.navigateTo('MidiSetup');
  return { ...app, midiPort };
}

export const getSwitch = (name) => screen.getByRole('switch', { name });
