import Ruler from 'lucide-react-native/icons/ruler';
import { StyleSheet } from 'react-native';
import { palette } from '../../constants/tokens';
import { useExporter } from '../../contexts/stores';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import OptionRow from '../OptionRow';
import PageScreen from '../PageScreen';
import { describeLength } from './exportText';
import { FORMAT_OPTIONS } from './formatOptions';
import ProgressCard from './ProgressCard';
import ResultCard from './ResultCard';

/** A running or finished export, above a summary of what was chosen. */
export default function ExportStatusPage({ request, rangeLabel }) {
  const isDone = useExporter((state) => state.status === 'done');
  const { icon, color, title, description } = FORMAT_OPTIONS[request.format];
  const isLoop = request.isSeamless && request.format !== 'midi';

  return (
    <PageScreen title="Export" subtitle={request.jam.name}>
      {isDone ? <ResultCard /> : <ProgressCard />}
      <OptionRow icon={icon} iconColor={color} title={title} description={description} />
      <OptionRow
        icon={Ruler}
        iconColor={palette.primaryLight}
        title={`${formatCount(request.barCount, 'bar')}${isLoop ? ', seamless loop' : ''}`}
        description={describeLength(rangeLabel, request)}
      />
      {!isDone && (
        <AppText variant="caption" color={palette.textSecondary} style={styles.hint}>
          Keep Tonetile open until the export finishes.
        </AppText>
      )}
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
