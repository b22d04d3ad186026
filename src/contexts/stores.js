import { useStore } from 'zustand';
import { createRequiredContext } from './createRequiredContext';

/** Returns [Context, useSelection(selector), useStoreApi()] for one zustand store. */
function createStoreContext(name) {
  const [Context, useStoreApi] = createRequiredContext(name);
  const useSelection = (selector) => useStore(useStoreApi(), selector);
  return [Context, useSelection, useStoreApi];
}

export const [EditorContext, useEditor, useEditorStore] = createStoreContext('EditorContext');

export const [PreferencesContext, usePreferences, usePreferencesStore] =
  createStoreContext('PreferencesContext');

export const [JamLibraryContext, useJamLibrary, useJamLibraryStore] =
  createStoreContext('JamLibraryContext');

export const [PlaybackContext, usePlayback, usePlaybackStore] =
  createStoreContext('PlaybackContext');

export const [MidiContext, useMidi, useMidiStore] = createStoreContext('MidiContext');

export const [ProContext, usePro, useProStore] = createStoreContext('ProContext');

export const [ExporterContext, useExporter, useExporterStore] =
  createStoreContext('ExporterContext');
