const CHANNEL_COUNT = 2;
const BYTES_PER_SAMPLE = 2;
const BYTES_PER_FRAME = CHANNEL_COUNT * BYTES_PER_SAMPLE;
const HEADER_BYTE_COUNT = 44;
const RIFF_PREFIX_BYTE_COUNT = 8;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const FORMAT_TAG_PCM = 1;

export function getWavByteCount(frameCount) {
  return HEADER_BYTE_COUNT + frameCount * BYTES_PER_FRAME;
}

/** Returns the header of a 16-bit stereo WAV file. The bytes of encodeWavFrames follow it. */
export function encodeWavHeader({ frameCount, sampleRate }) {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset, tag) => bytes.set(new TextEncoder().encode(tag), offset);

  writeTag(0, 'RIFF');
  view.setUint32(4, getWavByteCount(frameCount) - RIFF_PREFIX_BYTE_COUNT, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, FORMAT_TAG_PCM, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, frameCount * BYTES_PER_FRAME, true);
  return bytes;
}

/**
 * Returns two Float32Arrays as 16-bit PCM bytes, one little-endian 32-bit word per frame. Samples
 * beyond ±1 saturate, and NaN becomes 0.
 *
 * Hermes interprets this loop, so it makes no calls, reads only locals and stores once per frame.
 */
export function encodeWavFrames(leftSamples, rightSamples) {
  const fullScale = 32768;
  const maxValue = 32767;
  const minValue = -32768;
  const frameCount = leftSamples.length;
  const frames = new Int32Array(frameCount);
  for (let index = 0; index < frameCount; index += 1) {
    let left = leftSamples[index] * fullScale;
    let right = rightSamples[index] * fullScale;
    if (left > maxValue) {
      left = maxValue;
    } else if (left < minValue) {
      left = minValue;
    }
    if (right > maxValue) {
      right = maxValue;
    } else if (right < minValue) {
      right = minValue;
    }
    frames[index] = (right << 16) | (left & 0xffff);
  }
  return new Uint8Array(frames.buffer);
}
