import SwitchRow from '../../src/components/SwitchRow';
import ButtonRow from './ButtonRow';
import { getPickerProps, getSwitchProps } from './settingProps';
import TempoRow from './TempoRow';

/** Restarts the app in the Plugin view and drives the simulated host's transport. */
export default function HostControls({ panel }) {
  const { hostTransport, settings } = panel;
  return (
    <>
      <SwitchRow
        title="Run inside a host"
        description="Restarts the app in the Plugin view"
        {...getSwitchProps(panel, 'hasHost')}
      />
      <TempoRow title="Host tempo" {...getPickerProps(panel, 'hostBpm')} />
      <ButtonRow
        disabled={!settings.hasHost}
        actions={{ 'Host play': hostTransport.play, 'Host stop': hostTransport.stop }}
      />
    </>
  );
}
