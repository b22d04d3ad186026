import { createStore } from 'zustand/vanilla';
import { getSafeFileName } from '../../utils/fileNames';
import { ExportError } from './ExportError';
import { deleteExportFiles, getExportPath, streamToFile } from './exportFiles';
import { EXPORT_FORMATS } from './exportFormats';
import { assertBarCount, getExportedTracks } from './exportRequest';

const KEEP_AWAKE_TAG = 'export';

const IDLE_STATE = {
  status: 'idle',
  format: null,
  progress: 0,
  waveforms: [],
  file: null,
  failureReason: null,
  hasShareFailed: false,
};

const toPercent = (progress) => Math.floor(progress * 100);

/**
 * Runs one export at a time and offers its file through the share sheet.
 *
 * `status` is 'idle', 'exporting', 'cancelling', 'done', 'failed' or 'cancelled'. When done, `file`
 * is { name, byteCount }. When failed, `failureReason` is that of an ExportError, or 'render'.
 * `waveforms` holds the levels written so far, one array per audio file.
 */
export function createExportStore({
  audioEngine,
  fileStore,
  shareSheet,
  keepAwake,
  proStore,
  clock,
}) {
  let abortController = null;
  let isResultDiscarded = false;

  return createStore((set, get) => {
    function reportProgress(snapshot) {
      if (toPercent(snapshot.progress) > toPercent(get().progress)) {
        set(snapshot);
      }
    }

    async function createFile(request, signal) {
      if (!proStore.getState().isPro) {
        throw new ExportError('proRequired', `format ${request.format} requires isPro to be true`);
      }
      if (getExportedTracks(request).length === 0) {
        throw new ExportError('emptyRange', `sectionIds ${request.sectionIds} export no notes`);
      }
      const { extension, writeContent } = EXPORT_FORMATS[request.format];
      const name = getSafeFileName(request.jam.name, extension);
      await deleteExportFiles(fileStore);
      const byteCount = await streamToFile(fileStore, getExportPath(name), (write) =>
        writeContent(request, { audioEngine, clock, signal, onProgress: reportProgress, write })
      );
      return { name, byteCount };
    }

    /** Resolves the state in which the export ends. Only the status 'done' leaves a file. */
    async function runExport(request, signal) {
      let failureReason = null;
      try {
        const file = await createFile(request, signal);
        if (!signal.aborted) {
          return { status: 'done', progress: 1, file };
        }
      } catch (error) {
        failureReason = error instanceof ExportError ? error.reason : 'render';
      }
      await deleteExportFiles(fileStore);
      return signal.aborted ? { status: 'cancelled' } : { status: 'failed', failureReason };
    }

    return {
      ...IDLE_STATE,

      /** Deletes the files of earlier launches, including one that the system interrupted. */
      start: () => deleteExportFiles(fileStore),

      /** Exports `request` (see exportRequest.js). Ignored while another export is running. */
      async exportJam(request) {
        assertBarCount(request.barCount);
        if (abortController) {
          return;
        }
        abortController = new AbortController();
        isResultDiscarded = false;
        set({ ...IDLE_STATE, status: 'exporting', format: request.format });
        keepAwake.activate(KEEP_AWAKE_TAG);
        const finalState = await runExport(request, abortController.signal);
        keepAwake.deactivate(KEEP_AWAKE_TAG);
        abortController = null;
        set(isResultDiscarded ? IDLE_STATE : finalState);
        await get().shareFile();
      },

      /** Opens the share sheet with the finished file, if there is one. */
      async shareFile() {
        const { file, format } = get();
        if (!file) {
          return;
        }
        const { mimeType, uti } = EXPORT_FORMATS[format];
        set({ hasShareFailed: false });
        try {
          await shareSheet.shareFile({ path: getExportPath(file.name), mimeType, uti });
        } catch {
          set({ hasShareFailed: true });
        }
      },

      cancel() {
        if (abortController) {
          abortController.abort();
          set({ status: 'cancelling' });
        }
      },

      /**
       * Returns to 'idle', after cancelling a running export. A finished file stays, because the
       * app that received it may still be reading it.
       */
      reset() {
        if (abortController) {
          isResultDiscarded = true;
          get().cancel();
        } else {
          set(IDLE_STATE);
        }
      },

      dispose: () => abortController?.abort(),
    };
  });
}
