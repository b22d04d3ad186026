import { colord } from 'colord';
import {
  CONTROL_CHANGE,
  getMessageType,
  isNoteOff,
  isNoteOn,
  MAX_DATA_VALUE,
  SYSEX_END,
  SYSEX_START,
} from '../midiMessages';

const NOVATION_HEADER = [SYSEX_START, 0x00, 0x20, 0x29, 0x02];
const PROGRAMMER_MODE_COMMAND = 0x0e;
const LED_COMMAND = 0x03;
const RGB_LIGHTING_TYPE = 0x03;
const PAD_COUNT_PER_SIDE = 8;

const BRIGHTNESS_BY_LEVEL = { off: 0, faint: 0.03, dim: 0.14, normal: 0.5, bright: 1 };

const LANE_BUTTONS = { melody: 89, chords: 79, bass: 69, rhythm: 59 };
const ARROW_BUTTONS = { upperRows: 91, lowerRows: 92, previousPage: 93, nextPage: 94 };
const PRO_ARROW_BUTTONS = { upperRows: 80, lowerRows: 70, previousPage: 91, nextPage: 92 };

const BUTTON_GUIDE =
  'The top four buttons on the right choose the lane. Left and right turn the page; up and down reach all the melody rows. The teal button plays and stops.';

/** In programmer mode a pad's note and LED index is 10 × row + column, counted from 1. */
const getPadAddress = (column, row) => 10 * (row + 1) + column + 1;

function decodePad(bytes) {
  const column = (bytes[1] % 10) - 1;
  const row = Math.floor(bytes[1] / 10) - 1;
  const isPad = [column, row].every((index) => index >= 0 && index < PAD_COUNT_PER_SIDE);
  return isPad ? { type: isNoteOn(bytes) ? 'padPress' : 'padRelease', column, row } : null;
}

/** The LEDs wash pale colors out to white, so every hue is shown fully saturated. */
function encodeColor({ color, level }) {
  const { h, s } = colord(color).toHsv();
  const { r, g, b } = colord({ h, s: s === 0 ? 0 : 100, v: 100 }).toRgb();
  const scale = (BRIGHTNESS_BY_LEVEL[level] * MAX_DATA_VALUE) / 255;
  return [r, g, b].map((component) => Math.round(component * scale));
}

function createLaunchpadProfile({ name, deviceId, namePattern, portIndexes, buttons }) {
  const createSysex = (...data) => [...NOVATION_HEADER, deviceId, ...data, SYSEX_END];

  function decodeMessage(bytes) {
    if (isNoteOn(bytes) || isNoteOff(bytes)) {
      return decodePad(bytes);
    }
    const isButtonPress = getMessageType(bytes) === CONTROL_CHANGE && bytes[2] > 0;
    const command = Object.keys(buttons).find((key) => buttons[key] === bytes[1]);
    return isButtonPress && command ? { type: 'buttonPress', command } : null;
  }

  return {
    name,
    columnCount: PAD_COUNT_PER_SIDE,
    buttons,
    buttonGuide: BUTTON_GUIDE,
    matchesPort: (port) => namePattern.test(port.name) && port.portIndex === portIndexes.midi,
    matchesDawPort: (port) => namePattern.test(port.name) && port.portIndex === portIndexes.daw,
    enterMessages: [createSysex(PROGRAMMER_MODE_COMMAND, 1)],
    configurationMessages: [],
    leaveMessages: [createSysex(PROGRAMMER_MODE_COMMAND, 0)],
    createDecoder: () => decodeMessage,
    getPadAddress,
    encodeColor,
    // One message holds 81 LEDs, which is more than the 64 pads and 9 buttons in use.
    encodeLeds: (leds) => [
      createSysex(
        LED_COMMAND,
        ...leds.flatMap(({ address, colorBytes }) => [RGB_LIGHTING_TYPE, address, ...colorBytes])
      ),
    ],
  };
}

export const launchpadXProfile = createLaunchpadProfile({
  name: 'Launchpad X',
  deviceId: 0x0c,
  namePattern: /Launchpad X/i,
  portIndexes: { daw: 0, midi: 1 },
  buttons: { ...LANE_BUTTONS, ...ARROW_BUTTONS, play: 19 },
});

export const launchpadMiniProfile = createLaunchpadProfile({
  name: 'Launchpad Mini MK3',
  deviceId: 0x0d,
  namePattern: /Launchpad Mini MK3/i,
  portIndexes: { daw: 0, midi: 1 },
  buttons: { ...LANE_BUTTONS, ...ARROW_BUTTONS, play: 19 },
});

export const launchpadProProfile = createLaunchpadProfile({
  name: 'Launchpad Pro MK3',
  deviceId: 0x0e,
  namePattern: /Launchpad Pro MK3/i,
  portIndexes: { midi: 0, daw: 2 },
  buttons: { ...LANE_BUTTONS, ...PRO_ARROW_BUTTONS, play: 20 },
});
