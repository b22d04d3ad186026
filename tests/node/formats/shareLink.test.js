import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { deflateSync, inflateSync } from 'node:zlib';
import { isDeepStrictEqual } from 'node:util';
import { generateJam } from '../../../bench/generateJams';
import { SCHEMA_VERSION } from '../../../src/constants/music';
import { getJamContent, MAX_JAM_BYTE_COUNT, serializeJam } from '../../../src/formats/jamFormat';
import {
  decodeShareLink,
  encodeShareLink,
  MAX_LINK_PAYLOAD_LENGTH,
} from '../../../src/formats/shareLink';
import { VERSION_1_CONTENT } from '../../fixtures/version1Content';
import { getDecodingResult } from './decodingResults';
import { jamContentArbitrary } from './jamArbitraries';

const PREFIX = 'tonetile://jam?d=';
const BASE64_URL_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const CONTENT = { schemaVersion: SCHEMA_VERSION, ...VERSION_1_CONTENT };
const LINK = encodeShareLink(CONTENT);
const PAYLOAD = LINK.slice(PREFIX.length);

const createLink = (data) => PREFIX + deflateSync(data).toString('base64url');
const getReason = (text) => getDecodingResult(decodeShareLink, text).reason;
const wrapText = (text, width, separator) =>
  text.match(new RegExp(`.{1,${width}}`, 'g')).join(separator);

test('the version 1 link opens', () => {
  const text = readFileSync(require.resolve('../../fixtures/version1.link.txt'), 'utf8');

  expect(decodeShareLink(text)).toStrictEqual(CONTENT);
});

test('any jam survives a round trip', () => {
  fc.assert(
    fc.property(jamContentArbitrary, (content) => {
      expect(decodeShareLink(encodeShareLink(content))).toStrictEqual(content);
    })
  );
});

test("Node's zlib reads the payload as the jam's JSON without id and dates", () => {
  const jam = generateJam('large', 1);
  const payload = encodeShareLink(jam).slice(PREFIX.length);

  const text = inflateSync(Buffer.from(payload, 'base64url')).toString();

  expect(text).toBe(serializeJam(getJamContent(jam)));
});

test('a link takes about two characters for each note of a large random jam', () => {
  const jam = generateJam('large', 1);
  const noteCount = jam.sections.flatMap(({ notes }) => notes).length;

  expect(encodeShareLink(jam).length / noteCount).toBeLessThan(2);
});

test.each([
  ['inside a sentence', `Listen to this ${LINK} and tell me what you think`],
  ['with spaces around it', `  \n${LINK}\t\n`],
  ['in straight quotes', `"${LINK}"`],
  ['in curly quotes', `“${LINK}”`],
  ['in angle brackets', `<${LINK}>`],
  ['with a final full stop', `Here it is: ${LINK}.`],
  ['wrapped over lines', wrapText(LINK, 72, '\r\n')],
  ['wrapped inside its scheme', wrapText(LINK, 5, '\n')],
  ['wrapped in a quoted reply', `> ${wrapText(LINK, 60, '\n> ')}\n\nThanks`],
  ['with zero-width breaks', wrapText(LINK, 20, '\u200b')],
  ['with a capitalized scheme', `Tonetile://jam?d=${PAYLOAD}`],
  ['with its slashes collapsed', `tonetile:/jam?d=${PAYLOAD}`],
  ['with a slash before the query', `tonetile://jam/?d=${PAYLOAD}`],
  ['with a tracking parameter after it', `${LINK}&utm_source=chat&fbclid=Iw_A-1`],
  ['with a tracking parameter before it', `tonetile://jam?fbclid=abc&d=${PAYLOAD}`],
  ['with a second query', `${LINK}?utm_source=chat`],
  ['with base64 padding', `${LINK}==`],
  ['with Markdown escapes', LINK.replace(/[_-]/g, '\\$&')],
  ['as a Markdown link', `[My jam](${LINK})`],
  ['inside a redirect', `https://example.com/?url=${encodeURIComponent(LINK)}&id=1`],
  ['twice', `${LINK} ${LINK}`],
])('a link pasted %s opens', (_title, text) => {
  expect(decodeShareLink(text)).toEqual(CONTENT);
});

test('any text after a link is ignored', () => {
  fc.assert(
    fc.property(jamContentArbitrary, fc.string({ unit: 'grapheme-ascii' }), (content, suffix) => {
      expect(decodeShareLink(`${encodeShareLink(content)} ${suffix}`)).toEqual(content);
    })
  );
});

test('any one changed character gives an error or the identical jam', () => {
  const differentLinks = [];

  for (let index = PREFIX.length; index < LINK.length; index += 1) {
    for (const digit of BASE64_URL_DIGITS) {
      const link = LINK.slice(0, index) + digit + LINK.slice(index + 1);
      const { content = CONTENT } = getDecodingResult(decodeShareLink, link);
      if (!isDeepStrictEqual(content, CONTENT)) {
        differentLinks.push(link);
      }
    }
  }

  expect(differentLinks).toEqual([]);
});

test('an inserted, removed or replaced character never gives a different jam', () => {
  const change = fc.tuple(fc.nat(), fc.nat(1), fc.string({ unit: 'binary-ascii', maxLength: 1 }));

  fc.assert(
    fc.property(jamContentArbitrary, change, (expectedContent, [offset, removedCount, text]) => {
      const link = encodeShareLink(expectedContent);
      const index = offset % link.length;
      const changedLink = link.slice(0, index) + text + link.slice(index + removedCount);

      const { content = expectedContent } = getDecodingResult(decodeShareLink, changedLink);

      expect(content).toEqual(expectedContent);
    })
  );
});

test('changed digits with an unchanged Adler-32 are damage', () => {
  // Adding 1, -2 and 1 to three neighboring bytes leaves both Adler-32 sums as they were.
  const text = serializeJam(CONTENT).replace('"30177', '"30258');

  expect(deflateSync(text).subarray(-4)).toEqual(deflateSync(serializeJam(CONTENT)).subarray(-4));
  expect(getReason(createLink(text))).toBe('damaged');
});

test('a link cut before its checksum ends is damaged', () => {
  for (let length = PREFIX.length; length < LINK.length - 2; length += 1) {
    expect(getReason(LINK.slice(0, length))).toBe('damaged');
  }
});

test('a random payload is damaged', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300 }), (bytes) => {
      const payload = Buffer.from([0x78, 0x9c, ...bytes]).toString('base64url');

      expect(getReason(PREFIX + payload)).toBe('damaged');
    })
  );
});

test('text without a link is not a jam', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(getReason(text)).toBe('notAJam');
    })
  );
});

test('a link from a newer release says so', () => {
  expect(getReason(encodeShareLink({ ...CONTENT, schemaVersion: 2 }))).toBe('newerSchema');
});

test('a link with a tempo of 300 is out of range', () => {
  expect(getReason(encodeShareLink({ ...CONTENT, bpm: 300 }))).toBe('outOfRange');
});

test('a short link that inflates past the limit is too large', () => {
  const link = createLink(Buffer.alloc(40 * MAX_JAM_BYTE_COUNT, ' '));

  expect(link.length).toBeLessThan(MAX_LINK_PAYLOAD_LENGTH);
  expect(getReason(link)).toBe('tooLarge');
});

test('a payload over 64 KB is too large', () => {
  const link = PREFIX + deflateSync(Buffer.alloc(60000), { level: 0 }).toString('base64url');

  expect(getReason(link)).toBe('tooLarge');
});

test('pasted text over the size limit is too large', () => {
  expect(getReason(LINK + ' '.repeat(MAX_JAM_BYTE_COUNT))).toBe('tooLarge');
});
