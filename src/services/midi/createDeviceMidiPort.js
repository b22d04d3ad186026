import { Linking } from 'react-native';
import { getMidiBridge } from '../../../modules/midi';
import { createClock } from '../createClock';
import { createMidiPort } from './createMidiPort';

export function createDeviceMidiPort() {
  return createMidiPort({
    bridge: getMidiBridge(),
    clock: createClock(),
    openSystemSettings: () => Linking.openSettings(),
  });
}
