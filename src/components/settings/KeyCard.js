import Music from 'lucide-react-native/icons/music';
import { StyleSheet } from 'react-native';
import Card from '../Card';
import OptionRow from '../OptionRow';
import KeyModeControls from './KeyModeControls';
import KeyWheel from './KeyWheel';
import RowTonesPreview from './RowTonesPreview';
import { useKeyEditor } from './useKeyEditor';

/** The open jam's key, scale and interval mode. */
export default function KeyCard() {
  const [jamKey, changeKey] = useKeyEditor();
  if (!jamKey) {
    return <OptionRow icon={Music} title="No jam is open" description="Open one to pick its key" />;
  }
  return (
    <Card style={styles.card}>
      <KeyWheel jamKey={jamKey} onSelectRoot={(keyRoot) => changeKey({ keyRoot })} />
      <KeyModeControls jamKey={jamKey} onChange={changeKey} />
      <RowTonesPreview jamKey={jamKey} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The band of the wheel turns as a square view, whose corners must not widen the page.
  card: { gap: 12, paddingHorizontal: 10, paddingBottom: 10, overflow: 'hidden' },
});
