import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect } from 'react';
import { palette } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { usePageLayout } from '../../hooks/usePageLayout';
import { useJamImport } from '../../hooks/useJamImport';
import PageScreen from '../PageScreen';
import PillButton from '../PillButton';
import StatusMessage from '../StatusMessage';
import { getFailureMessage } from './importText';

const TITLE = "This jam can't be opened";

/** Says why a link or file cannot be opened, and offers another try. */
export default function ImportFailurePage({ failure }) {
  const navigation = useNavigation();
  const { screenReader } = useServices();
  const { pasteLink, openFile } = useJamImport();
  const { isRotatedPhone } = usePageLayout();
  const message = getFailureMessage(failure);
  const isLink = failure.origin === 'link';
  const originIcon = isLink ? Unlink : FileX;

  useEffect(() => {
    screenReader.announce(`${TITLE}. ${message}`);
  }, [screenReader, message]);

  return (
    <PageScreen isModal>
      <StatusMessage
        // On a rotated phone the icon would push Cancel off the screen.
        icon={isRotatedPhone ? undefined : originIcon}
        color={palette.error}
        title={TITLE}
        message={message}
      >
        {isLink ? (
          <PillButton label="Paste another link" icon={ClipboardPaste} onPress={pasteLink} />
        ) : (
          <PillButton label="Open another file" icon={FolderOpen} onPress={openFile} />
        )}
        <PillButton label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />
      </StatusMessage>
    </PageScreen>
  );
}
