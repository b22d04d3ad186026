import { createSignal, SAMPLE_RATE, TWO_PI } from '../../../scripts/sounds/blocks/signals';
import { measureLoudness } from '../../../scripts/sounds/loudness';

test('a full-scale 997 Hz sine measures -3.01 LUFS, the reference of ITU-R BS.1770', () => {
  const sine = createSignal(SAMPLE_RATE, (time) => Math.sin(TWO_PI * 997 * time));

  expect(measureLoudness(sine)).toBeCloseTo(-3.01, 1);
});
