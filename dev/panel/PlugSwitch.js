import SwitchRow from '../../src/components/SwitchRow';

/** Plugs and unplugs a simulated USB `device`. */
export default function PlugSwitch({ panel, device, description }) {
  return (
    <SwitchRow
      title={`Plug in ${device.name}`}
      description={description}
      value={panel.connectedPorts.some(({ id }) => id === device.portId)}
      onValueChange={(isPlugged) => (isPlugged ? device.plug() : device.unplug())}
    />
  );
}
