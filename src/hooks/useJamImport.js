import { useNavigation } from '@react-navigation/native';
import { useServices } from '../contexts/ServicesContext';
import { showToast } from '../services/showToast';

/** Returns the "Paste link" and "Open file" actions, which lead to the Import screen. */
export function useJamImport() {
  const navigation = useNavigation();
  const { clipboard, filePicker } = useServices();

  async function pasteLink() {
    let text;
    try {
      text = await clipboard.readText();
    } catch {
      showToast({
        type: 'error',
        title: "Couldn't paste",
        message: 'Allow Tonetile to paste, then try again.',
      });
      return;
    }
    if (text.trim() === '') {
      showToast({
        type: 'info',
        title: 'Nothing to paste',
        message: 'Copy the message with the jam link first.',
      });
      return;
    }
    navigation.navigate('Import', { source: { type: 'link', text } });
  }

  async function openFile() {
    const uri = await filePicker.pickFile();
    if (uri) {
      navigation.navigate('Import', { source: { type: 'file', uri } });
    }
  }

  return { pasteLink, openFile };
}
