import {
  Easing,
  makeMutable,
  ReduceMotion,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../constants/gestures';
import { STEPS_PER_BEAT, TRACKS } from '../../../constants/music';
import { getAudibleTracks, mapTracks } from '../../../music/jam';
import { getNoteColor } from '../../../music/noteColors';
import { ACCENT_VELOCITY, getNoteVelocity } from '../../../music/noteEvents';
import { getEndStep, getTrackNotes } from '../../../music/notes';
import { getSection } from '../../../music/sections';

const METER_ATTACK_MS = 70;
const METER_RELEASE_MS = 450;
const SUSTAIN_LEVEL_RATIO = 0.6;

/** Meters and fades carry information, so they also run under Reduce Motion. */
function createTiming(toValue, duration, easing = Easing.linear) {
  return withTiming(toValue, { duration, easing, reduceMotion: ReduceMotion.Never });
}

/** Creates the shared values that move the Grid on the UI thread, with no React render. */
export function createGridMotion() {
  return {
    /** { position, epochMs, stepMs } of the last step that was heard, or null while stopped. */
    playAnchor: makeMutable(null),
    /** The timeline step that is heard now. */
    playPosition: makeMutable(0),
    /** { sectionId, startStep, beat } of the playing segment, or null while stopped. */
    playingSegment: makeMutable(null),
    /** The `playPosition` at which a finger stopped the view, or null. */
    frozenPosition: makeMutable(null),
    /** The section step at the left edge of a view that is not scrolling. */
    panStep: makeMutable(0),
    /** Per track, an object from row to the { step, lengthSteps, color } that sounds there. */
    soundingNotes: mapTracks(() => makeMutable({})),
    /** Per track, the meter level from 0 to 1. */
    levels: mapTracks(() => makeMutable(0)),
    /** The { left, top, width, height, color } of the note under the finger, on the board. */
    touchedNote: makeMutable({ left: 0, top: 0, width: 0, height: 0, color: 'transparent' }),
    touchedNoteOpacity: makeMutable(0),
  };
}

export function raiseMeter(motion, track, velocity) {
  motion.levels[track].set(
    withSequence(
      ReduceMotion.Never,
      createTiming(velocity / ACCENT_VELOCITY, METER_ATTACK_MS),
      createTiming(0, METER_RELEASE_MS, Easing.in(Easing.quad))
    )
  );
}

export function showTouchedNote(motion, touchedNote) {
  motion.touchedNote.set(touchedNote);
  motion.touchedNoteOpacity.set(1);
}

/** Fades over the double-tap timeout, so that an erased note that returns does not flicker. */
export function fadeTouchedNote(motion) {
  motion.touchedNoteOpacity.set(createTiming(0, DOUBLE_TAP_TIMEOUT_MS));
}

function showSoundingNotes(motion, jam, track, notes, sectionStep) {
  const notesByRow = {};
  let velocity = 0;
  for (const note of notes) {
    if (note.step <= sectionStep && sectionStep < getEndStep(note)) {
      const { step, lengthSteps } = note;
      notesByRow[note.row] = { step, lengthSteps, color: getNoteColor(jam, note) };
      const ratio = step === sectionStep ? 1 : SUSTAIN_LEVEL_RATIO;
      velocity = Math.max(velocity, getNoteVelocity(note) * ratio);
    }
  }
  motion.soundingNotes[track].set(notesByRow);
  if (velocity > 0) {
    raiseMeter(motion, track, velocity);
  }
}

/** Drives `motion` from the steps that are heard. Returns a function that stops it. */
export function animatePlayback({ motion, editorStore, playbackStore, isFocused }) {
  function handleStep({ step, sectionId, sectionStep }) {
    const { jam } = editorStore.getState();
    const { getPosition, getStepSeconds } = playbackStore.getState();
    const stepMs = getStepSeconds() * 1000;
    motion.playAnchor.set({ position: getPosition(), epochMs: Date.now(), stepMs });
    const beat = Math.floor(sectionStep / STEPS_PER_BEAT);
    motion.playingSegment.set({ sectionId, startStep: step - sectionStep, beat });
    const section = getSection(jam, sectionId);
    const audibleTracks = getAudibleTracks(jam);
    for (const track of TRACKS) {
      const notes = audibleTracks.includes(track) ? getTrackNotes(section, track) : [];
      showSoundingNotes(motion, jam, track, notes, sectionStep);
    }
  }

  // After a stop the position stays, because the scrolling pages are drawn until React commits.
  function handlePlayingChange({ isPlaying }, previous) {
    if (isPlaying !== previous.isPlaying) {
      motion.playAnchor.set(null);
      motion.playingSegment.set(null);
    }
    if (isPlaying && !previous.isPlaying) {
      motion.playPosition.set(Math.max(0, playbackStore.getState().getPosition()));
    }
  }

  const unsubscribers = [
    playbackStore.getState().subscribeToSteps((step) => isFocused() && handleStep(step)),
    playbackStore.subscribe(handlePlayingChange),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
