import { getNoteColor } from '../../../music/noteColors';
import { getNoteVelocity } from '../../../music/noteEvents';
import { getChordName, getChordNumeral, getDrumPad } from '../../../music/noteNames';
import { fadeTouchedNote, raiseMeter, showTouchedNote } from './gridMotion';

/** What the player hears, sees and feels under a painting finger. */
export function createTouchFeedback(grid) {
  const { editorStore, playbackStore, preferencesStore, boardStore, motion } = grid;
  let stopPreview = null;

  return {
    /** `target` is the touch's location, and `position` is the finger's { x, y } on the board. */
    playNote(note, target, position) {
      const { jam } = editorStore.getState();
      const { tooltips, contrastBoost } = preferencesStore.getState();
      const playback = playbackStore.getState();
      stopPreview?.();
      stopPreview = playback.previewNote(note);
      playback.playTouchTick();
      raiseMeter(motion, note.track, getNoteVelocity(note));
      const color = getNoteColor(jam, note, { contrastBoost });
      showTouchedNote(motion, { ...target.getNoteFrame(note), color });
      if (note.track === 'rhythm' && tooltips) {
        boardStore
          .getState()
          .showCallout({ ...position, text: getDrumPad(jam, note.row).fullName });
      }
    },

    nameChord({ chordVariant }, position) {
      const { jam } = editorStore.getState();
      const text = `${getChordName(jam, chordVariant)} · ${getChordNumeral(jam, chordVariant)}`;
      boardStore.getState().showCallout({ ...position, text });
      fadeTouchedNote(motion);
    },

    releaseNote: () => fadeTouchedNote(motion),

    cancelNote() {
      stopPreview?.();
      fadeTouchedNote(motion);
    },
  };
}
