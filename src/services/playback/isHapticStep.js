import { STEPS_PER_BEAT } from '../../constants/music';

/** Returns true if a step that is being heard vibrates for `hapticSource`, of HAPTIC_SOURCES. */
export function isHapticStep(hapticSource, { sectionStep, events }) {
  if (hapticSource === 'beat') {
    return sectionStep % STEPS_PER_BEAT === 0;
  }
  if (hapticSource === 'accents') {
    return events.some((event) => event.note.accent);
  }
  return events.some((event) => event.track === hapticSource);
}
