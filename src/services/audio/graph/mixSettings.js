import { getAudibleTracks, mapTracks } from '../../../music/jam';

/** The default volume, at which a fader has unity gain. */
const UNITY_VOLUME = 0.8;

/**
 * Returns what the graph needs from `jam`: { bpm, lanes: { [track]: { gain, ...effects } } }.
 * Lanes outside `audibleTracks` have zero gain.
 */
export function getMixSettings(jam, { bpm = jam.bpm, audibleTracks = getAudibleTracks(jam) } = {}) {
  const lanes = mapTracks((track) => {
    const { volume, effects } = jam.tracks[track];
    return { gain: audibleTracks.includes(track) ? (volume / UNITY_VOLUME) ** 2 : 0, ...effects };
  });
  return { bpm, lanes };
}
