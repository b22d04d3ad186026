const HISTORY_STEP_COUNT = 64;
/** Keeps time strictly increasing when an external clock jumps. */
const MIN_STEP_SECONDS = 0.02;

/**
 * Converts between timeline positions (fractional steps) and audio time. The map is linear between
 * its origins and continues at `stepSeconds` after the last one, so no error accumulates.
 */
export function createTempoMap(firstOrigin, initialStepSeconds) {
  let origins = [firstOrigin];
  let stepSeconds = initialStepSeconds;

  /** Returns the origin and the step duration that apply where `origin[field]` reaches `value`. */
  function findSpan(field, value) {
    let index = origins.length - 1;
    while (index > 0 && origins[index][field] > value) {
      index -= 1;
    }
    const origin = origins[index];
    const nextOrigin = origins[index + 1];
    const spanStepSeconds = nextOrigin
      ? (nextOrigin.time - origin.time) / (nextOrigin.position - origin.position)
      : stepSeconds;
    return { origin, spanStepSeconds };
  }

  function getTime(position) {
    const { origin, spanStepSeconds } = findSpan('position', position);
    return origin.time + (position - origin.position) * spanStepSeconds;
  }

  function getPosition(time) {
    const { origin, spanStepSeconds } = findSpan('time', time);
    return origin.position + (time - origin.time) / spanStepSeconds;
  }

  /** Makes `position` the last origin, at its present time. Earlier times do not change. */
  function truncateAt(position) {
    const lastOrigin = { position, time: getTime(position) };
    const oldestPosition = position - HISTORY_STEP_COUNT;
    origins = origins
      .filter((origin) => origin.position < position)
      .filter((_, index, earlier) => (earlier[index + 1] ?? lastOrigin).position > oldestPosition)
      .concat(lastOrigin);
    return lastOrigin;
  }

  return {
    getTime,
    getPosition,

    /** Changes the tempo from `position` on. */
    setTempo(position, newStepSeconds) {
      truncateAt(position);
      stepSeconds = newStepSeconds;
    },

    /** Stretches the step before `step` so that `step` falls on `time`, and sets the tempo after. */
    alignStep(step, time, newStepSeconds) {
      const previousOrigin = truncateAt(step - 1);
      origins.push({
        position: step,
        time: Math.max(time, previousOrigin.time + MIN_STEP_SECONDS),
      });
      stepSeconds = newStepSeconds;
    },
  };
}
