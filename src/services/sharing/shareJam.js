import JAM_FILE_TYPE from '../../constants/jamFileType.json';
import { encodeJamFile } from '../../formats/jamFile';
import { encodeShareLink, MAX_LINK_PAYLOAD_LENGTH } from '../../formats/shareLink';
import { getSafeFileName } from '../../utils/fileNames';
import { memoizeByIdentity } from '../../utils/memoize';

/** Many chat apps cut a message that is longer than this. */
const MAX_CHAT_LINK_LENGTH = 2000;

const SHARED_FILE_DIRECTORY = 'cache/shared';

const getShareLink = memoizeByIdentity(encodeShareLink);

/** Returns the ways to send `jam`, the best first: 'link' and 'file', or only 'file'. */
export function getShareMethods(jam) {
  const link = getShareLink(jam);
  const payloadLength = link.length - link.indexOf('=') - 1;
  if (payloadLength > MAX_LINK_PAYLOAD_LENGTH) {
    return ['file'];
  }
  return link.length > MAX_CHAT_LINK_LENGTH ? ['file', 'link'] : ['link', 'file'];
}

export async function shareJamLink({ shareSheet }, jam) {
  await shareSheet.shareText(getShareLink(jam));
}

/** The receiving app may read the file after the sheet closes, so it stays until the next share. */
export async function shareJamFile({ shareSheet, fileStore }, jam) {
  for (const name of await fileStore.listFiles(SHARED_FILE_DIRECTORY)) {
    await fileStore.deleteFile(`${SHARED_FILE_DIRECTORY}/${name}`);
  }
  const { extension, mimeType, uti } = JAM_FILE_TYPE;
  const path = `${SHARED_FILE_DIRECTORY}/${getSafeFileName(jam.name, extension)}`;
  await fileStore.writeFile(path, encodeJamFile(jam));
  await shareSheet.shareFile({ path, mimeType, uti });
}
