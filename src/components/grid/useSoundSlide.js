import { useRef } from 'react';
import { getSoundNames } from '../../constants/sounds';
import { useSoundSelection } from '../../hooks/useSoundSelection';
import { clampNumber } from '../../utils/math';
import { useGrid } from './GridContext';

/** The distance that a finger slides to move by one sound. */
const SLIDE_DISTANCE_PER_SOUND = 22;

/**
 * Lets the finger that opened the sound strip keep sliding through the sounds: right or up for the
 * next, left or down for the previous. Returns `startSlide` and the held view's touch handlers.
 */
export function useSoundSlide(track) {
  const { editorStore } = useGrid();
  const { selectSound } = useSoundSelection(track);
  const touchRef = useRef({ distance: null, slide: null });

  const getSoundIndex = () => editorStore.getState().jam.tracks[track].soundIndex;

  function trackTouch({ nativeEvent }) {
    const [{ pageX, pageY }] = nativeEvent.changedTouches;
    const distance = pageX - pageY;
    const { slide } = touchRef.current;
    touchRef.current.distance = distance;
    if (!slide) {
      return;
    }
    const offset = Math.trunc((distance - slide.startDistance) / SLIDE_DISTANCE_PER_SOUND);
    const soundIndex = clampNumber(slide.startIndex + offset, 0, getSoundNames(track).length - 1);
    if (soundIndex !== slide.soundIndex) {
      slide.soundIndex = soundIndex;
      selectSound(soundIndex, { gestureId: slide });
    }
  }

  function endSlide() {
    touchRef.current = { distance: null, slide: null };
  }

  function startSlide() {
    const { distance } = touchRef.current;
    const soundIndex = getSoundIndex();
    if (distance !== null) {
      touchRef.current.slide = { startDistance: distance, startIndex: soundIndex, soundIndex };
    }
  }

  return {
    startSlide,
    touchHandlers: {
      onTouchStart: trackTouch,
      onTouchMove: trackTouch,
      onTouchEnd(event) {
        trackTouch(event);
        endSlide();
      },
      onTouchCancel: endSlide,
    },
  };
}
