import { createFakeAudioEngine } from '../../../dev/audioEngine.fake';
import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { createFakeHaptics } from '../../../dev/haptics.fake';
import { createFakeKeepAwake } from '../../../dev/keepAwake.fake';
import { createFakeMidiPort } from '../../../dev/midiPort.fake';
import { getSection } from '../../../src/music/sections';
import { createClock } from '../../../src/services/createClock';
import { createEditorStore } from '../../../src/services/editor/createEditorStore';
import { createMidiStore } from '../../../src/services/midi/createMidiStore';
import { createPlaybackStore } from '../../../src/services/playback/createPlaybackStore';
import { createPreferencesStore } from '../../../src/services/storage/createPreferencesStore';
import { createTestJam } from '../../support/jams';

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts the MIDI store with the real stores around it, on fake devices and fake timers. */
export function startMidi({ jam = createTestJam(), preferences = {} } = {}) {
  jest.useFakeTimers();
  const services = {
    audioEngine: createFakeAudioEngine(),
    clock: createClock(),
    fileStore: createFakeFileStore(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    midiPort: createFakeMidiPort(),
    showToast: jest.fn(),
  };
  const editorStore = createEditorStore(services);
  const preferencesStore = createPreferencesStore(services);
  const playbackStore = createPlaybackStore({ ...services, editorStore, preferencesStore });
  const stores = { editorStore, preferencesStore, playbackStore };
  const midiStore = createMidiStore({ ...services, ...stores });
  editorStore.getState().openJam(jam);
  preferencesStore.getState().setPreferences(preferences);
  midiStore.getState().start();

  return {
    ...services,
    ...stores,
    midiStore,
    getNotes: (sectionId = 0) => getSection(editorStore.getState().jam, sectionId).notes,
  };
}

/** Starts the stores with the mapping on and the result of `createController(midiPort)` plugged in. */
export async function startWithController(createController, { jam } = {}) {
  const midi = startMidi({ jam, preferences: { surfaceController: true } });
  const controller = createController(midi.midiPort);
  controller.plug();
  await advanceTime(0);

  function tapCell(column, row) {
    controller.pressCell(column, row);
    controller.releaseCell(column, row);
  }

  /** Returns the messages that the controller has been sent, and forgets them. */
  const takeMessages = () =>
    midi.midiPort.sentMessages
      .splice(0)
      .filter(({ portId }) => portId === controller.portId)
      .map(({ bytes }) => bytes);

  return { ...midi, controller, tapCell, takeMessages };
}

/** Converts text such as "F0 7E" to bytes. */
export const parseHex = (text) => text.split(' ').map((digits) => parseInt(digits, 16));
