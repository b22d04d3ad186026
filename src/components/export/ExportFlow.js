import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useExporter, useExporterStore } from '../../contexts/stores';
import { showToast } from '../../services/showToast';
import ExportOptionsPage from './ExportOptionsPage';
import ExportStatusPage from './ExportStatusPage';
import { useExportOptions } from './useExportOptions';

const STATUS_PAGE_STATUSES = ['exporting', 'cancelling', 'done'];

/** Shows the options for `jam`, then the export's status. Leaving cancels a running export. */
export default function ExportFlow({ jam, sectionId }) {
  const navigation = useNavigation();
  const exportStore = useExporterStore();
  const status = useExporter((state) => state.status);
  const options = useExportOptions(jam, sectionId);

  useEffect(() => {
    // An accidental edge swipe must not discard minutes of rendering.
    navigation.setOptions({ gestureEnabled: status === 'exporting' ? false : undefined });
  }, [navigation, status]);

  useEffect(
    () => () => {
      if (exportStore.getState().status === 'exporting') {
        showToast({ type: 'info', title: 'Export cancelled', message: 'No file was kept.' });
      }
      exportStore.getState().reset();
    },
    [exportStore]
  );

  if (STATUS_PAGE_STATUSES.includes(status)) {
    return <ExportStatusPage request={options.request} rangeLabel={options.rangeLabel} />;
  }
  return <ExportOptionsPage options={options} sectionId={sectionId} />;
}
