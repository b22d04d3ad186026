import { writeMidi } from 'midi-file';

export const TICKS_PER_STEP = 120;

/** Returns touching notes of `lengthSteps`, one per element. An array of pitches is a chord. */
export function createNoteRun(pitches, lengthSteps = 4, firstStep = 0) {
  return pitches.flatMap((chord, index) =>
    [chord].flat().map((pitch) => ({ pitch, step: firstStep + index * lengthSteps, lengthSteps }))
  );
}

export function createTempoEvent(bpm, step = 0) {
  return { type: 'setTempo', step, microsecondsPerBeat: Math.round(60000000 / bpm) };
}

function createTrack(events) {
  let previousTick = 0;
  return [...events]
    .sort((first, second) => first.step - second.step)
    .map((event) => {
      const deltaTime = Math.round(event.step * TICKS_PER_STEP) - previousTick;
      previousTick += deltaTime;
      return { ...event, deltaTime };
    })
    .concat({ type: 'endOfTrack', deltaTime: 0 });
}

function createPartEvents({ name, channel, program, notes }) {
  const common = { channel: channel - 1, step: 0 };
  return [
    ...(name ? [{ ...common, type: 'trackName', text: name }] : []),
    ...(program === undefined
      ? []
      : [{ ...common, type: 'programChange', programNumber: program }]),
    ...notes.map(({ pitch, step, lengthSteps = 1 }) => ({
      ...common,
      type: 'noteOff',
      step: step + lengthSteps,
      noteNumber: pitch,
      velocity: 0,
    })),
    ...notes.map(({ pitch, step, velocity = 80 }) => ({
      ...common,
      type: 'noteOn',
      step,
      noteNumber: pitch,
      velocity,
    })),
  ];
}

/**
 * Returns a type 1 MIDI file. A part is { notes, name, channel, program } and a note is
 * { pitch, step, lengthSteps, velocity }. `events` are midi-file events with a `step`.
 */
export function createMidiBytes(parts, events = []) {
  const partEvents = parts.map((part, index) => createPartEvents({ channel: index + 1, ...part }));
  const header = { format: 1, ticksPerBeat: 4 * TICKS_PER_STEP };
  return Uint8Array.from(writeMidi({ header, tracks: [events, ...partEvents].map(createTrack) }));
}

/** Returns a MIDI file around raw `tracks` of bytes, for what a writer cannot produce. */
export function createRawMidiBytes(tracks, { format = 1, division = 96 } = {}) {
  const header = Buffer.alloc(6);
  [format, tracks.length, division].forEach((value, index) =>
    header.writeUInt16BE(value, 2 * index)
  );
  const chunks = [createChunk('MThd', header), ...tracks.map((data) => createChunk('MTrk', data))];
  return Uint8Array.from(Buffer.concat(chunks));
}

export function createChunk(id, data) {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(data.length);
  return Buffer.concat([Buffer.from(id), length, Buffer.from(data)]);
}

/** Returns eight bars for four players, with chromatic notes, sevenths and a tempo change. */
export function createBandMidiBytes() {
  const tune = [76, 74, 72, 71, 69, 68, 69, 72, 77, 76, 74, 72, 74, 79, 76, 71];
  const chords = [
    [57, 60, 64],
    [53, 57, 60, 64],
    [55, 59, 62],
    [52, 55, 59, 62],
  ];
  const roots = [33, 33, 45, 40, 41, 41, 36, 41, 43, 43, 38, 43, 40, 40, 35, 40];
  const beat = [[36, 42], 42, [38, 42], 42, [36, 51], [36, 42], [38, 42], 46];
  const repeatValues = (values, count) => Array.from({ length: count }, () => values).flat();
  return createMidiBytes(
    [
      { program: 73, notes: createNoteRun(repeatValues(tune, 4), 2) },
      { program: 48, notes: createNoteRun(repeatValues(chords, 4), 8) },
      { program: 33, notes: createNoteRun(repeatValues(roots, 4), 2) },
      { channel: 10, notes: [...createNoteRun(repeatValues(beat, 8), 2), { pitch: 71, step: 0 }] },
    ],
    [createTempoEvent(104), createTempoEvent(90, 112)]
  );
}
