import { createProStore } from './billing/createProStore';
import { createEditorStore } from './editor/createEditorStore';
import { createExportStore } from './export/createExportStore';
import { createLibraryStore } from './library/createLibraryStore';
import { createMidiStore } from './midi/createMidiStore';
import { createPlaybackStore } from './playback/createPlaybackStore';
import { showToast } from './showToast';
import { createPreferencesStore } from './storage/createPreferencesStore';

/** Creates every store over the device `services`. Each factory takes what it needs by name. */
export function createAppStores(services) {
  const editorStore = createEditorStore(services);
  const preferencesStore = createPreferencesStore({ ...services, showToast });
  const dependencies = { ...services, showToast, editorStore, preferencesStore };
  const libraryStore = createLibraryStore(dependencies);
  const playbackStore = createPlaybackStore(dependencies);
  const midiStore = createMidiStore({ ...dependencies, playbackStore });
  const proStore = createProStore(dependencies);
  const exportStore = createExportStore({ ...dependencies, proStore });
  return {
    editorStore,
    preferencesStore,
    libraryStore,
    playbackStore,
    midiStore,
    proStore,
    exportStore,
  };
}
