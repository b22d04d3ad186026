/** Parses a canonical 16-bit stereo WAV file with Node's Buffer, independently of the encoder. */
export function readWavFile(bytes) {
  const buffer = Buffer.from(bytes);
  const frameCount = buffer.readUInt32LE(40) / buffer.readUInt16LE(32);
  const readChannel = (channelIndex) =>
    Int16Array.from({ length: frameCount }, (_, frame) =>
      buffer.readInt16LE(44 + frame * 4 + channelIndex * 2)
    );
  return {
    tags: [0, 8, 12, 36].map((offset) => buffer.toString('ascii', offset, offset + 4)),
    declaredByteCount: buffer.readUInt32LE(4) + 8,
    formatTag: buffer.readUInt16LE(20),
    channelCount: buffer.readUInt16LE(22),
    sampleRate: buffer.readUInt32LE(24),
    byteRate: buffer.readUInt32LE(28),
    bitDepth: buffer.readUInt16LE(34),
    frameCount,
    left: readChannel(0),
    right: readChannel(1),
  };
}

/** Returns the largest magnitude of the 16-bit `samples`, from 0 to 1. */
export function getPeakLevel(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) / 32768;
}
