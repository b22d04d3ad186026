import * as fc from 'fast-check';
import {
  createMidiParser,
  MAX_SYSEX_BYTE_COUNT,
} from '../../../src/services/midi/createMidiParser';
import { parseHex } from './startMidi';

function parseChunks(chunks) {
  const parser = createMidiParser();
  return chunks.flatMap((chunk) => parser.parseBytes(chunk));
}

test.each([
  ['running status repeats the last status', ['90 3C 64 3E 50'], ['90 3C 64', '90 3E 50']],
  ['running status works for one-byte data', ['C2 05 06'], ['C2 05', 'C2 06']],
  ['a message may be split across packets', ['90', '3C', '64'], ['90 3C 64']],
  ['SysEx may be split across packets', ['F0 7E 7F', '06', '01 F7'], ['F0 7E 7F 06 01 F7']],
  ['a clock may interrupt a note', ['90 3C F8 64'], ['F8', '90 3C 64']],
  ['a clock may interrupt SysEx', ['F0 01 F8 02 F7'], ['F8', 'F0 01 02 F7']],
  ['a clock keeps running status', ['90 3C 64 F8 3E 50'], ['90 3C 64', 'F8', '90 3E 50']],
  ['System Common clears running status', ['90 3C 64 F2 10 00 3E 50'], ['90 3C 64', 'F2 10 00']],
  ['SysEx clears running status', ['90 3C 64 F0 01 F7 3E 50'], ['90 3C 64', 'F0 01 F7']],
  ['Tune Request has no data', ['F6'], ['F6']],
  ['data before any status is discarded', ['3C 64 90 3E 50'], ['90 3E 50']],
  ['a new status discards an incomplete message', ['90 3C B0 07 64'], ['B0 07 64']],
  ['a new status discards unterminated SysEx', ['F0 01 02 90 3C 64'], ['90 3C 64']],
  ['a stray End of SysEx is discarded', ['90 3C F7 64'], []],
  ['an undefined status is discarded with its data', ['F4 01 02 FA'], ['FA']],
])('%s', (_title, chunks, expectedMessages) => {
  expect(parseChunks(chunks.map(parseHex))).toEqual(expectedMessages.map(parseHex));
});

test('oversized SysEx is discarded and the next message is parsed', () => {
  const dump = [0xf0, ...Array(MAX_SYSEX_BYTE_COUNT * 3).fill(1), 0xf7];

  expect(parseChunks([dump, parseHex('90 3C 64')])).toEqual([parseHex('90 3C 64')]);
});

describe('for any stream', () => {
  const dataByte = fc.integer({ min: 0, max: 0x7f });
  const anyBytes = fc.array(fc.integer({ min: 0, max: 0xff }), { maxLength: 300, size: 'max' });
  const validMessage = fc.oneof(
    fc.tuple(fc.constantFrom(0x80, 0x90, 0x99, 0xb0, 0xef, 0xf2), dataByte, dataByte),
    fc.tuple(fc.constantFrom(0xc0, 0xd5, 0xf1, 0xf3), dataByte),
    fc.array(dataByte).map((data) => [0xf0, ...data, 0xf7])
  );

  test('messages survive running status and interleaved clocks', () => {
    fc.assert(
      fc.property(fc.array(validMessage), fc.infiniteStream(fc.boolean()), (messages, choices) => {
        const stream = messages
          .flatMap((message, index) => {
            const isRepeatedStatus = message[0] < 0xf0 && message[0] === messages[index - 1]?.[0];
            return isRepeatedStatus ? message.slice(1) : message;
          })
          .flatMap((byte) => (choices.next().value ? [0xf8, byte] : [byte]));

        const parsedMessages = parseChunks([stream]).filter(([status]) => status !== 0xf8);

        expect(parsedMessages).toEqual(messages);
      })
    );
  });

  test('packet boundaries do not change the result', () => {
    fc.assert(
      fc.property(anyBytes, (bytes) => {
        expect(parseChunks(bytes.map((byte) => [byte]))).toEqual(parseChunks([bytes]));
      })
    );
  });

  test('random bytes yield only messages with one status followed by data', () => {
    fc.assert(
      fc.property(anyBytes, (bytes) => {
        for (const [status, ...rest] of parseChunks([bytes])) {
          const data = status === 0xf0 ? rest.slice(0, -1) : rest;
          expect(status).toBeGreaterThanOrEqual(0x80);
          expect(data.filter((byte) => byte > 0x7f)).toEqual([]);
        }
      })
    );
  });

  test('a valid message is parsed after any garbage', () => {
    fc.assert(
      fc.property(anyBytes, validMessage, (garbage, message) => {
        expect(parseChunks([garbage, message]).at(-1)).toEqual(message);
      })
    );
  });
});
