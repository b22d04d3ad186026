import { assert, integer, property } from 'fast-check';
import { MAX_BPM, MIN_BPM } from '../../../src/constants/music';
import { addTap, getTappedBpm, TAP_TIMEOUT_MS } from '../../../src/music/tapTempo';
import { createRange } from '../../../src/utils/math';

const getBpmAfterTaps = (timesMs) => getTappedBpm(timesMs.reduce(addTap, []));

test('one tap gives no tempo', () => {
  expect(getBpmAfterTaps([1000])).toBeNull();
});

test('even taps give their tempo, over the whole range', () => {
  assert(
    property(integer({ min: MIN_BPM, max: MAX_BPM }), (bpm) => {
      const timesMs = createRange(4).map((index) => (index * 60000) / bpm);

      expect(getBpmAfterTaps(timesMs)).toBe(bpm);
    })
  );
});

test('uneven taps give their mean tempo', () => {
  expect(getBpmAfterTaps([0, 470, 1020, 1480, 2000])).toBe(120);
});

test('a tap after the timeout starts a new sequence', () => {
  const lateTimeMs = 500 + TAP_TIMEOUT_MS + 1;

  expect(addTap([0, 500], lateTimeMs)).toEqual([lateTimeMs]);
});

test('old taps stop counting, so the tempo follows a change of pace', () => {
  const slowTimesMs = [0, 1000, 2000];
  const fastTimesMs = createRange(8).map((index) => 3000 + index * 400);

  expect(getBpmAfterTaps([...slowTimesMs, ...fastTimesMs])).toBe(150);
});

test.each([
  [0, MAX_BPM],
  [100, MAX_BPM],
  [1900, MIN_BPM],
])('an interval of %i ms is limited to %i BPM', (intervalMs, expectedBpm) => {
  expect(getBpmAfterTaps([0, intervalMs])).toBe(expectedBpm);
});
