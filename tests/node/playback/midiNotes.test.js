import * as fc from 'fast-check';
import { GRID_LENGTHS, LOOP_MODES, TRACKS } from '../../../src/constants/music';
import { addNote, createNote } from '../../../src/music/notes';
import { setSectionLength, updateSection } from '../../../src/music/sections';
import {
  advanceTime,
  createNoteRow,
  createPlaybackHarness,
  createPlaybackJam,
  getStepMs,
  PORT_ID,
  STEP_MS,
} from './support/createPlaybackHarness';
import { getHeldNotes, getNoteMessages, getNoteOns } from './support/midiLog';

afterEach(() => jest.useRealTimers());

const createMidiHarness = (notes, preferences) =>
  createPlaybackHarness(createPlaybackJam({ notes }), { hasDevice: true, preferences });

/** Returns [type, time] for each message of one pitch. */
const getPitchHistory = (midiPort, expectedPitch) =>
  getNoteMessages(midiPort)
    .filter(({ pitch }) => pitch === expectedPitch)
    .map(({ type, timeMs }) => [type, timeMs]);

describe('notes out', () => {
  test('a note is timestamped to match its sound', async () => {
    const harness = await createMidiHarness([{ track: 'bass', step: 1, lengthSteps: 2 }]);

    await harness.playUntil(1000);

    const [{ startMs, endMs }] = harness.getStartedVoices();
    expect(getNoteMessages(harness.midiPort)).toMatchObject([
      { type: 'on', channel: 3, pitch: 36, timeMs: startMs },
      { type: 'off', channel: 3, pitch: 36, timeMs: endMs },
    ]);
  });

  test.each([
    ['an accent is a higher velocity', [{}, { row: 1, accent: true }], 'velocity', [88, 120]],
    ['a chord is three notes', [{ track: 'chords' }], 'pitch', [48, 52, 55]],
    ['a drum is its General MIDI note', [{ track: 'rhythm', row: 1 }], 'pitch', [38]],
    ['drums are on channel 10', [{ track: 'rhythm' }], 'channel', [10]],
  ])('%s', async (_title, notes, field, expectedValues) => {
    const harness = await createMidiHarness(notes);

    await harness.playUntil(10);

    expect(getNoteOns(harness.midiPort).map((message) => message[field])).toEqual(expectedValues);
  });

  test('between two touching notes on one row the note-off precedes the note-on', async () => {
    const harness = await createMidiHarness([{ lengthSteps: 4 }, { step: 4 }]);

    await harness.playUntil(1000);

    expect(getPitchHistory(harness.midiPort, 60)).toEqual([
      ['on', getStepMs(0)],
      ['off', getStepMs(4)],
      ['on', getStepMs(4)],
      ['off', getStepMs(5)],
    ]);
  });

  test('a tone shared by overlapping chords retriggers and lasts until the last one ends', async () => {
    const harness = await createMidiHarness([
      { track: 'chords', row: 0, lengthSteps: 8 },
      { track: 'chords', row: 2, step: 4, lengthSteps: 2 },
    ]);

    await harness.playUntil(1500);

    expect(getPitchHistory(harness.midiPort, 52)).toEqual([
      ['on', getStepMs(0)],
      ['off', getStepMs(4)],
      ['on', getStepMs(4)],
      ['off', getStepMs(8)],
    ]);
  });

  test('an edit neither repeats nor drops the other notes', async () => {
    const harness = await createMidiHarness([...createNoteRow({}), { track: 'bass', step: 2 }]);
    await harness.playUntil(1.5 * STEP_MS);

    harness.toggleCell({ track: 'bass', step: 2, row: 0 });
    await advanceTime(2 * STEP_MS);

    expect(getNoteOns(harness.midiPort).map(({ timeMs }) => timeMs)).toEqual(
      [0, 1, 2, 3].map(getStepMs)
    );
  });

  test('a device plugged in while playing gets notes from the next step', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ notes: createNoteRow({}) }));
    await harness.playUntil(1.5 * STEP_MS);

    harness.midiPort.plugDevice({ id: PORT_ID, name: 'Synth' });
    await advanceTime(STEP_MS);

    expect(getNoteOns(harness.midiPort)).toMatchObject([{ timeMs: getStepMs(2) }]);
  });
});

describe('MIDI only', () => {
  test('it silences notes and previews while an output is enabled', async () => {
    const harness = await createMidiHarness([{}], { midiOnly: true });

    await harness.playUntil(10);
    harness.playback.previewNote({ track: 'bass', row: 0, lengthSteps: 1 });

    expect(harness.audioEngine.voices).toEqual([]);
    expect(getNoteOns(harness.midiPort)).toHaveLength(2);
  });

  test('the sounds return on the next step when the device is unplugged', async () => {
    const harness = await createMidiHarness(createNoteRow({}), { midiOnly: true });
    await harness.playUntil(1.5 * STEP_MS);

    harness.midiPort.unplugDevice(PORT_ID);
    await advanceTime(STEP_MS);

    expect(harness.getStartTimesMs()).toEqual([getStepMs(2)]);
  });
});

describe('no note hangs', () => {
  test.each([
    ['Stop', ({ playback }) => playback.stop()],
    ['mute', ({ setTrackFields }) => setTrackFields('bass', { muted: true })],
    ['solo of another lane', ({ setTrackFields }) => setTrackFields('melody', { solo: true })],
    ['erasing', ({ toggleCell }) => toggleCell({ track: 'bass', step: 0, row: 0 })],
    ['a key change', ({ setJamFields }) => setJamFields({ keyRoot: 5 })],
    ['a channel change', ({ setTrackFields }) => setTrackFields('bass', { midiChannel: 5 })],
    ['backgrounding', ({ playback }) => playback.suspend()],
    ['an interruption', ({ audioEngine }) => audioEngine.interrupt()],
    ['closing the jam', ({ editorStore }) => editorStore.getState().openJam(null)],
  ])('%s in mid-note releases the original pitch and channel', async (_cause, act) => {
    const harness = await createMidiHarness([{ track: 'bass', lengthSteps: 16 }]);
    await harness.playUntil(2.5 * STEP_MS);

    act(harness);
    await advanceTime(STEP_MS);

    expect(getNoteMessages(harness.midiPort).slice(0, 2)).toMatchObject([
      { type: 'on', channel: 3, pitch: 36 },
      { type: 'off', channel: 3, pitch: 36 },
    ]);
  });

  const track = fc.constantFrom(...TRACKS);
  const cell = fc.record({ track, step: fc.nat(7), row: fc.nat(2) });
  const sectionId = fc.nat(1);
  const ARGUMENTS = {
    play: fc.constant(null),
    stop: fc.constant(null),
    undo: fc.constant(null),
    interrupt: fc.constant(null),
    stall: fc.integer({ min: 1, max: 900 }),
    toggleCell: cell,
    drawNote: fc.tuple(cell, fc.integer({ min: 1, max: 8 }), sectionId),
    preview: fc.tuple(cell, fc.boolean()),
    selectSection: sectionId,
    setSectionLength: fc.tuple(sectionId, fc.constantFrom(...GRID_LENGTHS)),
    setJamFields: fc.oneof(
      fc.record({ bpm: fc.integer({ min: 40, max: 240 }) }),
      fc.record({ swing: fc.constantFrom(0, 0.5, 1) }),
      fc.record({ keyRoot: fc.nat(11) }),
      fc.record({ loopMode: fc.constantFrom(...LOOP_MODES) })
    ),
    setTrackFields: fc.tuple(
      track,
      fc.oneof(
        fc.record({ muted: fc.boolean() }),
        fc.record({ solo: fc.boolean() }),
        fc.record({ midiChannel: fc.integer({ min: 1, max: 2 }) })
      )
    ),
  };
  const COMMANDS = {
    play: ({ playback }) => playback.play(),
    stop: ({ playback }) => playback.stop(),
    undo: ({ editorStore }) => editorStore.getState().undo(),
    interrupt: ({ audioEngine }) => audioEngine.interrupt(),
    stall: ({ stallThread }, durationMs) => stallThread(durationMs),
    toggleCell: ({ toggleCell }, target) => toggleCell(target),
    drawNote: ({ editJam }, [target, lengthSteps, id]) =>
      editJam((jam) =>
        updateSection(jam, id, (section) =>
          addNote(section, createNote(jam, { ...target, lengthSteps }))
        )
      ),
    preview({ playback, editorStore }, [target, isStoppedAtOnce]) {
      const stopPreview = playback.previewNote(createNote(editorStore.getState().jam, target));
      if (isStoppedAtOnce) {
        stopPreview();
      }
    },
    selectSection: ({ playback }, id) => playback.selectSection(id),
    setSectionLength: ({ editJam }, [id, lengthSteps]) =>
      editJam((jam) => setSectionLength(jam, id, lengthSteps)),
    setJamFields: ({ setJamFields }, fields) => setJamFields(fields),
    setTrackFields: ({ setTrackFields }, [name, fields]) => setTrackFields(name, fields),
  };
  const command = fc.oneof(
    ...Object.entries(ARGUMENTS).map(([name, argument]) =>
      fc.record({ name: fc.constant(name), argument, waitMs: fc.nat(300) })
    )
  );
  const INITIAL_NOTES = [
    { track: 'melody', lengthSteps: 4 },
    { track: 'melody', step: 4, lengthSteps: 12 },
    { track: 'chords', row: 0, lengthSteps: 7 },
    { track: 'chords', row: 2, step: 3, lengthSteps: 9 },
    { track: 'rhythm', lengthSteps: 16 },
  ];

  test('after any edits and transport changes every note-on has its note-off', async () => {
    const property = fc.asyncProperty(fc.array(command, { size: 'medium' }), async (commands) => {
      jest.useRealTimers();
      const harness = await createMidiHarness(INITIAL_NOTES);
      // The port's own safety net would hide a missing note-off.
      harness.midiPort.allNotesOff = () => {};
      await harness.playUntil(10);

      for (const { name, argument, waitMs } of commands) {
        await COMMANDS[name](harness, argument);
        await advanceTime(waitMs);
      }
      harness.playback.stop();
      await advanceTime(30000);

      const messageCount = getNoteMessages(harness.midiPort).length;
      expect(getHeldNotes(harness.midiPort)).toEqual([]);
      expect(getNoteOns(harness.midiPort)).toHaveLength(messageCount / 2);
    });

    await fc.assert(property);
  });
});
