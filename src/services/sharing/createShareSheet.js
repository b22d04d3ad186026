import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the system share sheet. React Native's `Share` sends only text on Android. */
export function createShareSheet({ fileStore }) {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },

    /** `path` is a path in `fileStore`. Android reads `mimeType` and iOS reads `uti`. */
    async shareFile({ path, mimeType, uti }) {
      await shareAsync(fileStore.getUri(path), { mimeType, UTI: uti });
    },
  };
}
