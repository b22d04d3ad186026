import { useCallback } from 'react';
import { useFrameCallback } from 'react-native-reanimated';
import { useGrid } from './GridContext';

/** The share of its error that the playhead corrects per frame. It hides audio-clock jitter. */
const CORRECTION_RATIO = 0.1;
const MAX_SMOOTHED_ERROR_STEPS = 1;

/**
 * While mounted, advances `playPosition` on every frame of the UI thread from the latest anchor, so
 * the picture keeps time through a stall of JavaScript. Date.now is the clock both threads share.
 */
export default function PlayheadClock() {
  const { playAnchor, playPosition } = useGrid().motion;

  const advancePlayhead = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      const anchor = playAnchor.get();
      if (anchor === null) {
        return;
      }
      const exactPosition = anchor.position + (Date.now() - anchor.epochMs) / anchor.stepMs;
      const smoothPosition = playPosition.get() + (timeSincePreviousFrame ?? 0) / anchor.stepMs;
      const error = exactPosition - smoothPosition;
      const ratio = Math.abs(error) > MAX_SMOOTHED_ERROR_STEPS ? 1 : CORRECTION_RATIO;
      playPosition.set(Math.max(0, smoothPosition + error * ratio));
    },
    [playAnchor, playPosition]
  );
  useFrameCallback(advancePlayhead);

  return null;
}
