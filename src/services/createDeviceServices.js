import { randomUUID } from 'expo-crypto';
import { createDeviceAudioEngine } from './audio/createDeviceAudioEngine';
import { createBilling } from './billing/createBilling';
import { createClock } from './createClock';
import { createScreenReader } from './createScreenReader';
import { createDeviceMidiPort } from './midi/createDeviceMidiPort';
import { createHaptics } from './playback/createHaptics';
import { createKeepAwake } from './playback/createKeepAwake';
import { createClipboard } from './sharing/createClipboard';
import { createFilePicker } from './sharing/createFilePicker';
import { createLinking } from './sharing/createLinking';
import { createShareSheet } from './sharing/createShareSheet';
import { createFileStore } from './storage/createFileStore';

/** Creates the services of a phone or tablet. */
export function createDeviceServices() {
  const fileStore = createFileStore();
  return {
    audioEngine: createDeviceAudioEngine(),
    billing: createBilling(),
    clipboard: createClipboard(),
    clock: createClock(),
    createId: randomUUID,
    filePicker: createFilePicker(),
    fileStore,
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    linking: createLinking(),
    midiPort: createDeviceMidiPort(),
    screenReader: createScreenReader(),
    shareSheet: createShareSheet({ fileStore }),
  };
}
