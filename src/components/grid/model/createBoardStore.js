import { createStore } from 'zustand/vanilla';
import { mapTracks } from '../../../music/jam';

const CALLOUT_DURATION_MS = 1200;

/** The Grid's own state, which is not saved with the jam. */
export function createBoardStore() {
  let calloutTimer = null;

  return createStore((set, get) => ({
    enlargedTrack: null,
    /** Per track, the lowest row that the user panned to. */
    firstRows: mapTracks(() => 0),
    /** { sectionId, track, notes } while a finger draws: the lane as it will be on release. */
    draft: null,
    /** { text, x, y }: a name shown briefly at a point of the board. */
    callout: null,
    isHelpOn: false,

    setEnlargedTrack: (enlargedTrack) => set({ enlargedTrack }),
    setHelpOn: (isHelpOn) => set({ isHelpOn }),

    setFirstRow(track, firstRow) {
      if (get().firstRows[track] !== firstRow) {
        set({ firstRows: { ...get().firstRows, [track]: firstRow } });
      }
    },

    setDraft(draft) {
      if (get().draft !== draft) {
        set({ draft });
      }
    },

    showCallout(callout) {
      clearTimeout(calloutTimer);
      calloutTimer = setTimeout(() => set({ callout: null }), CALLOUT_DURATION_MS);
      set({ callout });
    },
  }));
}
