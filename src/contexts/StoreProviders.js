import {
  EditorContext,
  ExporterContext,
  JamLibraryContext,
  MidiContext,
  PlaybackContext,
  PreferencesContext,
  ProContext,
} from './stores';

/** Provides each of the app's stores through its own context. */
export default function StoreProviders({ stores, children }) {
  return (
    <PreferencesContext value={stores.preferencesStore}>
      <EditorContext value={stores.editorStore}>
        <JamLibraryContext value={stores.libraryStore}>
          <PlaybackContext value={stores.playbackStore}>
            <MidiContext value={stores.midiStore}>
              <ProContext value={stores.proStore}>
                <ExporterContext value={stores.exportStore}>{children}</ExporterContext>
              </ProContext>
            </MidiContext>
          </PlaybackContext>
        </JamLibraryContext>
      </EditorContext>
    </PreferencesContext>
  );
}
