import Ruler from 'lucide-react-native/icons/ruler';
import { palette } from '../../constants/tokens';
import { useExporter } from '../../contexts/stores';
import { formatCount } from '../../utils/text';
import OptionRow from '../OptionRow';
import CancelButton from './CancelButton';
import ExportPage from './ExportPage';
import { describeLength } from './exportText';
import { FORMAT_OPTIONS } from './formatOptions';
import ProgressCard from './ProgressCard';
import ResultActions from './ResultActions';
import ResultCard from './ResultCard';

/** A running or finished export, with a summary of what was chosen. */
export default function ExportStatusPage({ request, rangeLabel }) {
  const isDone = useExporter((state) => state.status === 'done');
  const { icon, color, title, description } = FORMAT_OPTIONS[request.format];
  const isLoop = request.isSeamless && request.format !== 'midi';

  const summary = (
    <>
      <OptionRow icon={icon} iconColor={color} title={title} description={description} />
      <OptionRow
        icon={Ruler}
        iconColor={palette.primaryLight}
        title={`${formatCount(request.barCount, 'bar')}${isLoop ? ', seamless loop' : ''}`}
        description={describeLength(rangeLabel, request)}
      />
    </>
  );

  return (
    <ExportPage
      jamName={request.jam.name}
      primary={isDone ? <ResultCard /> : <ProgressCard />}
      secondary={summary}
      action={isDone ? <ResultActions /> : <CancelButton />}
    />
  );
}
