import { TRACK_LABELS } from '../constants/labels';
import { MAX_EXPORT_BAR_COUNT, STEPS_PER_BAR, STEPS_PER_BEAT } from '../constants/music';
import { SOUNDS } from '../constants/sounds';
import { getAudibleTracks } from '../music/jam';
import { getNoteEvents } from '../music/noteEvents';
import { getSectionLabel } from '../music/sections';
import { createSegments, getLoopSectionIds } from '../music/songOrder';
import {
  EXPORT_SIGNATURE,
  MAX_DATA_VALUE,
  META_TYPE,
  MICROSECONDS_PER_MINUTE,
  STATUS,
} from './midi/fileConstants';
import { getSharpCount } from './midi/keySignature';
import {
  createMetaEvent,
  createTextEvent,
  createTrackWriter,
  encodeUnsignedInteger,
  writeMidiFile,
} from './midi/writeMidiFile';

const TICKS_PER_BEAT = 960;
const TICKS_PER_STEP = TICKS_PER_BEAT / STEPS_PER_BEAT;
const VOLUME_CONTROLLER = 7;
const RELEASE_VELOCITY = 64;

/** 4 beats of 1/2² note, a click every 24 clocks, and 8 thirty-second notes a beat. */
const COMMON_TIME_BYTES = [4, 2, 24, 8];

const convertStepsToTicks = (steps) => Math.round(steps * TICKS_PER_STEP);

function createConductorEvents(jam, segments) {
  const microsecondsPerBeat = Math.round(MICROSECONDS_PER_MINUTE / jam.bpm);
  const keySignatureBytes = [getSharpCount(jam) & 0xff, jam.scale === 'minor' ? 1 : 0];
  return [
    createTextEvent(0, META_TYPE.trackName, jam.name),
    createTextEvent(0, META_TYPE.text, EXPORT_SIGNATURE),
    createMetaEvent(0, META_TYPE.timeSignature, COMMON_TIME_BYTES),
    createMetaEvent(0, META_TYPE.keySignature, keySignatureBytes),
    createMetaEvent(0, META_TYPE.tempo, encodeUnsignedInteger(microsecondsPerBeat, 3)),
    ...segments.map(({ sectionId, startStep }) =>
      createTextEvent(convertStepsToTicks(startStep), META_TYPE.marker, getSectionLabel(sectionId))
    ),
  ];
}

function createSetupEvents(jam, track, channelIndex) {
  const { soundIndex, volume } = jam.tracks[track];
  const volumeValue = Math.round(volume * MAX_DATA_VALUE);
  const events = [
    createTextEvent(0, META_TYPE.trackName, TRACK_LABELS[track]),
    { tick: 0, bytes: [STATUS.controller | channelIndex, VOLUME_CONTROLLER, volumeValue] },
  ];
  if (track === 'rhythm') {
    return events;
  }
  const { midiProgram } = SOUNDS[track][soundIndex];
  return [...events, { tick: 0, bytes: [STATUS.programChange | channelIndex, midiProgram] }];
}

/**
 * Returns one { pitch, velocity, startTick, endTick } per key press. Two chords can share a pitch,
 * but a MIDI key is down only once: simultaneous presses merge, and a later press takes over.
 */
function createKeyPresses(noteEvents) {
  const presses = [];
  const lastPressByPitch = [];
  for (const { pitches, velocity, start, duration } of noteEvents) {
    const startTick = convertStepsToTicks(start);
    const noteEndTick = convertStepsToTicks(start + duration);
    for (const pitch of pitches) {
      const lastPress = lastPressByPitch[pitch];
      const endTick = Math.max(noteEndTick, lastPress?.endTick ?? 0);
      if (lastPress?.startTick === startTick) {
        lastPress.endTick = endTick;
        lastPress.velocity = Math.max(lastPress.velocity, velocity);
        continue;
      }
      if (lastPress) {
        lastPress.endTick = Math.min(lastPress.endTick, startTick);
      }
      lastPressByPitch[pitch] = { pitch, velocity, startTick, endTick };
      presses.push(lastPressByPitch[pitch]);
    }
  }
  return presses;
}

function createNoteMessages(noteEvents, channelIndex) {
  const presses = createKeyPresses(noteEvents);
  const noteOffs = presses.map(({ pitch, endTick }) => ({
    tick: endTick,
    bytes: [STATUS.noteOff | channelIndex, pitch, RELEASE_VELOCITY],
  }));
  const noteOns = presses.map(({ pitch, velocity, startTick }) => ({
    tick: startTick,
    bytes: [STATUS.noteOn | channelIndex, pitch, velocity],
  }));
  // The sort is stable, so a note-off precedes a note-on of the same tick and never swallows it.
  return noteOffs.concat(noteOns).sort((first, second) => first.tick - second.tick);
}

/**
 * Encodes a MIDI file in steps, so that a caller can yield between them: call `addSegment` with each
 * of `segments` in order, then `finishFile`. No note crosses the end of its segment.
 */
export function createMidiFileEncoder(jam, barCount, sectionIds) {
  if (!Number.isInteger(barCount * 2) || barCount <= 0 || barCount > MAX_EXPORT_BAR_COUNT) {
    throw new RangeError(
      `barCount must be a multiple of 0.5 from 0.5 to ${MAX_EXPORT_BAR_COUNT}, received ${barCount}`
    );
  }
  const stepCount = barCount * STEPS_PER_BAR;
  const segments = createSegments(jam, sectionIds, stepCount);
  const conductorWriter = createTrackWriter();
  conductorWriter.addEvents(createConductorEvents(jam, segments));
  const lanes = getAudibleTracks(jam).map((track) => {
    const channelIndex = jam.tracks[track].midiChannel - 1;
    const writer = createTrackWriter();
    writer.addEvents(createSetupEvents(jam, track, channelIndex));
    return { track, channelIndex, writer };
  });

  return {
    segments,

    addSegment(segment) {
      const noteEvents = getNoteEvents(jam, [segment], 0, stepCount);
      for (const { track, channelIndex, writer } of lanes) {
        const trackEvents = noteEvents.filter((event) => event.track === track);
        writer.addEvents(createNoteMessages(trackEvents, channelIndex));
      }
    },

    finishFile: () =>
      writeMidiFile([conductorWriter, ...lanes.map(({ writer }) => writer)], {
        ticksPerBeat: TICKS_PER_BEAT,
        endTick: convertStepsToTicks(stepCount),
      }),
  };
}

/**
 * Returns a type 1 Standard MIDI File: a conductor track, then one track per audible lane.
 * `sectionIds` repeat over `barCount` bars, which may end in a half bar.
 */
export function encodeMidiFile(jam, barCount, sectionIds = getLoopSectionIds(jam, 'song', 0)) {
  const { segments, addSegment, finishFile } = createMidiFileEncoder(jam, barCount, sectionIds);
  segments.forEach(addSegment);
  return finishFile();
}
