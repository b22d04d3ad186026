import { getStepSeconds } from '../src/music/timing';
import { createEmitter } from '../src/utils/createEmitter';

const INITIAL_BPM = 120;

/** A plugin host's transport, with the controls that the host's own window would have. */
export function createFakeHostTransport() {
  const stateEmitter = createEmitter();
  let state = { isPlaying: false, bpm: INITIAL_BPM, position: 0, timestampMs: performance.now() };

  function getState() {
    const timestampMs = performance.now();
    const elapsedSeconds = state.isPlaying ? (timestampMs - state.timestampMs) / 1000 : 0;
    const position = state.position + elapsedSeconds / getStepSeconds(state.bpm);
    return { ...state, position, timestampMs };
  }

  function updateState(changes) {
    state = { ...getState(), ...changes };
    stateEmitter.emit(state);
  }

  return {
    getState,
    subscribe: stateEmitter.subscribe,

    play: () => updateState({ isPlaying: true }),
    stop: () => updateState({ isPlaying: false, position: 0 }),
    setBpm: (bpm) => updateState({ bpm }),
    /** Moves the host's playhead to `position`, in steps. */
    setPosition: (position) => updateState({ position }),
  };
}
