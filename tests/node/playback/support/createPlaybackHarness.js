import { createStore } from 'zustand/vanilla';
import { createFakeAudioEngine } from '../../../../dev/audioEngine.fake';
import { createFakeHaptics } from '../../../../dev/haptics.fake';
import { createFakeHostTransport } from '../../../../dev/hostTransport.fake';
import { createFakeKeepAwake } from '../../../../dev/keepAwake.fake';
import { createFakeMidiPort } from '../../../../dev/midiPort.fake';
import { DEFAULT_PREFERENCES } from '../../../../src/constants/preferences';
import { updateJam, updateTrack } from '../../../../src/music/jam';
import { toggleNote } from '../../../../src/music/notes';
import { updateSection } from '../../../../src/music/sections';
import { createEditorStore } from '../../../../src/services/editor/createEditorStore';
import { createPlaybackStore } from '../../../../src/services/playback/createPlaybackStore';
import { createRange } from '../../../../src/utils/math';
import { createTestJam } from '../../../support/jams';

export const PORT_ID = 'synth';
/** The duration of a step at the 120 BPM of createPlaybackJam. */
export const STEP_MS = 125;
/** The time from Play to step 0. */
export const START_DELAY_MS = 50;

export const createPlaybackJam = (fields) => createTestJam({ bpm: 120, ...fields });

/** Returns one note with `fields` on each of 16 steps. */
export const createNoteRow = (fields) => createRange(16).map((step) => ({ ...fields, step }));

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/**
 * Creates the playback store on fakes and fake timers, with `jam` open. Both clocks start at 0.
 * Options: `preferences`, `hasDevice` (plugs in a MIDI device) and `hasHost`.
 */
export async function createPlaybackHarness(jam, { preferences, hasDevice, hasHost } = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const getTimerMs = performance.now.bind(performance);
  let stalledMs = 0;
  performance.now = () => getTimerMs() + stalledMs;

  const clock = { getEpochMs: () => Date.now(), getMonotonicMs: () => performance.now() };
  const services = {
    clock,
    audioEngine: createFakeAudioEngine(),
    midiPort: createFakeMidiPort({ clock }),
    hostTransport: hasHost ? createFakeHostTransport() : undefined,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    showToast: jest.fn(),
    editorStore: createEditorStore({ clock }),
    preferencesStore: createStore(() => ({ ...DEFAULT_PREFERENCES, ...preferences })),
  };
  const { audioEngine, midiPort, editorStore, preferencesStore } = services;
  const store = createPlaybackStore(services);
  const playback = store.getState();
  const heardSteps = [];
  playback.subscribeToSteps((step) => heardSteps.push({ ...step, timeMs: performance.now() }));
  editorStore.getState().openJam(jam);
  if (hasDevice) {
    midiPort.plugDevice({ id: PORT_ID, name: 'Synth', transport: 'usb' });
  }
  await advanceTime(0);

  const editJam = (edit) => editorStore.getState().applyEdit(edit);
  /** Returns the voices that have started, in order, with their times in milliseconds. */
  const getStartedVoices = () =>
    audioEngine.voices
      .filter((voice) => voice.startTime <= audioEngine.getCurrentTime())
      .map((voice) => ({
        ...voice,
        startMs: roundMs(voice.startTime * 1000),
        endMs: roundMs(voice.endTime * 1000),
      }))
      .sort((first, second) => first.startTime - second.startTime);

  return {
    ...services,
    store,
    playback,
    heardSteps,
    editJam,
    getStartedVoices,
    getStartTimesMs: () => getStartedVoices().map((voice) => voice.startMs),
    setJamFields: (fields) => editJam((openJam) => updateJam(openJam, fields)),
    setTrackFields: (track, fields) => editJam((openJam) => updateTrack(openJam, track, fields)),
    setPreferences: (changes) => preferencesStore.setState(changes),

    toggleCell: (cell, sectionId = 0) =>
      editJam((openJam) =>
        updateSection(openJam, sectionId, (section) => toggleNote(openJam, section, cell))
      ),

    /** Starts playback and runs to `offsetMs` after the start of step 0. */
    async playUntil(offsetMs) {
      await playback.play();
      await advanceTime(START_DELAY_MS + offsetMs);
    },

    /** Advances both clocks without running a timer, as a blocked JavaScript thread does. */
    stallThread(durationMs) {
      stalledMs += durationMs;
    },
  };
}

/** Removes floating-point error, to a microsecond. */
export const roundMs = (timeMs) => Math.round(timeMs * 1000) / 1000;

/** Returns the time of `step` at 120 BPM after a Play at time 0. */
export const getStepMs = (step) => roundMs(START_DELAY_MS + step * STEP_MS);
