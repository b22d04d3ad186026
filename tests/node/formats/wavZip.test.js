import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { crc32 } from 'node:zlib';
import { createWavZipEncoder } from '../../../src/formats/wavZip';
import { updateCrc32 } from '../../../src/formats/wordCrc32';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const CENTRAL_HEADER_CRC_OFFSET = 16;

function encodeArchive(chunksByName) {
  const encoder = createWavZipEncoder(new Date('2026-01-01T12:00:00Z'));
  const entryChunks = Object.entries(chunksByName).flatMap(([name, chunks]) => [
    ...encoder.startEntry(name),
    ...chunks.flatMap((chunk) => encoder.appendBytes(Uint8Array.from(chunk))),
    ...encoder.endEntry(),
  ]);
  return Buffer.concat([...entryChunks, ...encoder.endArchive()]);
}

describe('updateCrc32', () => {
  test('matches zlib however the data is split', () => {
    const chunkArbitrary = fc.uint32Array().map((words) => new Uint8Array(words.buffer));
    fc.assert(
      fc.property(fc.array(chunkArbitrary), (chunks) => {
        const crc = chunks.reduce((previousCrc, chunk) => updateCrc32(previousCrc, chunk), 0);

        expect(crc).toBe(crc32(Buffer.concat(chunks)));
      })
    );
  });

  test('rejects a length that is not a whole number of words', () => {
    expect(() => updateCrc32(0, new Uint8Array(6))).toThrow('received 6');
  });
});

describe('the zip encoder', () => {
  const firstChunk = [1, 2, 3, 4];
  const secondChunk = [5, 6, 7, 8];

  test('stores each entry under its Unicode name', () => {
    const archive = encodeArchive({ 'é.wav': [firstChunk, secondChunk], '夜.wav': [secondChunk] });

    const entries = Object.entries(unzipSync(archive)).map(([name, bytes]) => [name, [...bytes]]);

    expect(entries).toEqual([
      ['é.wav', [...firstChunk, ...secondChunk]],
      ['夜.wav', secondChunk],
    ]);
  });

  test('records the CRC of an entry in the central directory', () => {
    const archive = encodeArchive({ 'a.wav': [firstChunk, secondChunk] });

    const crcOffset = archive.indexOf(CENTRAL_HEADER_SIGNATURE) + CENTRAL_HEADER_CRC_OFFSET;

    expect(archive.readUInt32LE(crcOffset)).toBe(crc32(Buffer.of(...firstChunk, ...secondChunk)));
  });

  test('emits the bytes of every entry as soon as they are appended', () => {
    const encoder = createWavZipEncoder(new Date('2026-01-01T12:00:00Z'));
    const bytes = Uint8Array.from(firstChunk);
    encoder.startEntry('first.wav');
    encoder.endEntry();
    encoder.startEntry('second.wav');

    expect(encoder.appendBytes(bytes)).toContain(bytes);
  });
});
