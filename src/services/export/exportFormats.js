import { createMidiFileEncoder } from '../../formats/midiFile';
import { createPacer } from './createPacer';
import { writeMix, writeStems } from './writeAudio';

async function writeMidi({ jam, sectionIds, barCount }, job) {
  const yieldWhenDue = createPacer(job);
  const { segments, addSegment, finishFile } = createMidiFileEncoder(jam, barCount, sectionIds);
  for (const [index, segment] of segments.entries()) {
    await yieldWhenDue(() => job.onProgress({ progress: index / segments.length }));
    addSegment(segment);
  }
  await job.write(finishFile());
}

/**
 * `writeContent(request, job)` produces the file, where `job` is
 * { audioEngine, clock, signal, onProgress, write }.
 */
export const EXPORT_FORMATS = {
  mix: {
    extension: 'wav',
    mimeType: 'audio/wav',
    uti: 'com.microsoft.waveform-audio',
    writeContent: writeMix,
  },
  stems: {
    extension: 'zip',
    mimeType: 'application/zip',
    uti: 'public.zip-archive',
    writeContent: writeStems,
  },
  midi: {
    extension: 'mid',
    mimeType: 'audio/midi',
    uti: 'public.midi-audio',
    writeContent: writeMidi,
  },
};
