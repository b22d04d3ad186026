import * as fc from 'fast-check';
import { encodeWavFrames, encodeWavHeader } from '../../../src/formats/wavFile';
import { readWavFile } from '../../support/wavReader';

function roundTripSamples(left, right = left) {
  const header = encodeWavHeader({ frameCount: left.length, sampleRate: 48000 });
  const frames = encodeWavFrames(Float32Array.from(left), Float32Array.from(right));
  return readWavFile(Buffer.concat([header, frames]));
}

test('the header describes 16-bit stereo PCM of the exact length', () => {
  expect(roundTripSamples([0, 0, 0])).toMatchObject({
    tags: ['RIFF', 'WAVE', 'fmt ', 'data'],
    declaredByteCount: 56,
    formatTag: 1,
    channelCount: 2,
    sampleRate: 48000,
    byteRate: 192000,
    bitDepth: 16,
    frameCount: 3,
  });
});

test('samples at and beyond full scale encode as the extreme PCM values', () => {
  const { left, right } = roundTripSamples([1.5, -1.5, 1, Infinity], [-1.5, 1.5, -1, -Infinity]);

  expect([...left]).toEqual([32767, -32768, 32767, 32767]);
  expect([...right]).toEqual([-32768, 32767, -32768, -32768]);
});

test('NaN encodes as silence', () => {
  const { left, right } = roundTripSamples([NaN]);

  expect([left[0], right[0]]).toEqual([0, 0]);
});

test('each channel decodes within one quantization step', () => {
  const sampleArbitrary = fc.integer({ min: -1e6, max: 1e6 }).map((value) => value / 1e6);
  fc.assert(
    fc.property(sampleArbitrary, sampleArbitrary, (leftSample, rightSample) => {
      const { left, right } = roundTripSamples([leftSample], [rightSample]);

      expect(Math.abs(left[0] - leftSample * 32768)).toBeLessThan(1.01);
      expect(Math.abs(right[0] - rightSample * 32768)).toBeLessThan(1.01);
    })
  );
});
