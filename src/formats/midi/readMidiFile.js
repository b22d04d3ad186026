import { JamDataError } from '../JamDataError';
import { createByteReader } from './createByteReader';
import { HEADER_CHUNK_ID, TRACK_CHUNK_ID } from './fileConstants';
import { readTrackEvents } from './readTrackEvents';

// The parser of the midi-file package is not used: a negative length moves it backwards, so a
// damaged file can loop it until memory runs out, and it reads past the end without an error.

/** Above the fullest export of a jam. */
export const MAX_MIDI_NOTE_COUNT = 200000;

/** Far above any real arrangement. They bound the time and memory that a damaged file takes. */
export const MAX_MIDI_PART_COUNT = 1024;
export const MAX_MIDI_EVENT_COUNT = 50000;

const SEQUENTIAL_FORMAT = 2;
const TIME_CODE_FLAG = 0x8000;
const PITCH_COUNT = 128;

const decodeChunkId = (bytes) => String.fromCharCode(...bytes.subarray(0, 4));

export function isMidiFile(bytes) {
  return decodeChunkId(bytes) === HEADER_CHUNK_ID;
}

function assertCountLimit(name, count, maxCount) {
  if (count > maxCount) {
    throw new JamDataError('tooLarge', `${name} must be at most ${maxCount}, received ${count}`);
  }
}

function readChunk(reader) {
  const id = decodeChunkId(reader.readBytes(4));
  return { id, data: reader.readBytes(reader.readUnsignedInteger(4)) };
}

/** Returns the bytes of the next track. The standard tells readers to skip other chunk types. */
function readTrackChunk(reader) {
  let chunk = readChunk(reader);
  while (chunk.id !== TRACK_CHUNK_ID) {
    chunk = readChunk(reader);
  }
  return chunk.data;
}

/** Returns { ticksPerBeat }, or { ticksPerSecond } for a file that is timed in SMPTE frames. */
function decodeDivision(division) {
  const framesPerSecond = 0x100 - (division >> 8);
  const timing =
    division & TIME_CODE_FLAG
      ? { ticksPerSecond: framesPerSecond * (division & 0xff) }
      : { ticksPerBeat: division };
  if (timing.ticksPerSecond === 0 || timing.ticksPerBeat === 0) {
    throw new JamDataError('damaged', `division must count at least 1 tick, received ${division}`);
  }
  return timing;
}

/** Pairs note-ons with note-offs. A note-off ends the oldest held note of its pitch. */
function createNoteCollector() {
  const notesByChannel = new Map();
  const queuesByKey = new Map();

  function addNoteOn({ tick, channel, pitch, velocity }) {
    const key = channel * PITCH_COUNT + pitch;
    if (!notesByChannel.has(channel)) {
      notesByChannel.set(channel, []);
    }
    if (!queuesByKey.has(key)) {
      queuesByKey.set(key, { notes: [], endedCount: 0 });
    }
    const note = { pitch, velocity, startTick: tick, endTick: null };
    notesByChannel.get(channel).push(note);
    queuesByKey.get(key).notes.push(note);
  }

  function addNoteOff({ tick, channel, pitch }) {
    const queue = queuesByKey.get(channel * PITCH_COUNT + pitch);
    if (queue && queue.endedCount < queue.notes.length) {
      queue.notes[queue.endedCount].endTick = tick;
      queue.endedCount += 1;
    }
  }

  /** Ends the notes that are still held, and returns all notes by channel. */
  function finishNotes(endTick) {
    for (const { notes, endedCount } of queuesByKey.values()) {
      for (const note of notes.slice(endedCount)) {
        note.endTick = endTick;
      }
    }
    return notesByChannel;
  }

  return { addNoteOn, addNoteOff, finishNotes };
}

/** Adds one track's parts and other events to `sequence`. */
function readTrack(sequence, bytes, startTick) {
  const noteCollector = createNoteCollector();
  const trackEvents = [];
  const endTick = readTrackEvents(bytes, startTick, (event) => {
    if (event.type === 'noteOn') {
      sequence.noteCount += 1;
      assertCountLimit('noteCount', sequence.noteCount, MAX_MIDI_NOTE_COUNT);
      noteCollector.addNoteOn(event);
    } else if (event.type === 'noteOff') {
      noteCollector.addNoteOff(event);
    } else if (event.type === 'sustainPedal') {
      sequence.hasSustainPedal = true;
    } else if (event.type === 'pitchBend') {
      sequence.hasPitchBends = true;
    } else {
      trackEvents.push(event);
      sequence.events.push(event);
      assertCountLimit('events.length', sequence.events.length, MAX_MIDI_EVENT_COUNT);
    }
  });
  const name = trackEvents.find(({ type }) => type === 'trackName')?.text ?? '';
  const programs = getFirstPrograms(trackEvents);
  for (const [channel, notes] of noteCollector.finishNotes(endTick)) {
    sequence.parts.push({ name, channel, program: programs[channel], notes });
  }
  assertCountLimit('parts.length', sequence.parts.length, MAX_MIDI_PART_COUNT);
  sequence.name ??= name;
  sequence.endTick = Math.max(sequence.endTick, endTick);
}

/** Returns the first program that `events` select, indexed by channel. */
function getFirstPrograms(events) {
  const programs = [];
  for (const { type, channel, program } of events) {
    if (type === 'programChange') {
      programs[channel] ??= program;
    }
  }
  return programs;
}

/**
 * Reads a Standard MIDI File of format 0, 1 or 2 into a sequence:
 * { name, ticksPerBeat or ticksPerSecond, endTick, noteCount, hasSustainPedal, hasPitchBends,
 * events, parts }.
 *
 * A part is the notes of one channel in one track: { name, channel, program, notes }, with notes
 * { pitch, velocity, startTick, endTick } in start order. `events` are the others, in tick order.
 */
export function readMidiFile(bytes) {
  if (!isMidiFile(bytes)) {
    throw new JamDataError('notAJam', `bytes must start with ${HEADER_CHUNK_ID}`);
  }
  const reader = createByteReader(bytes);
  const headerReader = createByteReader(readChunk(reader).data);
  const format = headerReader.readUnsignedInteger(2);
  const trackCount = headerReader.readUnsignedInteger(2);
  const timing = decodeDivision(headerReader.readUnsignedInteger(2));

  const sequence = {
    ...timing,
    name: null,
    endTick: 0,
    noteCount: 0,
    hasSustainPedal: false,
    hasPitchBends: false,
    events: [],
    parts: [],
  };
  for (let trackIndex = 0; trackIndex < trackCount; trackIndex += 1) {
    const startTick = format === SEQUENTIAL_FORMAT ? sequence.endTick : 0;
    readTrack(sequence, readTrackChunk(reader), startTick);
  }
  sequence.events.sort((first, second) => first.tick - second.tick);

  // Some files select every program in a setup track.
  const programs = getFirstPrograms(sequence.events);
  for (const part of sequence.parts) {
    part.program ??= programs[part.channel] ?? null;
  }
  return sequence;
}
