import * as fc from 'fast-check';
import { getSafeFileName } from '../../../src/utils/fileNames';

test.each([
  ['Sunday Lights', 'Sunday Lights.wav'],
  ['夜の歌', '夜の歌.wav'],
  ['أغنية', 'أغنية.wav'],
  ['👩‍👩‍👧 Song in F# 100%', '👩‍👩‍👧 Song in F# 100%.wav'],
  ['AC/DC: "live"?', 'AC DC live.wav'],
  ['../../notes', 'notes.wav'],
  ['.hidden.', 'hidden.wav'],
  ['line\nbreak\u0000', 'line break.wav'],
  ['\u202evaw.song', 'vaw.song.wav'],
  ['con', 'con_.wav'],
  ['???', 'Jam.wav'],
])('the jam name %j gives the file name %j', (jamName, expectedFileName) => {
  expect(getSafeFileName(jamName, 'wav')).toBe(expectedFileName);
});

test('any text gives one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (jamName) => {
      const fileName = getSafeFileName(jamName, 'tonetile');

      expect(fileName).toMatch(/^[^./\\][^/\\]*\.tonetile$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    })
  );
});
