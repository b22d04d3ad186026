import OptionRow from '../../src/components/OptionRow';
import Stepper from '../../src/components/Stepper';
import { MAX_BPM, MIN_BPM } from '../../src/constants/music';

const TEMPO_STEP_BPM = 5;

/** Sets the tempo of a simulated clock or host. */
export default function TempoRow({ title, value, onChange }) {
  return (
    <OptionRow
      title={title}
      accessory={
        <Stepper
          label={title.toLowerCase()}
          value={value}
          minimum={MIN_BPM}
          maximum={MAX_BPM}
          step={TEMPO_STEP_BPM}
          onChange={onChange}
        />
      }
    />
  );
}
