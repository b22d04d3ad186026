import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { palette } from '../../constants/tokens';
import OptionRow from '../OptionRow';

/** What to try in a lesson. */
export default function LessonTip({ description }) {
  return (
    <OptionRow
      accessible
      icon={Lightbulb}
      iconColor={palette.gold}
      highlightColor={palette.gold}
      title="Load it, then try this"
      description={description}
    />
  );
}
