import { CLOSED_HAT_ROW, OPEN_HAT_ROW } from '../../../constants/drumSets';
import { mapTracks } from '../../../music/jam';
import { getStopFrame } from './voice';

/** How many tones of a lane sound at once. A chord counts as three. */
const TONE_LIMITS = { melody: 8, chords: 12, bass: 4, rhythm: 8 };

function isChokedBy(voice, newVoice) {
  return (
    newVoice.track === 'rhythm' &&
    newVoice.row === CLOSED_HAT_ROW &&
    voice.row === OPEN_HAT_ROW &&
    voice.startFrame < newVoice.startFrame
  );
}

const countTones = (voices) => voices.reduce((count, voice) => count + voice.toneCount, 0);

/**
 * Applies the voice limits and the hat choke, live and in exports. Returns `addVoice(voice)`, which
 * takes voices in compareVoices order and sets the `cutFrame` of those that each one displaces.
 */
export function createVoiceAllocator() {
  const soundingVoices = mapTracks(() => []);

  return function addVoice(newVoice) {
    const { track, startFrame } = newVoice;
    const voices = [];
    for (const voice of soundingVoices[track]) {
      if (isChokedBy(voice, newVoice)) {
        voice.cutFrame = startFrame;
      } else if (getStopFrame(voice) > startFrame) {
        voices.push(voice);
      }
    }
    voices.push(newVoice);
    while (countTones(voices) > TONE_LIMITS[track]) {
      // The oldest release tail goes first, so that short notes do not cut a held one.
      const releasedIndex = voices.findIndex((voice) => voice.releaseFrame <= startFrame);
      const [stolenVoice] = voices.splice(Math.max(releasedIndex, 0), 1);
      stolenVoice.cutFrame = startFrame;
    }
    soundingVoices[track] = voices;
  };
}
