/** Timers are coarse, so a step that is due this soon is reported now. */
const EARLY_TOLERANCE_SECONDS = 0.002;

/**
 * Calls `onStep(step, events)` at the moment at which each scheduled step is heard.
 * `getSecondsUntil(step)` is read afresh on every update, because the tempo can change.
 */
export function createStepNotifier({ getSecondsUntil, onStep }) {
  const eventsByStep = new Map();
  let lastReportedStep = -1;
  let timer = null;

  const isDue = (step) => getSecondsUntil(step) <= EARLY_TOLERANCE_SECONDS;

  function updateTimer() {
    clearTimeout(timer);
    const steps = [...eventsByStep.keys()];
    const dueSteps = steps.filter(isDue);
    const upcomingStep = steps[dueSteps.length];
    if (upcomingStep !== undefined) {
      timer = setTimeout(updateTimer, Math.round(getSecondsUntil(upcomingStep) * 1000));
    }
    if (dueSteps.length > 0) {
      // After a stall only the latest step is reported: pulses and haptics never come in a burst.
      lastReportedStep = dueSteps.at(-1);
      const events = eventsByStep.get(lastReportedStep);
      dueSteps.forEach((step) => eventsByStep.delete(step));
      onStep(lastReportedStep, events);
    }
  }

  return {
    update: updateTimer,
    stop: () => clearTimeout(timer),

    /** Sets or replaces the events of `step`. New steps must be added in order. */
    setEvents(step, events) {
      if (step > lastReportedStep) {
        eventsByStep.set(step, events);
      }
    },
  };
}
