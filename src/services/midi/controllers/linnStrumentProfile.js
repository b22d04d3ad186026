import { colord } from 'colord';
import { createRange } from '../../../utils/math';
import { CONTROL_CHANGE, getChannelIndex, isNoteOff, isNoteOn } from '../midiMessages';

/** The width of the model 128. The model 200 leaves its last nine columns unused. */
const COLUMN_COUNT = 16;
const ROW_COUNT = 8;
const SWITCH_COLUMN = 0;

const NRPN_CONTROLS = { parameterMsb: 99, parameterLsb: 98, valueMsb: 6, valueLsb: 38 };
const RPN_CONTROLS = { parameterMsb: 101, parameterLsb: 100 };
const USER_FIRMWARE_MODE_PARAMETER = 245;
const MODE_ANNOUNCEMENT_STATUS = CONTROL_CHANGE | 8;
const SLIDE_CONTROL = 9;
const LED_CONTROLS = { column: 20, row: 21, color: 22 };

const OFF_COLOR_CODE = 7;
const WHITE_COLOR_CODE = 8;
/** In descending order of hue, so that a hue between two colors takes the higher one. */
const HUE_COLOR_CODES = [
  { hue: 360, code: 1 },
  { hue: 330, code: 11 },
  { hue: 300, code: 6 },
  { hue: 240, code: 5 },
  { hue: 180, code: 4 },
  { hue: 120, code: 3 },
  { hue: 90, code: 10 },
  { hue: 60, code: 2 },
  { hue: 30, code: 9 },
  { hue: 0, code: 1 },
];
const HUE_STEP_DEGREES = 30;

const getCellAddress = (deviceColumn, row) => deviceColumn * ROW_COUNT + row;

/** The switch in row 0 is Global Settings, which the firmware keeps for itself. */
const buttons = {
  melody: getCellAddress(SWITCH_COLUMN, 7),
  chords: getCellAddress(SWITCH_COLUMN, 6),
  bass: getCellAddress(SWITCH_COLUMN, 5),
  rhythm: getCellAddress(SWITCH_COLUMN, 4),
  toggleRows: getCellAddress(SWITCH_COLUMN, 3),
  nextPage: getCellAddress(SWITCH_COLUMN, 2),
  play: getCellAddress(SWITCH_COLUMN, 1),
};

function createModeMessages(value) {
  return [
    [CONTROL_CHANGE, NRPN_CONTROLS.parameterMsb, USER_FIRMWARE_MODE_PARAMETER >> 7],
    [CONTROL_CHANGE, NRPN_CONTROLS.parameterLsb, USER_FIRMWARE_MODE_PARAMETER & 0x7f],
    [CONTROL_CHANGE, NRPN_CONTROLS.valueMsb, 0],
    [CONTROL_CHANGE, NRPN_CONTROLS.valueLsb, value],
    [CONTROL_CHANGE, RPN_CONTROLS.parameterMsb, 0x7f],
    [CONTROL_CHANGE, RPN_CONTROLS.parameterLsb, 0x7f],
  ];
}

/** In User Firmware Mode the channel is the row and the note is the column. */
function decodeCell(bytes) {
  const row = getChannelIndex(bytes);
  const deviceColumn = bytes[1];
  if (row >= ROW_COUNT || deviceColumn > COLUMN_COUNT) {
    return null;
  }
  if (deviceColumn !== SWITCH_COLUMN) {
    return { type: isNoteOn(bytes) ? 'padPress' : 'padRelease', column: deviceColumn - 1, row };
  }
  const address = getCellAddress(deviceColumn, row);
  const command = Object.keys(buttons).find((key) => buttons[key] === address);
  return isNoteOn(bytes) && command ? { type: 'buttonPress', command } : null;
}

function createDecoder() {
  const controlValues = {};

  /** The player can leave and re-enter the mode on the instrument, which announces it as an NRPN. */
  function decodeModeChange([, control, value]) {
    controlValues[control] = value;
    const parameter =
      (controlValues[NRPN_CONTROLS.parameterMsb] << 7) | controlValues[NRPN_CONTROLS.parameterLsb];
    const isModeChange =
      control === NRPN_CONTROLS.valueLsb && parameter === USER_FIRMWARE_MODE_PARAMETER;
    return isModeChange ? { type: 'modeChange', isActive: value === 1 } : null;
  }

  return (bytes) => {
    if (bytes[0] === MODE_ANNOUNCEMENT_STATUS) {
      return decodeModeChange(bytes);
    }
    return isNoteOn(bytes) || isNoteOff(bytes) ? decodeCell(bytes) : null;
  };
}

/** The LEDs have a fixed palette and one brightness, so white stands for the bright level. */
function encodeColor({ color, level }) {
  const { h, s } = colord(color).toHsv();
  if (level === 'off' || level === 'faint') {
    return [OFF_COLOR_CODE];
  }
  if (level === 'bright' || s === 0) {
    return [WHITE_COLOR_CODE];
  }
  const roundedHue = Math.round(h / HUE_STEP_DEGREES) * HUE_STEP_DEGREES;
  const distances = HUE_COLOR_CODES.map(({ hue }) => Math.abs(hue - roundedHue));
  return [HUE_COLOR_CODES[distances.indexOf(Math.min(...distances))].code];
}

export const linnStrumentProfile = {
  name: 'LinnStrument',
  columnCount: COLUMN_COUNT,
  buttons,
  buttonGuide:
    'The top four switches on the left choose the lane. The next three switch the melody rows, turn the page, and play or stop. You can also slide along a row to sustain.',
  matchesPort: (port) => /LinnStrument/i.test(port.name),
  matchesDawPort: () => false,
  enterMessages: createModeMessages(1),
  // In slide mode the next cell's note-on precedes the last cell's note-off, like a held pad.
  configurationMessages: createRange(ROW_COUNT).map((row) => [
    CONTROL_CHANGE | row,
    SLIDE_CONTROL,
    1,
  ]),
  leaveMessages: createModeMessages(0),
  createDecoder,
  getPadAddress: (column, row) => getCellAddress(column + 1, row),
  encodeColor,
  encodeLeds: (leds) =>
    leds.flatMap(({ address, colorBytes }) => [
      [CONTROL_CHANGE, LED_CONTROLS.column, Math.floor(address / ROW_COUNT)],
      [CONTROL_CHANGE, LED_CONTROLS.row, address % ROW_COUNT],
      [CONTROL_CHANGE, LED_CONTROLS.color, ...colorBytes],
    ]),
};
