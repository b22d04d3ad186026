import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createDeviceAudioEngine } from '../src/services/audio/createDeviceAudioEngine';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createClipboard } from '../src/services/sharing/createClipboard';
import { createFakeAudioEngine } from './audioEngine.fake';
import { createFakeBilling } from './billing.fake';
import { createBrowserFilePicker } from './createBrowserFilePicker';
import { createBrowserFileStore } from './createBrowserFileStore';
import { createBrowserShareSheet } from './createBrowserShareSheet';
import { createFakeServices } from './createFakeServices';
import { createFakeMidiPort } from './midiPort.fake';

function createBrowserServices() {
  const fileStore = createBrowserFileStore();
  return createFakeServices({
    // A test that controls time needs an audio clock that follows the page's clock.
    audioEngine: globalThis.tonetileTestOptions?.isAudioFake
      ? createFakeAudioEngine()
      : createDeviceAudioEngine(),
    clipboard: createClipboard(),
    createId: randomUUID,
    filePicker: createBrowserFilePicker(),
    fileStore,
    shareSheet: createBrowserShareSheet({ fileStore }),
  });
}

/** Audio is real everywhere. Billing and MIDI are stand-ins that the dev panel drives. */
export function createDevServices() {
  if (Platform.OS === 'web') {
    return createBrowserServices();
  }
  return {
    ...createDeviceServices(),
    billing: createFakeBilling(),
    midiPort: createFakeMidiPort(),
  };
}
