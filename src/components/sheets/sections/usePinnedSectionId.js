import { useState } from 'react';
import { useEditor, usePlayback } from '../../../contexts/stores';

/**
 * Returns the editor's `sectionId`, frozen during playback. The editor follows the playing section,
 * which would change a control's target between the user's look and tap.
 */
export function usePinnedSectionId() {
  const sectionId = useEditor((state) => state.sectionId);
  const isPlaying = usePlayback((state) => state.isPlaying);
  const [pinnedSectionId, setPinnedSectionId] = useState(sectionId);
  if (!isPlaying && pinnedSectionId !== sectionId) {
    setPinnedSectionId(sectionId);
  }
  return pinnedSectionId;
}
