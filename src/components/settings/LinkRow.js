import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { palette } from '../../constants/tokens';
import OptionRow from '../OptionRow';

/** An OptionRow that leads to more content. */
export default function LinkRow(rowProps) {
  return (
    <OptionRow accessory={<ChevronRight size={20} color={palette.textSecondary} />} {...rowProps} />
  );
}
