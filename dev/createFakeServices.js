import { createClock } from '../src/services/createClock';
import { createFakeAudioEngine } from './audioEngine.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeClipboard } from './clipboard.fake';
import { createFakeFilePicker } from './filePicker.fake';
import { createFakeFileStore } from './fileStore.fake';
import { createFakeHaptics } from './haptics.fake';
import { createFakeKeepAwake } from './keepAwake.fake';
import { createFakeLinking } from './linking.fake';
import { createFakeMidiPort } from './midiPort.fake';
import { createFakeScreenReader } from './screenReader.fake';
import { createFakeShareSheet } from './shareSheet.fake';

/** Creates a stand-in for every service, except for those given in `overrides`. */
export function createFakeServices(overrides = {}) {
  return {
    audioEngine: createFakeAudioEngine(),
    billing: createFakeBilling(),
    clipboard: createFakeClipboard(),
    clock: createClock(),
    createId: () => crypto.randomUUID(),
    filePicker: createFakeFilePicker(),
    fileStore: createFakeFileStore(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    linking: createFakeLinking(),
    midiPort: createFakeMidiPort(),
    screenReader: createFakeScreenReader(),
    shareSheet: createFakeShareSheet(),
    ...overrides,
  };
}
