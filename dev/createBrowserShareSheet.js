import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../src/services/showToast';
import { createFakeShareSheet } from './shareSheet.fake';

/** The browser reads the object URL after the click returns. */
const OBJECT_URL_LIFETIME_MS = 60000;

function downloadFile(name, blob) {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = name;
  anchor.click();
  setTimeout(() => URL.revokeObjectURL(anchor.href), OBJECT_URL_LIFETIME_MS);
}

/** The preview's share sheet: it records like the fake, copies text and downloads files. */
export function createBrowserShareSheet({ fileStore }) {
  const fakeShareSheet = createFakeShareSheet();

  return {
    ...fakeShareSheet,

    async shareText(text) {
      await fakeShareSheet.shareText(text);
      if (await setStringAsync(text)) {
        showToast({
          type: 'success',
          title: 'Link copied',
          message: 'On a phone, the share sheet opens.',
        });
      }
    },

    async shareFile({ path, mimeType, uti }) {
      await fakeShareSheet.shareFile({ path, mimeType, uti });
      const bytes = await fileStore.readBytes(path);
      downloadFile(path.split('/').at(-1), new Blob([bytes], { type: mimeType }));
    },
  };
}
