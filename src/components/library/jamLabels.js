import { formatCount } from '../../utils/text';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
/** An older date shows its year. */
const MAX_YEARLESS_AGE_MS = 300 * DAY_MS;

/** Keyed by a summary's `problem`. */
export const PROBLEM_LABELS = {
  damaged: {
    badge: 'Damaged',
    explanation: "Its file is damaged, so it can't be opened.",
  },
  newerSchema: {
    badge: 'Needs an update',
    explanation: 'A newer Tonetile saved it. Update the app to open it.',
  },
};

/** A damaged jam has no name if the index was lost too. */
export function getDisplayName(summary) {
  return summary.name || 'Unknown jam';
}

function isYesterday(date, nowMs) {
  const yesterday = new Date(nowMs);
  yesterday.setDate(yesterday.getDate() - 1);
  return date.toDateString() === yesterday.toDateString();
}

/** Formats the ISO date `updatedAt` as "Just now", "2 hours ago", "Yesterday" or "4 Jan". */
export function formatEditDate(updatedAt, nowMs) {
  const date = new Date(updatedAt);
  const ageMs = nowMs - date.getTime();
  if (Math.abs(ageMs) < MINUTE_MS) {
    return 'Just now';
  }
  if (ageMs > 0 && ageMs < HOUR_MS) {
    return `${formatCount(Math.floor(ageMs / MINUTE_MS), 'minute')} ago`;
  }
  if (ageMs > 0 && ageMs < DAY_MS) {
    return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  }
  if (isYesterday(date, nowMs)) {
    return 'Yesterday';
  }
  const year = ageMs > MAX_YEARLESS_AGE_MS ? 'numeric' : undefined;
  return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year });
}
