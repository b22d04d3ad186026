import { randomUUID } from 'node:crypto';
import { createFakeFileStore } from '../../dev/fileStore.fake';
import { createClock } from '../../src/services/createClock';
import { createEditorStore } from '../../src/services/editor/createEditorStore';
import { createLibraryStore } from '../../src/services/library/createLibraryStore';
import { createPreferencesStore } from '../../src/services/storage/createPreferencesStore';
import { addTestNotes, createTestJam } from './jams';

/** Launches the editor, preferences and library stores as the app does, without rendering. */
export async function launchLibrary(fileStore = createFakeFileStore()) {
  const toasts = [];
  const showToast = (toast) => toasts.push(toast);
  const services = { fileStore, clock: createClock(), createId: randomUUID, showToast };
  const editorStore = createEditorStore(services);
  const preferencesStore = createPreferencesStore(services);
  const libraryStore = createLibraryStore({ ...services, editorStore, preferencesStore });
  const library = libraryStore.getState();
  await preferencesStore.getState().load();
  await library.ensureOpenJam();

  const getJam = () => editorStore.getState().jam;

  /** Ends the session as a crash does: whatever is not written yet is lost. */
  function killApp() {
    library.dispose();
    preferencesStore.getState().dispose();
  }

  async function quitApp() {
    await library.flush();
    await preferencesStore.getState().flush();
    killApp();
  }

  return {
    fileStore,
    editorStore,
    libraryStore,
    library,
    toasts,
    getJam,
    killApp,
    quitApp,
    getPreferences: preferencesStore.getState,

    addNote: (fields) => editorStore.getState().applyEdit((jam) => addTestNotes(jam, [fields])),

    /** Imports and opens a jam with `fields`. Resolves to its id. */
    async addJam(fields) {
      await library.importJam(createTestJam(fields));
      return getJam().id;
    },

    async listNames() {
      await library.loadSummaries();
      return libraryStore.getState().summaries.map(({ name }) => name);
    },

    async restartApp() {
      await quitApp();
      return launchLibrary(fileStore);
    },
  };
}

export function getNoteSteps(jam) {
  return jam.sections.flatMap(({ notes }) => notes.map(({ step }) => step));
}

/** Replaces the text of every file whose path includes `pathPart`. Resolves to the new texts. */
export async function rewriteFiles(fileStore, pathPart, rewriteText) {
  const paths = fileStore.getPaths().filter((path) => path.includes(pathPart));
  for (const path of paths) {
    await fileStore.writeFile(path, rewriteText(await fileStore.readFile(path)));
  }
  return readFiles(fileStore, pathPart);
}

/** Resolves to the text of every file whose path includes `pathPart`, keyed by path. */
export async function readFiles(fileStore, pathPart) {
  const paths = fileStore.getPaths().filter((path) => path.includes(pathPart));
  return Object.fromEntries(
    await Promise.all(paths.map(async (path) => [path, await fileStore.readFile(path)]))
  );
}

export const cutInHalf = (text) => text.slice(0, text.length / 2);
