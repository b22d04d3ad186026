import JAM_FILE_TYPE from '../../constants/jamFileType.json';
import { getSafeFileName } from '../../utils/fileNames';

/** Sends the stored `text` of a jam that cannot be opened, for repair or for a newer release. */
export async function shareUnreadableJam({ fileStore, shareSheet }, { name, text }) {
  const { extension, mimeType, uti } = JAM_FILE_TYPE;
  const path = `cache/shared/${getSafeFileName(name, extension)}`;
  await fileStore.writeFile(path, text);
  await shareSheet.shareFile({ path, mimeType, uti });
}
