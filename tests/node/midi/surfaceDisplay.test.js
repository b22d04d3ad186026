import { colord } from 'colord';
import { createFakeLaunchpad } from '../../../dev/midiControllers.fake';
import { setBpm, updateJam } from '../../../src/music/jam';
import { getNoteColor } from '../../../src/music/noteColors';
import { addTestNotes, createTestJam } from '../../support/jams';
import { advanceTime, startMidi, startWithController } from './startMidi';

const BASS_BUTTON = [9, 6];
const PAD_COLUMNS = [1, 2, 3, 4, 5, 6, 7, 8];
const TOP_ROW = 8;

const startWithJam = (jam) => startWithController(createFakeLaunchpad, { jam });
const getLedHsv = (controller, column, row) => colord(controller.getLedColor(column, row)).toHsv();

/** Returns the column whose top pad is white, or undefined. */
const getPlayheadColumn = (controller) =>
  PAD_COLUMNS.find(
    (column) =>
      controller.getLedColor(column, TOP_ROW) && getLedHsv(controller, column, TOP_ROW).s === 0
  );

/** Plays until the timeline's `step` is being heard. */
async function playUntilStep({ playbackStore }, step) {
  playbackStore.getState().play();
  while (playbackStore.getState().getPosition() < step + 0.5) {
    await advanceTime(10);
  }
}

describe('LEDs', () => {
  test('a pad has the hue of its note', async () => {
    const jam = createTestJam({ keyRoot: 4, notes: [{ step: 1, row: 2 }] });

    const { controller, getNotes } = await startWithJam(jam);

    const screenHue = colord(getNoteColor(jam, getNotes()[0])).hue();
    expect(Math.abs(getLedHsv(controller, 2, 3).h - screenHue)).toBeLessThanOrEqual(2);
  });

  test('an accent is brighter than a note, which is brighter than its sustain', async () => {
    const notes = [
      { step: 0, accent: true },
      { step: 1, lengthSteps: 2 },
    ];

    const { controller } = await startWithJam(createTestJam({ notes }));

    const [accent, start, sustain] = [1, 2, 3].map((column) => getLedHsv(controller, column, 1).v);
    expect(accent).toBeGreaterThan(start);
    expect(start).toBeGreaterThan(sustain);
  });

  test('a key change on screen recolors the pads', async () => {
    const { controller, editorStore } = await startWithJam(createTestJam({ notes: [{}] }));

    editorStore.getState().applyEdit((jam) => updateJam(jam, { keyRoot: 4 }));

    expect(getLedHsv(controller, 1, 1).h).toBe(120);
  });

  test('an edit that changes no LED sends nothing', async () => {
    const { editorStore, takeMessages } = await startWithJam(createTestJam({ notes: [{}] }));
    takeMessages();

    editorStore.getState().applyEdit((jam) => setBpm(jam, 90));

    expect(takeMessages()).toEqual([]);
  });

  test('a lane button shows that lane', async () => {
    const notes = [{ step: 1 }, { track: 'bass', step: 2 }];
    const { controller, tapCell } = await startWithJam(createTestJam({ notes }));

    tapCell(...BASS_BUTTON);

    expect(controller.getLedColor(2, 1)).toBeNull();
    expect(controller.getLedColor(3, 1)).not.toBeNull();
  });

  test('the pads go dark when the jam closes', async () => {
    const { controller, editorStore } = await startWithJam(createTestJam({ notes: [{}] }));

    editorStore.getState().openJam(null);

    expect(controller.getLedColor(1, 1)).toBeNull();
  });
});

describe('the playhead', () => {
  test('is on the step being heard', async () => {
    const midi = await startWithJam();

    await playUntilStep(midi, 5);

    expect(getPlayheadColumn(midi.controller)).toBe(6);
  });

  test('sends only the two columns that change', async () => {
    const midi = await startWithJam();
    await playUntilStep(midi, 1);
    midi.takeMessages();

    await playUntilStep(midi, 2);

    expect(midi.takeMessages().map((bytes) => (bytes.length - 8) / 5)).toEqual([16]);
  });

  test('turns the page', async () => {
    const midi = await startWithJam();

    await playUntilStep(midi, 9);

    expect(getPlayheadColumn(midi.controller)).toBe(2);
  });

  test('stops turning pages once a pad is pressed', async () => {
    const midi = await startWithJam();
    await playUntilStep(midi, 2);
    midi.tapCell(1, 1);

    await playUntilStep(midi, 9);

    expect(getPlayheadColumn(midi.controller)).toBeUndefined();
  });

  test('leads a pad press to the section that is playing', async () => {
    const jam = addTestNotes(createTestJam({ loopMode: 'song', notes: [{}] }), [{}], 3);
    const midi = await startWithJam(jam);
    await playUntilStep(midi, 17);

    midi.tapCell(4, 4);

    expect(midi.getNotes(3)).toHaveLength(2);
  });

  test('disappears on stop', async () => {
    const midi = await startWithJam();
    await playUntilStep(midi, 2);

    midi.playbackStore.getState().stop();

    expect(getPlayheadColumn(midi.controller)).toBeUndefined();
  });
});

describe('the mapping', () => {
  test('leaves a controller alone until it is turned on', async () => {
    const { midiPort } = startMidi();

    createFakeLaunchpad(midiPort).plug();
    await advanceTime(0);

    expect(midiPort.sentMessages).toEqual([]);
  });

  test("keeps the jam's notes off the controller", async () => {
    const midi = await startWithJam(createTestJam({ notes: [{}] }));

    await playUntilStep(midi, 2);

    expect(midi.takeMessages().filter(([status]) => status !== 0xf0)).toEqual([]);
  });

  test("keeps the jam's notes off the controller's DAW port", async () => {
    const midi = await startWithJam(createTestJam({ notes: [{}] }));

    await playUntilStep(midi, 2);

    expect(midi.midiPort.sentMessages.filter(({ portId }) => portId === 'LPX DAW')).toEqual([]);
  });

  test('restores the normal mode when its port is switched off', async () => {
    const { controller, midiStore } = await startWithJam();

    midiStore.getState().setPortEnabled(controller.portId, false);

    expect(controller.isMapped()).toBe(false);
  });

  test('restores the normal mode in the background', async () => {
    const { controller, midiStore } = await startWithJam();

    midiStore.getState().suspend();

    expect(controller.isMapped()).toBe(false);
  });

  test('is shown again on return from the background', async () => {
    const { controller, midiStore } = await startWithJam(createTestJam({ notes: [{ step: 1 }] }));
    midiStore.getState().suspend();

    midiStore.getState().resume();

    expect(controller.getLedColor(2, 1)).not.toBeNull();
  });

  test('is shown again after a reconnection', async () => {
    const { controller } = await startWithJam(createTestJam({ notes: [{ step: 1 }] }));
    controller.unplug();

    controller.plug();
    await advanceTime(0);

    expect(controller.getLedColor(2, 1)).not.toBeNull();
  });
});
