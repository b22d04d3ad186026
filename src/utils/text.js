/** Formats a duration as minutes and seconds, such as "1:05". */
export function formatDuration(durationSeconds) {
  const totalSeconds = Math.round(durationSeconds);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Formats `count` with a regular English noun, such as "1 jam" or "6 jams". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(fraction) {
  return `${Math.round(fraction * 100)}%`;
}
