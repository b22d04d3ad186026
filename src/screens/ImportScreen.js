import ImportFailurePage from '../components/import/ImportFailurePage';
import ImportPreviewPage from '../components/import/ImportPreviewPage';
import { useImportPreview } from '../components/import/useImportPreview';
import PageScreen from '../components/PageScreen';
import StatusMessage from '../components/StatusMessage';

/** Previews the link, file or example in `route.params.source` before it becomes a jam. */
export default function ImportScreen({ route }) {
  const preview = useImportPreview(route.params.source);

  if (preview.status === 'loading') {
    return (
      <PageScreen isModal>
        <StatusMessage isLoading title="Opening the jam" />
      </PageScreen>
    );
  }
  if (preview.status === 'failed') {
    return <ImportFailurePage failure={preview} />;
  }
  return <ImportPreviewPage preview={preview} />;
}
