import { encodeMidiFile } from '../../formats/midiFile';
import { writeMix, writeStems } from './writeAudio';

function writeMidi({ jam, sectionIds, barCount }, { write }) {
  return write(encodeMidiFile(jam, barCount, sectionIds));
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
