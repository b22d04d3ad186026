import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Drum from 'lucide-react-native/icons/drum';
import Funnel from 'lucide-react-native/icons/funnel';
import Layers from 'lucide-react-native/icons/layers';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Repeat from 'lucide-react-native/icons/repeat';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Zap from 'lucide-react-native/icons/zap';

export const TRACK_ICONS = { melody: Music, chords: Layers, bass: AudioWaveform, rhythm: Drum };
export const EFFECT_ICONS = { reverbDelay: Waves, compDist: Zap, filter: Funnel };
export const LOOP_MODE_ICONS = { section: Repeat1, bank: Repeat, song: ListMusic };
