import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { usePlayback, usePlaybackStore } from '../../contexts/stores';
import { findSegment } from '../../music/songOrder';
import { getSongOutline } from './songOutline';

/**
 * Plays `jam` without opening it, until the screen is left. `songStep` is a shared value that holds
 * the heard position. `page` is the playing page, or the cover while stopped.
 */
export function useAudition(jam) {
  const playbackStore = usePlaybackStore();
  const isAuditioning = usePlayback((state) => state.isAuditioning);
  const { stepCount, pages, coverPage } = getSongOutline(jam);
  const songStep = useSharedValue(0);
  const [playingPage, setPlayingPage] = useState(pages[0]);

  useEffect(() => {
    if (!isAuditioning) {
      return undefined;
    }
    let frameId;
    function followPosition() {
      const step = Math.max(0, playbackStore.getState().getPosition()) % stepCount;
      songStep.set(step);
      setPlayingPage(findSegment(pages, step));
      frameId = requestAnimationFrame(followPosition);
    }
    followPosition();
    return () => cancelAnimationFrame(frameId);
  }, [isAuditioning, pages, playbackStore, songStep, stepCount]);

  const stopAudition = useCallback(() => {
    if (playbackStore.getState().isAuditioning) {
      playbackStore.getState().stop();
    }
  }, [playbackStore]);

  useFocusEffect(useCallback(() => stopAudition, [stopAudition]));

  return {
    isAuditioning,
    songStep,
    page: isAuditioning ? playingPage : coverPage,
    toggleAudition: () =>
      isAuditioning ? stopAudition() : playbackStore.getState().startAudition(jam),
  };
}
