import SwitchRow from '../../src/components/SwitchRow';
import ButtonRow from './ButtonRow';
import PlugSwitch from './PlugSwitch';
import { getPickerProps, getSwitchProps } from './settingProps';
import TempoRow from './TempoRow';

/** Sends MIDI clock, Start and Stop from the simulated synthesizer. */
export default function ClockControls({ panel }) {
  const { midiClock, settings, synth } = panel;
  return (
    <>
      <PlugSwitch panel={panel} device={synth} />
      <SwitchRow
        title="Run its clock"
        description="Needs “Follow clock” in MIDI Setup"
        {...getSwitchProps(panel, 'isClockEnabled')}
      />
      <TempoRow title="Clock tempo" {...getPickerProps(panel, 'clockBpm')} />
      <ButtonRow
        disabled={!settings.isClockEnabled}
        actions={{ 'Send Start': midiClock.sendStart, 'Send Stop': midiClock.sendStop }}
      />
    </>
  );
}
