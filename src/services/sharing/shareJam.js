import JAM_FILE_TYPE from '../../constants/jamFileType.json';
import { encodeJamFile } from '../../formats/jamFile';
import { encodeShareLink, MAX_LINK_PAYLOAD_LENGTH } from '../../formats/shareLink';
import { getTotalLength } from '../../utils/collections';
import { getSafeFileName } from '../../utils/fileNames';
import { memoizeByIdentity } from '../../utils/memoize';

/** Many chat apps cut a message that is longer than this. */
const MAX_CHAT_LINK_LENGTH = 2000;

/** Encoding the link of a jam with more notes would delay the Share menu noticeably. */
const MAX_MEASURED_NOTE_COUNT = 8000;

/** The link of a jam with more notes can exceed MAX_LINK_PAYLOAD_LENGTH. */
const MAX_LINK_NOTE_COUNT = 30000;

const SHARED_FILE_DIRECTORY = 'cache/shared';

const getShareLink = memoizeByIdentity(encodeShareLink);

/** Returns the ways to send `jam`, the best first: 'link' and 'file', or only 'file'. */
export function getShareMethods(jam) {
  const noteCount = getTotalLength(jam.sections.map(({ notes }) => notes));
  if (noteCount > MAX_LINK_NOTE_COUNT) {
    return ['file'];
  }
  const isLinkShort =
    noteCount <= MAX_MEASURED_NOTE_COUNT && getShareLink(jam).length <= MAX_CHAT_LINK_LENGTH;
  return isLinkShort ? ['link', 'file'] : ['file', 'link'];
}

/**
 * Shares `text` as a .tonetile file. The receiving app may read the file after the sheet closes,
 * so it stays until the next share.
 */
export async function shareJamText({ shareSheet, fileStore }, { name, text }) {
  for (const fileName of await fileStore.listFiles(SHARED_FILE_DIRECTORY)) {
    await fileStore.deleteFile(`${SHARED_FILE_DIRECTORY}/${fileName}`);
  }
  const { extension, mimeType, uti } = JAM_FILE_TYPE;
  const path = `${SHARED_FILE_DIRECTORY}/${getSafeFileName(name, extension)}`;
  await fileStore.writeFile(path, text);
  await shareSheet.shareFile({ path, mimeType, uti });
}

export async function shareJamFile(services, jam) {
  await shareJamText(services, { name: jam.name, text: encodeJamFile(jam) });
}

/** Shares the link of `jam`, or its file if the payload exceeds MAX_LINK_PAYLOAD_LENGTH. */
export async function shareJamLink(services, jam) {
  const link = getShareLink(jam);
  const [, payload] = link.split('=');
  await (payload.length > MAX_LINK_PAYLOAD_LENGTH
    ? shareJamFile(services, jam)
    : services.shareSheet.shareText(link));
}
