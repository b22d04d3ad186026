import { createStore } from 'zustand/vanilla';
import { mapTracks } from '../../music/jam';
import { getSectionId, isSectionFilled } from '../../music/sections';

const MAX_UNDO_DEPTH = 500;

/** Returns `snapshot` with the fields of `jam` that are outside the undo history. */
function restoreSnapshot(snapshot, jam) {
  const tracks = mapTracks((track) => {
    const { muted, solo } = jam.tracks[track];
    return { ...snapshot.tracks[track], muted, solo };
  });
  return { ...snapshot, name: jam.name, loopMode: jam.loopMode, tracks };
}

function getFirstFilledSectionId(jam) {
  const section = jam?.sections.find(isSectionFilled);
  return section ? getSectionId(section) : 0;
}

/** Holds the open jam (null when none is open), the section being edited and the undo history. */
export function createEditorStore({ clock }) {
  let lastGestureId = null;

  const stampJam = (jam) => ({ ...jam, updatedAt: new Date(clock.getEpochMs()).toISOString() });

  return createStore((set, get) => {
    function moveThroughHistory(sourceName, targetName) {
      const { jam, [sourceName]: source, [targetName]: target } = get();
      const entry = source.at(-1);
      if (!entry) {
        return;
      }
      lastGestureId = null;
      set({
        jam: stampJam(restoreSnapshot(entry.jam, jam)),
        // Showing the edited section makes a change of notes visible.
        sectionId: entry.jam.sections === jam.sections ? get().sectionId : entry.sectionId,
        [sourceName]: source.slice(0, -1),
        [targetName]: [...target, { jam, sectionId: entry.sectionId }],
      });
    }

    return {
      jam: null,
      sectionId: 0,
      undoStack: [],
      redoStack: [],

      openJam(jam) {
        lastGestureId = null;
        set({ jam, sectionId: getFirstFilledSectionId(jam), undoStack: [], redoStack: [] });
      },

      selectSection(sectionId) {
        set({ sectionId });
      },

      /**
       * Replaces the jam with `edit(jam)` as an undo step. Consecutive edits with the same
       * `gestureId` (any unique value) form one step. `sectionId` is the section that undo shows.
       */
      applyEdit(edit, { gestureId = null, sectionId = get().sectionId } = {}) {
        const { jam, undoStack } = get();
        const editedJam = edit(jam);
        if (editedJam === jam) {
          return;
        }
        const isSameGesture = gestureId !== null && gestureId === lastGestureId;
        lastGestureId = gestureId;
        set({
          jam: stampJam(editedJam),
          undoStack: isSameGesture
            ? undoStack
            : [...undoStack, { jam, sectionId }].slice(-MAX_UNDO_DEPTH),
          redoStack: [],
        });
      },

      /** Changes the name, mute, solo or loop mode: saved, but no undo step and no new date. */
      applyUntrackedEdit(edit) {
        set({ jam: edit(get().jam) });
      },

      undo: () => moveThroughHistory('undoStack', 'redoStack'),
      redo: () => moveThroughHistory('redoStack', 'undoStack'),
    };
  });
}
