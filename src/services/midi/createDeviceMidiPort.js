import { Linking } from 'react-native';
import bridge from '../../../modules/midi';
import { createClock } from '../createClock';
import { createMidiPort } from './createMidiPort';

export function createDeviceMidiPort() {
  return createMidiPort({
    bridge,
    clock: createClock(),
    openSystemSettings: () => Linking.openSettings(),
  });
}
