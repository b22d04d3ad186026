const TRANSPORT_LABELS = { usb: 'USB', bluetooth: 'Bluetooth' };

/** Returns the device's name, followed by the port's when the device has several in `ports`. */
export function getPortTitle(port, ports) {
  const hasSeveralPorts = ports.some(({ name, portIndex }) => name === port.name && portIndex > 0);
  return hasSeveralPorts
    ? `${port.name} · ${port.portName || `Port ${port.portIndex + 1}`}`
    : port.name;
}

function getPortUse({ status, isController, hasOutput }) {
  if (status === 'open' || status === 'opening') {
    const use = hasOutput ? 'Plays your lanes' : 'Input only';
    return isController ? 'Shows the grid' : use;
  }
  return {
    closed: 'Off',
    failed: 'Busy. Close other music apps, then switch it on.',
    disconnected: 'Disconnected',
  }[status];
}

export function getPortDescription(port) {
  return `${TRANSPORT_LABELS[port.transport]} · ${getPortUse(port)}`;
}
