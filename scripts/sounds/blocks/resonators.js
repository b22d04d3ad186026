import { MAX_PARTIAL_HZ } from './oscillators.js';
import { SAMPLE_RATE, TWO_PI } from './signals.js';

const MAX_METAL_PARTIAL_HZ = 18000;

/** Adds a sine that falls by 60 dB in `seconds`, computed as a two-pole recurrence. */
function addPartial(signal, { hz, level, seconds }) {
  const angle = (TWO_PI * hz) / SAMPLE_RATE;
  const radius = 1000 ** (-1 / (seconds * SAMPLE_RATE));
  const feedback = 2 * radius * Math.cos(angle);
  let previousValue = 0;
  let value = level * radius * Math.sin(angle);
  for (let frame = 1; frame < signal.length; frame += 1) {
    signal[frame] += value;
    const nextValue = feedback * value - radius * radius * previousValue;
    previousValue = value;
    value = nextValue;
  }
}

function renderPartials(note, partials, maxHz) {
  const signal = new Float64Array(note.frameCount);
  for (const partial of partials.filter(({ hz }) => hz < maxHz)) {
    addPartial(signal, partial);
  }
  return signal;
}

/** A struck object. Each of `modes` is [frequency ratio, level, seconds to fall by 60 dB]. */
export function renderModes(note, modes, fundamentalHz = note.frequency) {
  const partials = modes.map(([ratio, level, seconds]) => ({
    hz: ratio * fundamentalHz,
    level,
    seconds,
  }));
  return renderPartials(note, partials, MAX_PARTIAL_HZ);
}

/**
 * A plucked or struck string, as the sum of its modes.
 *
 * - `position`: where it is excited, as a fraction of its length. Modes with a node there vanish.
 * - `rolloff`: mode n has the level n^-rolloff. A soft finger is near 2, a hard pick near 1.
 * - `seconds`: the decay time of a low mode. At `dampingHz` it is half of that.
 * - `stiffness`: the inharmonicity coefficient, which stretches the upper modes.
 * - `cents`: detunes the string, for the unisons of a piano.
 */
export function renderString(
  note,
  { position, rolloff, seconds, dampingHz, stiffness = 0, cents = 0, level = 1 }
) {
  const frequency = note.frequency * 2 ** (cents / 1200);
  const partials = Array.from({ length: MAX_PARTIAL_HZ / frequency }, (_, index) => {
    const mode = index + 1;
    const hz = mode * frequency * Math.sqrt((1 + stiffness * mode ** 2) / (1 + stiffness));
    const excitation = Math.sin(Math.PI * mode * position) / Math.sin(Math.PI * position);
    return {
      hz,
      // The random polarity spreads the modes' energy over the cycle, which lowers the peak.
      level: (level * excitation * (mode > 2 && note.getRandom() < 0.5 ? -1 : 1)) / mode ** rolloff,
      seconds: seconds / (1 + (hz / dampingHz) ** 1.5),
    };
  });
  return renderPartials(note, partials, MAX_PARTIAL_HZ);
}

/** A metal plate: `modeCount` random modes from `lowHz` up, of which the higher decay sooner. */
export function renderPlate(note, { lowHz, highHz = MAX_METAL_PARTIAL_HZ, modeCount, seconds }) {
  const partials = Array.from({ length: modeCount }, () => {
    const height = note.getRandom();
    return {
      hz: lowHz * (highHz / lowHz) ** height,
      level: ((2 * note.getRandom() - 1) * Math.sqrt(3)) / Math.sqrt(modeCount),
      seconds: seconds * (1 - 0.5 * height) * (0.7 + 0.6 * note.getRandom()),
    };
  });
  return renderPartials(note, partials, MAX_METAL_PARTIAL_HZ);
}
