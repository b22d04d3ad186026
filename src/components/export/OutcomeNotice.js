import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import { palette } from '../../constants/tokens';
import { useExporter } from '../../contexts/stores';
import NoticeRow from '../NoticeRow';

const FAILURE_TEXTS = {
  storage: {
    title: "The file couldn't be saved",
    message: 'This device may be full. No file was kept. Free some space or choose fewer bars.',
  },
  render: {
    title: "The export didn't finish",
    message: 'No file was kept, and your jam is safe. Try again.',
  },
  proRequired: { title: 'Exports need Pro', message: 'Unlock Pro or restore your purchase.' },
  emptyRange: { title: 'Nothing to export', message: 'Choose a range that has notes.' },
};

/** Says why the last export left no file: it failed or was cancelled. */
export default function OutcomeNotice() {
  const status = useExporter((state) => state.status);
  const failureReason = useExporter((state) => state.failureReason);

  if (status === 'failed') {
    return <NoticeRow icon={CircleAlert} color={palette.error} {...FAILURE_TEXTS[failureReason]} />;
  }
  if (status === 'cancelled') {
    return (
      <NoticeRow
        icon={CircleX}
        color={palette.primaryLight}
        title="Export cancelled"
        message="No file was kept."
      />
    );
  }
  return null;
}
