import { useNavigation } from '@react-navigation/native';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import { usePageLayout } from '../../hooks/usePageLayout';
import PageScreen from '../PageScreen';
import PillButton from '../PillButton';
import StatusMessage from '../StatusMessage';

/** The Export screen of a jam without notes. */
export default function EmptyJamPage({ jamName }) {
  const navigation = useNavigation();
  const { isRotatedPhone } = usePageLayout();
  return (
    <PageScreen title="Export" subtitle={jamName}>
      <StatusMessage
        icon={isRotatedPhone ? undefined : Paintbrush}
        title="Nothing to export yet"
        message="Paint a few notes, then come back for your mix, stems or MIDI file."
      >
        <PillButton label="Start painting" onPress={() => navigation.popTo('Grid')} />
      </StatusMessage>
    </PageScreen>
  );
}
