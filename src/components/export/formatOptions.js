import AudioLines from 'lucide-react-native/icons/audio-lines';
import Layers from 'lucide-react-native/icons/layers';
import Piano from 'lucide-react-native/icons/piano';
import { palette, trackColors } from '../../constants/tokens';

/** How each export format is shown, on the Export screen and as a `benefit` on the Pro screen. */
export const FORMAT_OPTIONS = {
  mix: {
    icon: AudioLines,
    color: palette.live,
    title: 'Full mix',
    description: 'One WAV file',
    actionLabel: 'Export mix',
    progressLabel: 'Rendering the mix',
    doneLabel: 'Your mix is ready',
    benefit: { title: 'Audio', description: 'Your jam as a lossless WAV file' },
  },
  stems: {
    icon: Layers,
    color: trackColors.chords,
    title: 'Stems',
    description: 'A zip with one WAV per lane',
    actionLabel: 'Export stems',
    progressLabel: 'Rendering stems',
    doneLabel: 'Your stems are ready',
    benefit: { title: 'Stems', description: 'Every lane, ready to mix' },
  },
  midi: {
    icon: Piano,
    color: trackColors.rhythm,
    title: 'MIDI file',
    description: 'For your music workstation',
    actionLabel: 'Export MIDI',
    progressLabel: 'Writing the MIDI file',
    doneLabel: 'Your MIDI file is ready',
    benefit: { title: 'MIDI', description: 'For any music workstation' },
  },
};
