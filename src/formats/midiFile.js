import { writeMidi } from 'midi-file';
import { TRACK_LABELS } from '../constants/labels';
import { MAX_EXPORT_BAR_COUNT, STEPS_PER_BAR, STEPS_PER_BEAT } from '../constants/music';
import { SOUNDS } from '../constants/sounds';
import { getAudibleTracks } from '../music/jam';
import { getNoteEvents } from '../music/noteEvents';
import { getSectionLabel } from '../music/sections';
import { createSegments, getLoopSectionIds } from '../music/songOrder';
import { getSharpCount } from './midi/keySignature';

/** A text event that tells the importer that the track names are lane names. */
export const EXPORT_SIGNATURE = 'Made with Tonetile';

export const MICROSECONDS_PER_MINUTE = 60000000;

const TICKS_PER_BEAT = 960;
const TICKS_PER_STEP = TICKS_PER_BEAT / STEPS_PER_BEAT;
const VOLUME_CONTROLLER = 7;
const MAX_CONTROLLER_VALUE = 127;
const RELEASE_VELOCITY = 64;
const COMMON_TIME = { numerator: 4, denominator: 4, metronome: 24, thirtyseconds: 8 };

const convertStepsToTicks = (steps) => Math.round(steps * TICKS_PER_STEP);

/** `writeMidi` writes one byte per character, so it takes UTF-8 as a string of byte values. */
const encodeText = (text) => String.fromCharCode(...new TextEncoder().encode(text));

/** Ends the track at `endTick`, and sets each event's `deltaTime` from its absolute `tick`. */
function finishTrack(events, endTick) {
  const trackEvents = [...events, { type: 'endOfTrack', tick: endTick }];
  trackEvents.forEach((event, index) => {
    event.deltaTime = event.tick - (trackEvents[index - 1]?.tick ?? 0);
  });
  return trackEvents;
}

function createConductorEvents(jam, segments) {
  const microsecondsPerBeat = Math.round(MICROSECONDS_PER_MINUTE / jam.bpm);
  const scale = jam.scale === 'minor' ? 1 : 0;
  return [
    { type: 'trackName', tick: 0, text: encodeText(jam.name) },
    { type: 'text', tick: 0, text: EXPORT_SIGNATURE },
    { type: 'timeSignature', tick: 0, ...COMMON_TIME },
    { type: 'keySignature', tick: 0, key: getSharpCount(jam), scale },
    { type: 'setTempo', tick: 0, microsecondsPerBeat },
    ...segments.map(({ sectionId, startStep }) => ({
      type: 'marker',
      tick: convertStepsToTicks(startStep),
      text: getSectionLabel(sectionId),
    })),
  ];
}

function createSetupEvents(jam, track, channel) {
  const { soundIndex, volume } = jam.tracks[track];
  const value = Math.round(volume * MAX_CONTROLLER_VALUE);
  const events = [
    { type: 'trackName', tick: 0, text: TRACK_LABELS[track] },
    { type: 'controller', tick: 0, channel, controllerType: VOLUME_CONTROLLER, value },
  ];
  if (track === 'rhythm') {
    return events;
  }
  const programNumber = SOUNDS[track][soundIndex].midiProgram;
  return [...events, { type: 'programChange', tick: 0, channel, programNumber }];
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

function createNoteMessages(noteEvents, channel) {
  const presses = createKeyPresses(noteEvents);
  const noteOffs = presses.map(({ pitch, endTick }) => ({
    type: 'noteOff',
    tick: endTick,
    channel,
    noteNumber: pitch,
    velocity: RELEASE_VELOCITY,
  }));
  const noteOns = presses.map(({ pitch, velocity, startTick }) => ({
    type: 'noteOn',
    tick: startTick,
    channel,
    noteNumber: pitch,
    velocity,
  }));
  // The sort is stable, so a note-off precedes a note-on of the same tick and never swallows it.
  return noteOffs.concat(noteOns).sort((first, second) => first.tick - second.tick);
}

/**
 * Returns a type 1 Standard MIDI File: a conductor track, then one track per audible lane.
 * `sectionIds` repeat over `barCount` bars, which may end in a half bar.
 */
export function encodeMidiFile(jam, barCount, sectionIds = getLoopSectionIds(jam, 'song', 0)) {
  if (!Number.isInteger(barCount * 2) || barCount <= 0 || barCount > MAX_EXPORT_BAR_COUNT) {
    throw new RangeError(
      `barCount must be a multiple of 0.5 from 0.5 to ${MAX_EXPORT_BAR_COUNT}, received ${barCount}`
    );
  }
  const stepCount = barCount * STEPS_PER_BAR;
  const segments = createSegments(jam, sectionIds, stepCount);
  const noteEvents = getNoteEvents(jam, segments, 0, stepCount);
  const laneTracks = getAudibleTracks(jam).map((track) => {
    const channel = jam.tracks[track].midiChannel - 1;
    const trackEvents = noteEvents.filter((event) => event.track === track);
    return createSetupEvents(jam, track, channel).concat(createNoteMessages(trackEvents, channel));
  });
  const tracks = [createConductorEvents(jam, segments), ...laneTracks].map((events) =>
    finishTrack(events, convertStepsToTicks(stepCount))
  );
  return Uint8Array.from(
    writeMidi({ header: { format: 1, ticksPerBeat: TICKS_PER_BEAT }, tracks })
  );
}
