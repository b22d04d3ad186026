import { useMemo } from 'react';
import { getSoundNames } from '../constants/sounds';
import { useServices } from '../contexts/ServicesContext';
import { useEditorStore, usePlaybackStore } from '../contexts/stores';
import { updateTrack } from '../music/jam';
import { createNote } from '../music/notes';
import { showToast } from '../services/showToast';
import { getModulo } from '../utils/math';

/** A pitched sound plays the tonic, which fits any loop. A drum set plays its kick and snare. */
const PREVIEW_ROWS = { melody: [0], chords: [0], bass: [0], rhythm: [0, 1] };
const PREVIEW_DURATION_STEPS = 4;

// Shared by every caller, because the held control column and the sound strip select together.
let latestRequestId = 0;
let stopPreviewCallbacks = [];

function createSoundSelection({ track, audioEngine, editorStore, playbackStore }) {
  const soundNames = getSoundNames(track);

  function previewSound(soundIndex) {
    const { jam } = editorStore.getState();
    const options = { soundIndex, durationSteps: PREVIEW_DURATION_STEPS };
    stopPreviewCallbacks.forEach((stopPreview) => stopPreview());
    stopPreviewCallbacks = PREVIEW_ROWS[track].map((row) =>
      playbackStore.getState().previewNote(createNote(jam, { track, step: 0, row }), options)
    );
  }

  /** A sound that fails here is loaded again, and the failure reported, when it is selected. */
  function preloadAdjacentSounds(soundIndex) {
    const indexes = [1, -1].map((offset) => getModulo(soundIndex + offset, soundNames.length));
    return Promise.allSettled(indexes.map((index) => audioEngine.loadSound(track, index)));
  }

  async function selectSound(soundIndex, { gestureId } = {}) {
    latestRequestId += 1;
    const requestId = latestRequestId;
    const jamId = editorStore.getState().jam.id;
    try {
      // The track keeps its sound until the new one is decoded, so the loop drops no note.
      await audioEngine.loadSound(track, soundIndex);
    } catch {
      showToast({
        type: 'error',
        title: `Couldn't load ${soundNames[soundIndex]}`,
        message: 'The lane keeps its sound. Try again.',
      });
      return;
    }
    const { jam, applyEdit } = editorStore.getState();
    if (requestId !== latestRequestId || jam?.id !== jamId) {
      return;
    }
    applyEdit((currentJam) => updateTrack(currentJam, track, { soundIndex }), { gestureId });
    previewSound(soundIndex);
    await preloadAdjacentSounds(soundIndex);
  }

  return { selectSound, previewSound, preloadAdjacentSounds };
}

/**
 * Returns the sound actions of `track`. `selectSound(soundIndex, { gestureId })` loads, switches
 * and previews; when loads overlap, the last call wins. `previewSound(soundIndex)` only previews.
 */
export function useSoundSelection(track) {
  const { audioEngine } = useServices();
  const editorStore = useEditorStore();
  const playbackStore = usePlaybackStore();
  return useMemo(
    () => createSoundSelection({ track, audioEngine, editorStore, playbackStore }),
    [track, audioEngine, editorStore, playbackStore]
  );
}
