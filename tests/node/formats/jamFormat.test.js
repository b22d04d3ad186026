import * as fc from 'fast-check';
import { generateJam } from '../../../bench/generateJams';
import { MAX_JAM_BYTE_COUNT, parseJam, serializeJam } from '../../../src/formats/jamFormat';
import { packJam, unpackJam, unpackJamPreview } from '../../../src/formats/packedJam';
import { setSectionLength } from '../../../src/music/sections';
import { addTestNotes, createTestJam } from '../../support/jams';
import { getDecodingResult } from './decodingResults';
import { jamContentArbitrary } from './jamArbitraries';

const NO_TRACK_VALUES = [[], [], [], []];
const NO_SECTIONS = ['', '', '', '', ''];

function createJamText({
  name = 'Jam',
  settings = [],
  tracks = NO_TRACK_VALUES,
  sections = NO_SECTIONS,
}) {
  return JSON.stringify({ tonetile: 1, jam: [name, settings, tracks, sections] });
}

const getReason = (text) => getDecodingResult(parseJam, text).reason;

test('any jam survives a round trip', () => {
  fc.assert(
    fc.property(jamContentArbitrary, (content) => {
      expect(parseJam(serializeJam(content))).toStrictEqual(content);
    })
  );
});

test('the id and dates survive a round trip', () => {
  const jam = createTestJam({ updatedAt: '2026-02-03T04:05:06.007Z' });

  expect(parseJam(serializeJam(jam))).toStrictEqual(jam);
});

test('the order of sections and notes does not change the text', () => {
  fc.assert(
    fc.property(jamContentArbitrary, (content) => {
      const sections = content.sections
        .map((section) => ({ ...section, notes: section.notes.toReversed() }))
        .toReversed();

      expect(serializeJam({ ...content, sections })).toBe(serializeJam(content));
    })
  );
});

function createJamWithNotes(notes, sectionFields = {}) {
  const defaultNote = { track: 'melody', step: 0, row: 0, lengthSteps: 1, accent: false };
  const section = { bank: 0, index: 0, lengthSteps: 16, ...sectionFields };
  const fullNotes = notes.map((fields) => ({ ...defaultNote, ...fields }));
  return { ...createTestJam(), sections: [{ ...section, notes: fullNotes }] };
}

test('a chord without a chordVariant is stored as the chord of its row', () => {
  const jam = createJamWithNotes([{ track: 'chords', row: 3 }]);

  const [note] = parseJam(serializeJam(jam)).sections[0].notes;

  expect(note.chordVariant).toBe(3);
});

test.each([
  ['step 64', [{ step: 64 }]],
  ['a fractional step', [{ step: 0.5 }]],
  ['melody row 15', [{ row: 15 }]],
  ['a length of 0', [{ lengthSteps: 0 }]],
  ['chordVariant 7', [{ track: 'chords', chordVariant: 7 }]],
  ['two notes in one cell', [{}, {}]],
  ['overlapping notes', [{ lengthSteps: 4 }, { step: 3 }]],
])('encoding %s throws a RangeError', (_title, notes) => {
  expect(() => serializeJam(createJamWithNotes(notes))).toThrow(RangeError);
});

test.each([{ lengthSteps: 12 }, { bank: undefined }])(
  'encoding a section with %p throws a RangeError',
  (sectionFields) => {
    expect(() => serializeJam(createJamWithNotes([], sectionFields))).toThrow(RangeError);
  }
);

test('a section that is edited after decoding is encoded again', () => {
  const decodedJam = parseJam(serializeJam(createTestJam({ notes: [{ step: 1 }] })));

  const editedJam = addTestNotes(decodedJam, [{ track: 'bass', step: 5 }]);

  expect(parseJam(serializeJam(editedJam)).sections).toEqual(editedJam.sections);
});

test('encoding after decoding reads no unchanged note', () => {
  const jam = unpackJam(packJam(createTestJam({ notes: [{ step: 1 }] })));
  const getStep = jest.fn(() => 1);
  Object.defineProperty(jam.sections[0].notes[0], 'step', { get: getStep });

  packJam(jam);

  expect(getStep).not.toHaveBeenCalled();
});

test('the fullest jam round-trips in less than half of the size limit', () => {
  const text = serializeJam(generateJam('fullest', 1));

  const noteCount = parseJam(text).sections.flatMap(({ notes }) => notes).length;

  expect(noteCount).toBe(64 * 64 * 38);
  expect(text.length).toBeLessThan(MAX_JAM_BYTE_COUNT / 2);
});

test('a preview has only the first section with a visible note', () => {
  let jam = createTestJam({ notes: [{ step: 12 }] });
  jam = setSectionLength(jam, 0, 8);
  jam = addTestNotes(addTestNotes(jam, [{ step: 1 }], 3), [{ step: 2 }], 9);

  const { sections } = unpackJamPreview(packJam(jam));

  expect(sections).toEqual([jam.sections[1]]);
});

test.each([
  ['an empty name', { name: ' ' }],
  ['a name of 41 characters', { name: 'x'.repeat(41) }],
  ['a tempo of 39', { settings: [39] }],
  ['a tempo of 241', { settings: [241] }],
  ['key 12', { settings: [110, 12] }],
  ['a third scale', { settings: [110, 0, 2] }],
  ['sound 16', { tracks: [[16], [], [], []] }],
  ['drum set 8', { tracks: [[], [], [], [8]] }],
  ['an effect at 101%', { tracks: [[0, 101], [], [], []] }],
  ['MIDI channel 17', { tracks: [[0, 0, 0, 0, 80, 17], [], [], []] }],
  ['65 sections', { sections: ['0'.repeat(65), '', '', '', ''] }],
  ['melody row 15', { sections: ['2', '0   ', 'f', '0', ''] }],
  ['bass row 8', { sections: ['2', '  0 ', '8', '0', ''] }],
  ['chord offset 7', { sections: ['2', ' 0  ', '0', '0', '7'] }],
  ['a character that is not a digit', { sections: ['2', 'é   ', '0', '0', ''] }],
  ['overlapping notes', { sections: ['2', '0_   ', '00', '30', ''] }],
])('%s is out of range', (_title, fields) => {
  expect(getReason(createJamText(fields))).toBe('outOfRange');
});

test.each([
  ['a name that is a number', { name: 7 }],
  ['a fractional tempo', { settings: [110.5] }],
  ['an extra setting', { settings: [110, 0, 0, 0, 0, 0, 1, 0] }],
  ['three tracks', { tracks: [[], [], []] }],
  ['a missing lane', { sections: ['2', '0  ', '0', '0', ''] }],
  ['a short column', { sections: ['2', '00   ', '0', '00', ''] }],
  ['notes without a section', { sections: ['', '0', '0', '0', ''] }],
])('%s is damage', (_title, fields) => {
  expect(getReason(createJamText(fields))).toBe('damaged');
});

test('a newer version is recognized whatever its shape', () => {
  expect(getReason('{"tonetile":2,"anything":true}')).toBe('newerSchema');
});

test.each(['', 'null', '[]', '"text"', '{"name":"package"}', '<html>'])(
  '%j is not a jam',
  (text) => {
    expect(getReason(text)).toBe('notAJam');
  }
);

test('any JSON in place of a value gives a JamDataError or a jam that round-trips', () => {
  const fieldName = fc.constantFrom('name', 'settings', 'tracks', 'sections');
  const column = fc.stringMatching(/^[0-4g_ ]{0,5}$/);
  const value = fc.oneof(fc.jsonValue(), fc.array(column, { minLength: 5, maxLength: 5 }));

  fc.assert(
    fc.property(fieldName, value, (name, replacement) => {
      const { content } = getDecodingResult(parseJam, createJamText({ [name]: replacement }));

      expect(content && parseJam(serializeJam(content))).toEqual(content);
    }),
    { numRuns: 1000 }
  );
});
