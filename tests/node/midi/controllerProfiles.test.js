import {
  createFakeLaunchpad,
  createFakeLinnStrument,
  LAUNCHPAD_MODELS,
} from '../../../dev/midiControllers.fake';
import { findControllerProfile } from '../../../src/services/midi/controllers/controllerProfiles';
import { createTestJam } from '../../support/jams';
import { advanceTime, parseHex, startWithController } from './startMidi';

test.each([
  ['Launchpad X', 1, 'Launchpad X'],
  ['Launchpad X', 0, undefined],
  ['Launchpad Mini MK3', 1, 'Launchpad Mini MK3'],
  ['Launchpad Pro MK3', 0, 'Launchpad Pro MK3'],
  ['Launchpad Pro MK3', 1, undefined],
  ['Launchpad Mini', 0, undefined],
  ['Launchpad Pro', 0, undefined],
  ['LinnStrument MIDI', 0, 'LinnStrument'],
])('%s, port %i, has the profile %s', (name, portIndex, expectedName) => {
  const profile = findControllerProfile({ name, portIndex, hasInput: true, hasOutput: true });

  expect(profile?.name).toBe(expectedName);
});

describe.each([
  { model: 'x', deviceId: '0C', playButton: [9, 1], nextPageButton: [4, 9] },
  { model: 'mini', deviceId: '0D', playButton: [9, 1], nextPageButton: [4, 9] },
  { model: 'pro', deviceId: '0E', playButton: [0, 2], nextPageButton: [2, 9] },
])('Launchpad $model', ({ model, deviceId, playButton, nextPageButton }) => {
  const header = `F0 00 20 29 02 ${deviceId}`;
  const startWithLaunchpad = () =>
    startWithController((midiPort) => createFakeLaunchpad(midiPort, LAUNCHPAD_MODELS[model]));

  test('enters programmer mode first', async () => {
    const { takeMessages } = await startWithLaunchpad();

    expect(takeMessages()[0]).toEqual(parseHex(`${header} 0E 01 F7`));
  });

  test('gets at most 81 LEDs in one message', async () => {
    const { takeMessages } = await startWithLaunchpad();

    const longestLength = Math.max(...takeMessages().map((bytes) => bytes.length));

    expect((longestLength - 8) / 5).toBeLessThanOrEqual(81);
  });

  test('leaves programmer mode when the mapping is turned off', async () => {
    const { preferencesStore, takeMessages } = await startWithLaunchpad();
    takeMessages();

    preferencesStore.getState().setPreferences({ surfaceController: false });

    expect(takeMessages()).toEqual([parseHex(`${header} 0E 00 F7`)]);
  });

  test('a press of the bottom left pad is answered with that one LED in red', async () => {
    const { controller, midiPort, takeMessages } = await startWithLaunchpad();
    takeMessages();

    midiPort.receiveBytes(controller.portId, parseHex('90 0B 7F'));

    expect(takeMessages()).toEqual([parseHex(`${header} 03 03 0B 40 00 00 F7`)]);
  });

  test('its play button starts playback', async () => {
    const { playbackStore, tapCell } = await startWithLaunchpad();

    tapCell(...playButton);

    expect(playbackStore.getState().isPlaying).toBe(true);
  });

  test('its right arrow turns the page', async () => {
    const { getNotes, tapCell } = await startWithLaunchpad();

    tapCell(...nextPageButton);
    tapCell(1, 1);

    expect(getNotes()).toMatchObject([{ step: 8 }]);
  });
});

describe('LinnStrument', () => {
  const startWithLinnStrument = (options) => startWithController(createFakeLinnStrument, options);
  const getModeBytes = (value) =>
    parseHex(`B0 63 01 B0 62 75 B0 06 00 B0 26 ${value} B0 65 7F B0 64 7F`);
  const getAnnouncement = (value) => parseHex(`B8 63 01 B8 62 75 B8 06 00 B8 26 ${value}`);

  test('enters User Firmware Mode first', async () => {
    const { takeMessages } = await startWithLinnStrument();

    expect(takeMessages().slice(0, 6).flat()).toEqual(getModeBytes('01'));
  });

  test('enables slides on all eight rows', async () => {
    const { takeMessages } = await startWithLinnStrument();

    const slideStatuses = takeMessages()
      .filter(([, control, value]) => control === 9 && value === 1)
      .map(([status]) => status);

    expect(slideStatuses).toEqual(parseHex('B0 B1 B2 B3 B4 B5 B6 B7'));
  });

  test('leaves User Firmware Mode when the mapping is turned off', async () => {
    const { preferencesStore, takeMessages } = await startWithLinnStrument();
    takeMessages();

    preferencesStore.getState().setPreferences({ surfaceController: false });

    expect(takeMessages().flat()).toEqual(getModeBytes('00'));
  });

  test('a press of column 16 in row 4 is answered with that one LED in orange', async () => {
    const { controller, midiPort, takeMessages } = await startWithLinnStrument();
    takeMessages();

    midiPort.receiveBytes(controller.portId, parseHex('94 10 64'));

    expect(takeMessages().flat()).toEqual(parseHex('B0 14 10 B0 15 04 B0 16 09'));
  });

  test('the seven notes of C major have seven colors', async () => {
    const rows = [0, 1, 2, 3, 4, 5, 6];
    const jam = createTestJam({ notes: rows.map((row) => ({ row })) });

    const { controller } = await startWithLinnStrument({ jam });

    expect(new Set(rows.map((row) => controller.getLedColor(1, row))).size).toBe(7);
  });

  test('an accent is white', async () => {
    const jam = createTestJam({ notes: [{ accent: true }] });

    const { controller } = await startWithLinnStrument({ jam });

    expect(controller.getLedColor(1, 0)).toBe('white');
  });

  test('a slide along a row draws one sustained note', async () => {
    const { controller, getNotes, midiPort } = await startWithLinnStrument();

    midiPort.receiveBytes(
      controller.portId,
      parseHex('92 03 64 B2 77 03 92 04 64 82 03 04 B2 77 04 92 05 64 82 04 05 82 05 00')
    );

    expect(getNotes()).toMatchObject([{ step: 2, row: 2, lengthSteps: 3 }]);
  });

  test('its switches choose the lane', async () => {
    const { getNotes, tapCell } = await startWithLinnStrument();

    tapCell(0, 4);
    tapCell(1, 0);

    expect(getNotes()).toMatchObject([{ track: 'rhythm' }]);
  });

  test('its rows switch toggles between the two halves of the melody lane', async () => {
    const { getNotes, tapCell } = await startWithLinnStrument();

    tapCell(0, 3);
    tapCell(1, 1);
    tapCell(0, 3);
    tapCell(1, 1);

    expect(getNotes().map(({ row }) => row)).toEqual([1, 8]);
  });

  test('the extra columns of the model 200 do nothing', async () => {
    const jam = createTestJam({ gridLength: 32 });
    const { getNotes, tapCell } = await startWithLinnStrument({ jam });

    tapCell(17, 0);

    expect(getNotes()).toEqual([]);
  });

  test('notes played after leaving the mode on the instrument are not edits', async () => {
    const { controller, getNotes, midiPort, tapCell } = await startWithLinnStrument();
    midiPort.receiveBytes(controller.portId, getAnnouncement('00'));

    tapCell(1, 0);

    expect(getNotes()).toEqual([]);
  });

  test('re-entering the mode on the instrument sends every LED again', async () => {
    const { controller, midiPort, takeMessages } = await startWithLinnStrument();
    await advanceTime(1000);
    takeMessages();

    midiPort.receiveBytes(controller.portId, getAnnouncement('01'));

    expect(takeMessages().filter(([, control]) => control === 22)).toHaveLength(16 * 8 + 7);
  });
});
