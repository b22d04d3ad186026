import { TRACK_LABELS } from '../../constants/labels';
import { getSilenceReason } from '../../music/jam';
import { getBankLabel, getSectionAddress, getSectionLabel } from '../../music/sections';
import { getDurationSeconds, getFilledTracks } from '../../services/export/exportRequest';
import { formatDuration } from '../../utils/text';

const BYTES_PER_KILOBYTE = 1e3;
const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

const SILENCE_LABELS = {
  muted: 'muted',
  otherSolo: 'not soloed',
  zeroVolume: 'at zero volume',
};

/** Formats a file size in the decimal units that iOS and Android show, such as "4.2 MB". */
export function formatByteCount(byteCount) {
  if (byteCount >= BYTES_PER_GIGABYTE) {
    return `${(byteCount / BYTES_PER_GIGABYTE).toFixed(1)} GB`;
  }
  if (byteCount >= BYTES_PER_MEGABYTE) {
    const megabytes = byteCount / BYTES_PER_MEGABYTE;
    return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
  }
  return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
}

export function getRangeLabel(range, sectionId) {
  const labels = {
    song: 'Whole song',
    bank: `Bank ${getBankLabel(getSectionAddress(sectionId).bank)}`,
    section: `Section ${getSectionLabel(sectionId)}`,
  };
  return labels[range];
}

/** Returns a summary such as "Whole song · 0:20". */
export function describeLength(rangeLabel, request) {
  return `${rangeLabel} · ${formatDuration(getDurationSeconds(request))}`;
}

function joinWords(words) {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words[0];
}

/** Returns a sentence on each group of lanes whose notes `request` leaves out, or '' if none. */
export function describeSilentTracks(request) {
  if (request.format === 'stems') {
    return '';
  }
  const filledTracks = getFilledTracks(request);
  return Object.entries(SILENCE_LABELS)
    .flatMap(([reason, label]) => {
      const names = filledTracks
        .filter((track) => getSilenceReason(request.jam, track) === reason)
        .map((track) => TRACK_LABELS[track]);
      const verb = names.length > 1 ? 'are' : 'is';
      return names.length > 0 ? [`${joinWords(names)} ${verb} ${label}.`] : [];
    })
    .join(' ');
}
