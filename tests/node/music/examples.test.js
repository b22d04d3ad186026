import { TRACKS } from '../../../src/constants/music';
import { parseJam, serializeJam } from '../../../src/formats/jamFormat';
import { EXAMPLES } from '../../../src/music/examples';
import { createJamFromScore, parsePattern } from '../../../src/music/examples/notation';
import { getAudibleTracks } from '../../../src/music/jam';
import { getTrackNotes } from '../../../src/music/notes';
import { getMidiPitch } from '../../../src/music/pitch';

const SONGS = EXAMPLES.filter(({ kind }) => kind === 'song');
const LESSONS = EXAMPLES.filter(({ kind }) => kind === 'lesson');

const TEST_TRACKS = {
  melody: { sound: 'Piano', volume: 0.9, reverbDelay: 0.3 },
  chords: { sound: 'Warm pad', volume: 0.8 },
  bass: { sound: 'Round bass', volume: 0.8 },
  rhythm: { sound: 'Studio', volume: 0.8 },
};

function createScoreJam({ sections = [], tracks = TEST_TRACKS }) {
  return createJamFromScore({ name: 'Test', settings: { gridLength: 8 }, tracks, sections });
}

function createExampleJam(exampleId) {
  return EXAMPLES.find(({ id }) => id === exampleId).createJam();
}

function getNotesInStepOrder(jam, track) {
  return [...getTrackNotes(jam.sections[0], track)].sort(
    (first, second) => first.step - second.step
  );
}

describe('the notation', () => {
  test('reads rests, holds and accents, and ignores spaces and bar lines', () => {
    expect(parsePattern('1-.. | !a--5', 8)).toEqual([
      { symbol: '1', step: 0, lengthSteps: 2, accent: false },
      { symbol: 'a', step: 4, lengthSteps: 3, accent: true },
      { symbol: '5', step: 7, lengthSteps: 1, accent: false },
    ]);
  });

  test('repeats a pattern that is shorter than its section', () => {
    expect(parsePattern('x...', 8).map(({ step }) => step)).toEqual([0, 4]);
  });

  test('rejects a pattern that does not divide its section', () => {
    expect(() => parsePattern('x..', 8)).toThrow('has 3 steps, expected a divisor of 8');
  });

  test('rejects a hold that follows a rest', () => {
    expect(() => parsePattern('1.-.', 8)).toThrow('unexpected "-"');
  });

  test('rejects a row that the track does not have', () => {
    const sections = [{ bass: '9...' }];

    expect(() => createScoreJam({ sections })).toThrow('bass row must be 1 to 8, received "9"');
  });

  test('rejects an unknown sound', () => {
    const tracks = { ...TEST_TRACKS, bass: { sound: 'Kazoo', volume: 0.8 } };

    expect(() => createScoreJam({ tracks })).toThrow('must name a bass sound, received "Kazoo"');
  });

  test('puts a drum part on its row of the rhythm track', () => {
    const jam = createScoreJam({ sections: [{ clap: '..x. ....' }] });

    expect(jam.sections[0].notes).toEqual([
      { track: 'rhythm', row: 2, step: 2, lengthSteps: 1, accent: false },
    ]);
  });

  test('plays an array of patterns together', () => {
    const jam = createScoreJam({ sections: [{ melody: ['1... ....', 'f... ....'] }] });

    expect(jam.sections[0].notes).toMatchObject([
      { row: 0, step: 0 },
      { row: 14, step: 0 },
    ]);
  });

  test("applies a track's sound, volume and effects", () => {
    expect(createScoreJam({}).tracks.melody).toMatchObject({
      soundIndex: 1,
      volume: 0.9,
      effects: { reverbDelay: 0.3, compDist: 0, filter: 0 },
    });
  });
});

test('every example has its own id', () => {
  expect(new Set(EXAMPLES.map(({ id }) => id)).size).toBe(EXAMPLES.length);
});

describe.each(EXAMPLES)('$name', ({ createJam }) => {
  test('is a valid jam that the file format stores without loss', () => {
    const jam = createJam();

    expect(parseJam(serializeJam(jam))).toEqual(jam);
  });

  test('plays notes on all four tracks', () => {
    const jam = createJam();

    const playingTracks = getAudibleTracks(jam).filter((track) =>
      jam.sections.some((section) => getTrackNotes(section, track).length > 0)
    );

    expect(playingTracks).toEqual(TRACKS);
  });
});

describe('the songs', () => {
  test('are at least six', () => {
    expect(SONGS.length).toBeGreaterThanOrEqual(6);
  });

  test.each(SONGS)('include $name, which has at least four different sections', ({ createJam }) => {
    const sectionContents = createJam().sections.map(({ notes }) => JSON.stringify(notes));

    expect(new Set(sectionContents).size).toBeGreaterThanOrEqual(4);
  });

  test('play from section to section', () => {
    expect(SONGS.map(({ createJam }) => createJam().loopMode)).toEqual(SONGS.map(() => 'song'));
  });

  test.each(['melody', 'chords', 'bass'])('each have a different %s sound', (track) => {
    const soundIndexes = SONGS.map(({ createJam }) => createJam().tracks[track].soundIndex);

    expect(new Set(soundIndexes).size).toBe(SONGS.length);
  });
});

describe('the lessons', () => {
  test('cover the four topics', () => {
    expect(LESSONS.map(({ name }) => name)).toEqual([
      'Major and minor',
      'Pentatonic',
      'Thirds and chords',
      'The circle of fifths',
    ]);
  });

  test('"Major and minor" has a tune that changes with the scale', () => {
    const jam = createExampleJam('major-and-minor');
    const getTune = (scale) =>
      getNotesInStepOrder(jam, 'melody').map(({ row }) =>
        getMidiPitch({ ...jam, scale }, 'melody', row)
      );

    expect(getTune('minor')).not.toEqual(getTune('major'));
  });

  test('"Pentatonic" opens in the pentatonic interval mode', () => {
    expect(createExampleJam('pentatonic').intervalMode).toBe('pentatonic');
  });

  test('"Thirds and chords" stacks three neighboring rows into a triad', () => {
    const jam = createExampleJam('thirds-and-chords');

    const stack = getNotesInStepOrder(jam, 'melody').filter(({ step }) => step === 4);

    expect(stack.map(({ row }) => getMidiPitch(jam, 'melody', row))).toEqual([60, 64, 67]);
  });

  test('"The circle of fifths" falls through all seven chords and returns to the tonic', () => {
    const chords = getNotesInStepOrder(createExampleJam('circle-of-fifths'), 'chords');

    expect(chords.map(({ chordVariant }) => chordVariant)).toEqual([0, 3, 6, 2, 5, 1, 4, 0]);
  });
});
