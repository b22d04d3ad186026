import { createEmitter } from '../src/utils/createEmitter';

/**
 * Simulated surface controllers. They interpret the bytes that the fake MIDI port sends, as the
 * manufacturers document them, and share no code with the app's profiles. A cell is addressed by
 * the device's own `column` and `row` numbers, with the lowest row at the bottom.
 */

const PRESS_VELOCITY = 100;

export const LAUNCHPAD_MODELS = {
  x: { name: 'Launchpad X', deviceId: 0x0c, portNames: ['LPX DAW', 'LPX MIDI'] },
  mini: {
    name: 'Launchpad Mini MK3',
    deviceId: 0x0d,
    portNames: ['LPMiniMK3 DAW', 'LPMiniMK3 MIDI'],
  },
  pro: {
    name: 'Launchpad Pro MK3',
    deviceId: 0x0e,
    portNames: ['LPProMK3 MIDI', 'LPProMK3 DIN', 'LPProMK3 DAW'],
  },
};

const LINNSTRUMENT_COLORS = {
  1: 'red',
  2: 'yellow',
  3: 'lime',
  4: 'cyan',
  5: 'blue',
  6: 'magenta',
  8: 'white',
  9: 'orange',
  10: 'greenyellow',
  11: 'hotpink',
};

/** `interpretBytes(bytes, surface)` updates `surface.isMapped` and the `surface.leds` map. */
function createFakeSurface({ midiPort, ports, portId, interpretBytes, encodeTouch }) {
  const emitter = createEmitter();
  const surface = { isMapped: false, leds: new Map() };

  midiPort.subscribeToOutput((message) => {
    if (message.portId === portId) {
      interpretBytes(message.bytes, surface);
      emitter.emit();
    }
  });

  return {
    portId,
    subscribe: emitter.subscribe,
    plug: () => ports.forEach(midiPort.plugDevice),
    unplug: () => midiPort.unplugDevice(...ports.map(({ id }) => id)),
    /** True in the Launchpad's programmer mode or the LinnStrument's User Firmware Mode. */
    isMapped: () => surface.isMapped,
    /** Returns a CSS color, or null for an unlit LED. */
    getLedColor: (column, row) =>
      (surface.isMapped && surface.leds.get(`${column} ${row}`)) || null,
    pressCell: (column, row) => midiPort.receiveBytes(portId, encodeTouch(column, row, true)),
    releaseCell: (column, row) => midiPort.receiveBytes(portId, encodeTouch(column, row, false)),
  };
}

/** Pads are columns and rows 1 to 8. Buttons surround them. */
export function createFakeLaunchpad(midiPort, { name, deviceId, portNames } = LAUNCHPAD_MODELS.x) {
  const header = [0xf0, 0x00, 0x20, 0x29, 0x02, deviceId];
  const ports = portNames.map((portName, portIndex) => ({
    id: portName,
    name,
    portName,
    portIndex,
  }));

  function interpretBytes(bytes, surface) {
    if (!header.every((byte, index) => bytes[index] === byte)) {
      return;
    }
    const [command, ...data] = bytes.slice(header.length, -1);
    if (command === 0x0e) {
      surface.isMapped = data[0] === 1;
      surface.leds.clear();
    }
    while (command === 0x03 && data[0] === 0x03) {
      const [, index, ...rgb] = data.splice(0, 5);
      const color = rgb.some(Boolean) ? `rgb(${rgb.map((value) => value * 2).join(', ')})` : null;
      surface.leds.set(`${index % 10} ${Math.floor(index / 10)}`, color);
    }
  }

  function encodeTouch(column, row, isPressed) {
    const isPad = [column, row].every((index) => index >= 1 && index <= 8);
    return [isPad ? 0x90 : 0xb0, 10 * row + column, isPressed ? PRESS_VELOCITY : 0];
  }

  const portId = portNames.find((portName) => portName.endsWith('MIDI'));
  return {
    name,
    ...createFakeSurface({ midiPort, ports, portId, interpretBytes, encodeTouch }),
  };
}

/** Pads are columns 1 to 16 of rows 0 to 7. Column 0 holds the switches. */
export function createFakeLinnStrument(midiPort) {
  const port = { id: 'LinnStrument MIDI', name: 'LinnStrument MIDI' };
  const controlValues = {};

  function interpretBytes([status, control, value], surface) {
    if (status !== 0xb0) {
      return;
    }
    controlValues[control] = value;
    if (control === 38 && controlValues[99] * 128 + controlValues[98] === 245) {
      surface.isMapped = value === 1;
      surface.leds.clear();
    }
    if (control === 22) {
      surface.leds.set(`${controlValues[20]} ${controlValues[21]}`, LINNSTRUMENT_COLORS[value]);
    }
  }

  const encodeTouch = (column, row, isPressed) =>
    isPressed ? [0x90 | row, column, PRESS_VELOCITY] : [0x80 | row, column, 0];

  return {
    name: 'LinnStrument',
    ...createFakeSurface({ midiPort, ports: [port], portId: port.id, interpretBytes, encodeTouch }),
  };
}
