import { STEPS_PER_BEAT } from '../../constants/music';

function isHapticStep(hapticSource, { sectionStep, events }) {
  if (hapticSource === 'beat') {
    return sectionStep % STEPS_PER_BEAT === 0;
  }
  if (hapticSource === 'accents') {
    return events.some((event) => event.note.accent);
  }
  return events.some((event) => event.track === hapticSource);
}

/** Plays the haptics that the preferences ask for. */
export function createHapticFeedback({ haptics, preferencesStore }) {
  return {
    /** Call at the moment at which the step is heard. */
    playStep(stepEvent) {
      const { haptics: isEnabled, hapticSource, hapticStrength } = preferencesStore.getState();
      if (isEnabled && isHapticStep(hapticSource, stepEvent)) {
        haptics.playImpact(hapticStrength);
      }
    },

    playTouchTick() {
      if (preferencesStore.getState().haptics) {
        haptics.playTick();
      }
    },
  };
}
