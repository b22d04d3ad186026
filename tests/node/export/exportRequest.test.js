import { describeSilentTracks, formatByteCount } from '../../../src/components/export/exportText';
import { updateTrack } from '../../../src/music/jam';
import { setSectionLength } from '../../../src/music/sections';
import { getFilledTracks, resolveRange } from '../../../src/services/export/exportRequest';
import { addTestNotes, createTestJam } from '../../support/jams';
import { createRequest } from './createTestExporter';

/** A1 has a melody (1 bar), A3 a bass note (half a bar), and B1 chords (1 bar). */
function createSong() {
  let jam = createTestJam({ notes: [{}] });
  jam = setSectionLength(addTestNotes(jam, [{ track: 'bass' }], 2), 2, 8);
  return addTestNotes(jam, [{ track: 'chords' }], 8);
}

test.each([
  ['song', { sectionIds: [0, 2, 8], barCount: 2.5 }],
  ['bank', { sectionIds: [0, 2], barCount: 1.5 }],
  ['section', { sectionIds: [2], barCount: 0.5 }],
])('the range %s has the length of its filled sections', (range, expected) => {
  expect(resolveRange(createSong(), range, 2)).toEqual(expected);
});

test('a lane whose notes come after the last bar is not filled', () => {
  const request = createRequest({ jam: createSong(), sectionIds: [0, 2, 8], barCount: 1.5 });

  expect(getFilledTracks(request)).toEqual(['melody', 'bass']);
});

test('silent lanes with notes are named by cause', () => {
  const jam = updateTrack(createSong(), 'rhythm', { solo: true });
  const request = createRequest({
    jam: updateTrack(jam, 'bass', { muted: true }),
    sectionIds: [0, 2, 8],
  });

  expect(describeSilentTracks(request)).toBe('Bass is muted. Melody and Chords are not soloed.');
});

test.each([
  [310, '1 KB'],
  [4240000, '4.2 MB'],
  [295e6, '295 MB'],
  [1.18e9, '1.2 GB'],
])('%d bytes are shown as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
