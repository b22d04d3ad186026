import { createStore } from 'zustand/vanilla';
import { createFakeHaptics } from '../../../../dev/haptics.fake';
import { createFakeKeepAwake } from '../../../../dev/keepAwake.fake';
import { createFakeMidiPort } from '../../../../dev/midiPort.fake';
import { SAMPLE_BANKS } from '../../../../assets/sounds/sampleBanks';
import { DEFAULT_PREFERENCES } from '../../../../src/constants/preferences';
import { getFrameCount } from '../../../../src/services/audio/audioFormat';
import { createEditorStore } from '../../../../src/services/editor/createEditorStore';
import { createPlaybackStore } from '../../../../src/services/playback/createPlaybackStore';
import { createNativeModel } from './createNativeModel';
import { createTestEngine, createTestSession } from './testEngines';

const SHIPPED_SAMPLES = Object.values(SAMPLE_BANKS).flatMap((banks) =>
  banks.flatMap((bank) => bank.samples)
);

/** Returns a buffer of the asset's length. No model context reads its samples. */
async function decodeSilentAsset(asset) {
  const duration = SHIPPED_SAMPLES.find((sample) => sample.asset === asset).durationSeconds;
  const length = getFrameCount(duration);
  return { length, duration, getChannelData: () => new Float32Array(length) };
}

/** Returns the real engine, with the shipped sample lengths, on a model of the native engine. */
export function createModelEngine() {
  const model = createNativeModel();
  const audioSession = createTestSession();
  const engine = createTestEngine({
    audioApi: model.audioApi,
    audioSession,
    copiesBuffers: true,
    decodeAsset: decodeSilentAsset,
    sampleBanks: SAMPLE_BANKS,
  });
  return { model, audioSession, engine };
}

/** Starts `jam` in the real playback store, on createModelEngine and fake timers. */
export async function startModelPlayback(jam) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const { model, audioSession, engine } = createModelEngine();
  const clock = { getEpochMs: () => Date.now(), getMonotonicMs: () => performance.now() };
  const editorStore = createEditorStore({ clock });
  const playbackStore = createPlaybackStore({
    audioEngine: engine,
    clock,
    editorStore,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    midiPort: createFakeMidiPort({ clock }),
    preferencesStore: createStore(() => DEFAULT_PREFERENCES),
    showToast: jest.fn(),
  });
  editorStore.getState().openJam(jam);
  await playbackStore.getState().play();
  return {
    model,
    audioSession,
    engine,
    playbackStore,
    context: model.liveContext,
    editJam: editorStore.getState().applyEdit,
  };
}
