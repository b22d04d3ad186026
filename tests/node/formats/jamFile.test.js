import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { SCHEMA_VERSION } from '../../../src/constants/music';
import { decodeJamFile, encodeJamFile, MAX_JAM_BYTE_COUNT } from '../../../src/formats/jamFile';
import { VERSION_1_CONTENT } from '../../fixtures/version1Content';
import { createTestJam } from '../../support/jams';
import { getDecodingResult } from './decodingResults';
import { jamContentArbitrary } from './jamArbitraries';

const CONTENT = { schemaVersion: SCHEMA_VERSION, ...VERSION_1_CONTENT };
const FILE_TEXT = encodeJamFile(CONTENT);

const decodeText = (text) => decodeJamFile(Buffer.from(text));
const indentJson = (text) => JSON.stringify(JSON.parse(text), null, 2);

test('the version 1 file opens', () => {
  const bytes = readFileSync(require.resolve('../../fixtures/version1.tonetile'));

  expect(decodeJamFile(bytes)).toStrictEqual(CONTENT);
});

test('any jam survives a round trip', () => {
  fc.assert(
    fc.property(jamContentArbitrary, (content) => {
      expect(decodeText(encodeJamFile(content))).toStrictEqual(content);
    })
  );
});

test('a file has neither the id nor the dates', () => {
  const keys = Object.keys(JSON.parse(encodeJamFile(createTestJam())));

  expect(keys).toEqual(['tonetile', 'jam', 'sum']);
});

test.each([
  ['a byte order mark', `\ufeff${FILE_TEXT}`],
  ['a final newline', `${FILE_TEXT}\n`],
  ['indentation', indentJson(FILE_TEXT)],
  ['indentation and CRLF', indentJson(FILE_TEXT).replaceAll('\n', '\r\n')],
])('a file re-saved with %s opens', (_title, text) => {
  expect(decodeText(text)).toEqual(CONTENT);
});

test('a file re-saved in a Windows code page keeps its name', () => {
  expect(decodeJamFile(Buffer.from(FILE_TEXT, 'latin1')).name).toBe(CONTENT.name);
});

test('a file re-saved with decomposed accents opens', () => {
  const { sections } = decodeText(indentJson(FILE_TEXT).normalize('NFD'));

  expect(sections).toEqual(CONTENT.sections);
});

test('a file cut at any byte is refused', () => {
  for (let length = 0; length < FILE_TEXT.length; length += 1) {
    const { reason } = getDecodingResult(decodeText, FILE_TEXT.slice(0, length));

    expect(reason).toBe(length < '{"tonetile"'.length ? 'notAJam' : 'damaged');
  }
});

test('a changed byte gives an error or the same music', () => {
  const change = fc.tuple(fc.nat(FILE_TEXT.length - 1), fc.oneof(fc.nat(255), fc.constant(0x31)));

  fc.assert(
    fc.property(change, ([index, byte]) => {
      const bytes = Buffer.from(FILE_TEXT);
      bytes[index] = byte;

      const { content = CONTENT } = getDecodingResult(decodeJamFile, bytes);

      expect({ ...content, name: CONTENT.name }).toEqual(CONTENT);
    }),
    { numRuns: 2000 }
  );
});

test('random bytes are not a jam', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 500 }), (bytes) => {
      expect(getDecodingResult(decodeJamFile, bytes).reason).toBe('notAJam');
    })
  );
});

test('a file over the size limit is refused', () => {
  const bytes = new Uint8Array(MAX_JAM_BYTE_COUNT + 1);

  expect(getDecodingResult(decodeJamFile, bytes).reason).toBe('tooLarge');
});

test('deeply nested JSON is refused', () => {
  const depth = 100000;
  const text = `{"tonetile":1,"jam":${'['.repeat(depth)}${']'.repeat(depth)},"sum":1}`;

  expect(getDecodingResult(decodeText, text).reason).toBe('damaged');
});
