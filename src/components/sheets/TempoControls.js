import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { MAX_BPM, MIN_BPM } from '../../constants/music';
import { palette, space } from '../../constants/tokens';
import { useEditor, usePlayback } from '../../contexts/stores';
import { useGestureEdit } from '../../hooks/useGestureEdit';
import { setBpm } from '../../music/jam';
import AmountSlider from '../AmountSlider';
import AppText from '../AppText';
import OptionRow from '../OptionRow';
import BeatMarker from '../settings/BeatMarker';
import Stepper from '../Stepper';
import TapTempoButton from './TapTempoButton';

const READ_ONLY_NOTICES = {
  midiClock: {
    title: 'Following MIDI clock',
    description: 'Change the tempo on the sending device, or stop receiving clock in MIDI Setup.',
  },
  host: {
    title: 'Following the host app',
    description: 'Change the tempo in the app that Tonetile is running in.',
  },
};

function TempoReadout({ bpm }) {
  return (
    <View style={styles.readout}>
      <View accessible aria-label={`${bpm} BPM`} aria-live="polite" style={styles.readoutText}>
        <AppText variant="title" maxFontSizeMultiplier={1.2} style={styles.bpm}>
          {bpm}
        </AppText>
        <AppText variant="overline" maxFontSizeMultiplier={1.4} color={palette.textSecondary}>
          BPM
        </AppText>
      </View>
      <BeatMarker />
    </View>
  );
}

/** The jam's tempo, or the external tempo and the reason that it is read-only. */
export default function TempoControls() {
  const bpm = useEditor((state) => state.jam?.bpm);
  const applyEdit = useEditor((state) => state.applyEdit);
  const transportSource = usePlayback((state) => state.transportSource);
  const externalBpm = usePlayback((state) => state.externalBpm);
  const sliderEdit = useGestureEdit();

  if (transportSource) {
    return (
      <View style={styles.readOnly}>
        <TempoReadout bpm={Math.round(externalBpm ?? bpm)} />
        <OptionRow icon={Lock} {...READ_ONLY_NOTICES[transportSource]} />
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      <Stepper
        label="tempo"
        value={bpm}
        minimum={MIN_BPM}
        maximum={MAX_BPM}
        onChange={(value) => applyEdit((jam) => setBpm(jam, value))}
      >
        <TempoReadout bpm={bpm} />
      </Stepper>
      <AmountSlider
        label="Tempo"
        valueText={`${bpm} BPM`}
        value={bpm}
        minimum={MIN_BPM}
        maximum={MAX_BPM}
        step={1}
        onChange={(value) => sliderEdit.applyEdit((jam) => setBpm(jam, Math.round(value)))}
        onComplete={sliderEdit.endGesture}
      />
      <TapTempoButton />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
  readOnly: { gap: space.md },
  readout: { alignItems: 'center', gap: space.xs },
  readoutText: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  bpm: { fontSize: 52, lineHeight: 60, fontVariant: ['tabular-nums'] },
});
