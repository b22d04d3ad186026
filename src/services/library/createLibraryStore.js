import { createStore } from 'zustand/vanilla';
import { createJam, normalizeJamName, updateJam } from '../../music/jam';
import { createTaskQueue } from '../../utils/taskQueue';
import {
  DELETE_FAILED_TOAST,
  JAM_PROBLEM_TOASTS,
  ROLLED_BACK_TOAST,
  SAVE_FAILED_TOAST,
  SAVE_RECOVERED_TOAST,
} from '../storage/storageToasts';
import { createJamCollection } from './createJamCollection';
import { getCopyName, getNewJamName } from './jamNames';

/** With more jams to read than this, the list is hidden instead of reordering after each one. */
const MAX_BACKGROUND_READ_COUNT = 20;

/**
 * The user's jams: autosaves the editor's jam and holds the Library's list and actions. Actions
 * run one at a time, and report storage failures through `showToast` instead of rejecting.
 */
export function createLibraryStore({
  fileStore,
  clock,
  createId,
  editorStore,
  preferencesStore,
  showToast,
}) {
  const store = createStore(() => ({
    /** 'loading', 'ready', or 'failed' if there is no index and the files cannot be listed. */
    status: 'loading',
    summaries: [],
    isSaveFailing: false,
  }));
  const collection = createJamCollection({
    fileStore,
    onSummariesChange: (summaries) => store.setState({ summaries }),
    onFailingChange(isSaveFailing) {
      store.setState({ isSaveFailing });
      showToast(isSaveFailing ? SAVE_FAILED_TOAST : SAVE_RECOVERED_TOAST);
    },
  });
  const runTask = createTaskQueue();
  const getOpenJam = () => editorStore.getState().jam;
  const getPreferences = () => preferencesStore.getState();
  const getNames = () => collection.getSummaries().map(({ name }) => name);
  /** The jam as it was opened. Until an edit replaces it, there is nothing to autosave. */
  let uneditedJam = null;
  let verification = null;

  const unsubscribe = editorStore.subscribe(({ jam }, { jam: previousJam }) => {
    if (jam && jam !== previousJam && jam !== uneditedJam) {
      collection.scheduleSave(jam);
    }
    if (jam?.id !== previousJam?.id) {
      uneditedJam = null;
      getPreferences().setPreferences({ lastOpenJamId: jam?.id ?? null });
    }
    // Launch refreshes the last open jam's summary, so only the jam being left needs it saved.
    if (previousJam && jam?.id !== previousJam.id) {
      collection.scheduleIndexSave();
    }
  });

  function showInEditor(jam) {
    uneditedJam = jam;
    editorStore.getState().openJam(jam);
  }

  async function verifyIndex() {
    try {
      const hasStoredIndex = await collection.loadIndex();
      store.setState({ status: hasStoredIndex ? 'ready' : 'loading' });
      const jamIds = await collection.listUnverifiedIds();
      if (jamIds.length > MAX_BACKGROUND_READ_COUNT) {
        store.setState({ status: 'loading' });
      }
      for (const jamId of jamIds) {
        await runTask(() => collection.verifyJam(jamId));
      }
      collection.scheduleIndexSave();
      store.setState({ status: 'ready' });
    } catch {
      // A list that is shown from the stored index stays. The next call compares it again.
      verification = null;
      store.setState(({ status }) => ({ status: status === 'ready' ? status : 'failed' }));
    }
  }

  /** Brings the list up to date. The index is compared with the jam files once a session. */
  async function loadSummaries() {
    await collection.flushJams();
    verification ??= verifyIndex();
    await verification;
  }

  /** Resolves to the jam, or to null after telling the user why it cannot be read. */
  async function loadJam(jamId) {
    if (getOpenJam()?.id === jamId) {
      return getOpenJam();
    }
    const { jam = null, problem, isRolledBack } = await collection.readJam(jamId);
    if (isRolledBack) {
      showToast(ROLLED_BACK_TOAST);
      // Saving restores the second copy, and ends the rollback.
      collection.scheduleSave(jam);
    }
    if (problem) {
      showToast(JAM_PROBLEM_TOASTS[problem]);
    }
    if (problem === 'missing') {
      unsetTemplate(jamId);
    }
    return jam;
  }

  async function openJam(jamId) {
    const jam = await loadJam(jamId);
    if (jam && jam.id !== getOpenJam()?.id) {
      showInEditor(jam);
    }
    return jam !== null;
  }

  async function addJam(content) {
    const createdAt = new Date(clock.getEpochMs()).toISOString();
    const jam = { ...content, id: createId(), createdAt, updatedAt: createdAt };
    await collection.saveJam(jam);
    return jam;
  }

  async function importJam(content) {
    showInEditor(await addJam(content));
  }

  async function createNewJam() {
    const { templateJamId, defaultGridLength } = getPreferences();
    const template = templateJamId && (await loadJam(templateJamId));
    const content = template ?? createJam({ gridLength: defaultGridLength });
    await importJam({ ...content, name: getNewJamName(getNames()) });
  }

  async function reopenLastJam() {
    const { lastOpenJamId } = getPreferences();
    return getOpenJam() !== null || (lastOpenJamId !== null && (await openJam(lastOpenJamId)));
  }

  /** The template is skipped, so that an edit cannot change it unasked. */
  async function openLatestOrNewJam() {
    for (const { id, problem } of collection.getSummaries()) {
      if (!getOpenJam() && !problem && id !== getPreferences().templateJamId) {
        await openJam(id);
      }
    }
    if (!getOpenJam()) {
      await createNewJam();
    }
  }

  async function renameJam(jamId, text) {
    const name = normalizeJamName(text);
    if (name === '') {
      throw new RangeError(`text must contain a visible character, received "${text}"`);
    }
    const jam = await loadJam(jamId);
    if (jam && jam.id === getOpenJam()?.id) {
      editorStore.getState().applyUntrackedEdit((openedJam) => updateJam(openedJam, { name }));
      await collection.saveJam(getOpenJam());
    } else if (jam) {
      await collection.saveJam({ ...jam, name });
    }
  }

  async function duplicateJam(jamId) {
    const jam = await loadJam(jamId);
    return jam && addJam({ ...jam, name: getCopyName(jam.name, getNames()) });
  }

  function unsetTemplate(jamId) {
    if (getPreferences().templateJamId === jamId) {
      getPreferences().setPreferences({ templateJamId: null });
    }
  }

  async function deleteJam(jamId) {
    // Closing first stops an edit, such as a MIDI pad press, from writing the jam again.
    if (getOpenJam()?.id === jamId) {
      showInEditor(null);
    }
    try {
      await collection.deleteJam(jamId);
    } catch {
      showToast(DELETE_FAILED_TOAST);
      return false;
    }
    unsetTemplate(jamId);
    return true;
  }

  async function loadPreview(jamId) {
    return getOpenJam()?.id === jamId ? getOpenJam() : (await collection.readPreview(jamId)).jam;
  }

  store.setState({
    loadSummaries,
    loadJam: (jamId) => runTask(() => loadJam(jamId)),
    /** Resolves to a jam that has at least its first filled section, or to undefined. */
    loadPreview: (jamId) => runTask(() => loadPreview(jamId)),
    loadRawText: (jamId) => runTask(() => collection.readRawText(jamId)),
    /** Resolves to false if the jam cannot be read. */
    openJam: (jamId) => runTask(() => openJam(jamId)),
    importJam: (content) => runTask(() => importJam(content)),
    renameJam: (jamId, text) => runTask(() => renameJam(jamId, text)),
    duplicateJam: (jamId) => runTask(() => duplicateJam(jamId)),
    /** Resolves to false if the jam could not be deleted. */
    deleteJam: (jamId) => runTask(() => deleteJam(jamId)),
    setTemplate: (templateJamId) => getPreferences().setPreferences({ templateJamId }),
    unsetTemplate,

    /** Opens the last open jam, else the last edited one, else a new one. */
    async ensureOpenJam() {
      if (!(await runTask(reopenLastJam))) {
        await loadSummaries();
        await runTask(openLatestOrNewJam);
      }
    },

    /** Opens a new copy of the template, or a blank jam. */
    async createNewJam() {
      await loadSummaries();
      await runTask(createNewJam);
    },

    async flush() {
      await collection.flushJams();
      await collection.flushIndex();
    },

    dispose() {
      unsubscribe();
      collection.dispose();
    },
  });
  return store;
}
