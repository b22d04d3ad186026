import { ROW_COUNTS } from '../../constants/music';
import { SOUNDS } from '../../constants/sounds';
import { mapTracks } from '../../music/jam';
import { countItems, findBestItem } from '../../utils/collections';
import { getInKeyPitch } from './findKey';
import { fitChords } from './fitChords';
import { fitDrums } from './fitDrums';
import { fitPitches } from './fitPitches';
import { mergeParts } from './mergeParts';
import { selectLowestNotes } from './noteGroups';

/** General MIDI lists its programs in families of eight: pianos, guitars, brass and so on. */
const PROGRAMS_PER_FAMILY = 8;

/** Returns the track's sound nearest to `program` within its family, or the default sound. */
function findSoundIndex(track, program) {
  const getFamily = (midiProgram) => Math.floor(midiProgram / PROGRAMS_PER_FAMILY);
  const familySounds = SOUNDS[track].filter(
    ({ midiProgram }) => program !== null && getFamily(midiProgram) === getFamily(program)
  );
  const sound = findBestItem(familySounds, ({ midiProgram }) => -Math.abs(midiProgram - program));
  return sound ? SOUNDS[track].indexOf(sound) : 0;
}

function fitRhythmLane(parts, isOwnExport) {
  const { notes, drumSetIndex, counts } = fitDrums(mergeParts('rhythm', parts, isOwnExport).notes);
  return { notes, soundIndex: drumSetIndex, octaveShift: 0, counts };
}

function fitPitchedLane(jam, track, parts, isOwnExport) {
  const merged = mergeParts(track, parts, isOwnExport);
  // The bass lane spans one octave, where a chord would be mud.
  const retainedNotes =
    track === 'bass' && !isOwnExport ? selectLowestNotes(merged.notes) : merged.notes;
  const inKeyNotes = retainedNotes.map(({ pitch, step, lengthSteps, accent }) => ({
    pitch: getInKeyPitch(jam, pitch),
    step,
    lengthSteps,
    accent,
  }));
  const fitted =
    track === 'chords'
      ? fitChords(jam, inKeyNotes, isOwnExport ? ROW_COUNTS.chords : 1)
      : fitPitches(jam, track, inKeyNotes);
  return {
    ...fitted,
    soundIndex: findSoundIndex(track, parts[0]?.program ?? null),
    counts: {
      ...fitted.counts,
      crowdedNoteCount: merged.counts.crowdedNoteCount + merged.notes.length - retainedNotes.length,
      outOfKeyNoteCount: countItems(
        retainedNotes,
        ({ pitch }) => getInKeyPitch(jam, pitch) !== pitch
      ),
    },
  };
}

/**
 * Fits the parts of each lane to its rows in the key of `jam`. Returns, by track,
 * { notes, soundIndex, octaveShift, counts }. The steps of the notes count from the song's start.
 * An export of this app already fits, so its stacked chords and bass notes are all kept.
 */
export function fitLanes(jam, partsByLane, isOwnExport) {
  return mapTracks((track) =>
    track === 'rhythm'
      ? fitRhythmLane(partsByLane.rhythm, isOwnExport)
      : fitPitchedLane(jam, track, partsByLane[track], isOwnExport)
  );
}
