import { findControllerProfile } from '../../services/midi/controllers/controllerProfiles';

const TRANSPORT_LABELS = { usb: 'USB', bluetooth: 'Bluetooth' };

const DISABLED_STATE_LABELS = {
  closed: 'Off',
  failed: 'Busy. Close other music apps, then switch it on.',
  disconnected: 'Disconnected',
};

/** Returns the device's name, followed by the port's when the device has several in `ports`. */
export function getPortTitle(port, ports) {
  const hasSeveralPorts = ports.some(({ name, portIndex }) => name === port.name && portIndex > 0);
  return hasSeveralPorts
    ? `${port.name} · ${port.portName || `Port ${port.portIndex + 1}`}`
    : port.name;
}

function getPortState(port) {
  if (!port.enabled) {
    return DISABLED_STATE_LABELS[port.status];
  }
  if (port.isReserved) {
    return findControllerProfile(port) ? 'Shows the grid' : 'Not in use';
  }
  return port.hasOutput ? 'Plays your lanes' : 'Input only';
}

export function getPortDescription(port) {
  return `${TRANSPORT_LABELS[port.transport]} · ${getPortState(port)}`;
}
