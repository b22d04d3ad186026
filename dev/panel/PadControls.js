import { useState } from 'react';
import SegmentedControl from '../../src/components/SegmentedControl';
import { createRange } from '../../src/utils/math';
import PadSurface from './PadSurface';
import PlugSwitch from './PlugSwitch';

const LAUNCHPAD_INDEXES = createRange(9).map((index) => index + 1);

/** `value` is the controller's key in the panel store. */
const MODELS = [
  {
    value: 'launchpad',
    label: 'Launchpad X',
    columns: LAUNCHPAD_INDEXES,
    rows: LAUNCHPAD_INDEXES,
    isButton: (column, row) => column === 9 || row === 9,
  },
  {
    value: 'linnStrument',
    label: 'LinnStrument',
    columns: createRange(17),
    rows: createRange(8),
    isButton: (column) => column === 0,
  },
];

/** Plugs in a simulated surface controller and shows its pads. */
export default function PadControls({ panel }) {
  const [modelName, setModelName] = useState(MODELS[0].value);
  const controller = panel[modelName];
  return (
    <>
      <SegmentedControl label="Model" options={MODELS} value={modelName} onChange={setModelName} />
      <PlugSwitch
        panel={panel}
        device={controller}
        description="Needs “Paint from pads” in MIDI Setup. Drag along a row to sustain."
      />
      <PadSurface
        key={modelName}
        controller={controller}
        layout={MODELS.find(({ value }) => value === modelName)}
      />
    </>
  );
}
