/** Records haptics instead of playing them. Times are in performance.now() milliseconds. */
export function createFakeHaptics() {
  const impacts = [];
  const ticks = [];
  return {
    impacts,
    ticks,
    playImpact: (strength) => impacts.push({ strength, timeMs: performance.now() }),
    playTick: () => ticks.push({ timeMs: performance.now() }),
  };
}
