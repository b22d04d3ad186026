import { useExporter } from '../../contexts/stores';
import { usePageLayout } from '../../hooks/usePageLayout';
import PillButton from '../PillButton';
import CaptionedAction from './CaptionedAction';

/** Cancels the running export. It stays busy until the slices in progress have rendered. */
export default function CancelButton() {
  const isCancelling = useExporter((state) => state.status === 'cancelling');
  const cancel = useExporter((state) => state.cancel);
  const { isRotatedPhone } = usePageLayout();
  return (
    <CaptionedAction caption="Keep Tonetile open until it finishes">
      <PillButton
        variant="secondary"
        label={isCancelling ? 'Cancelling…' : 'Cancel'}
        isCompact={isRotatedPhone}
        isBusy={isCancelling}
        onPress={cancel}
      />
    </CaptionedAction>
  );
}
