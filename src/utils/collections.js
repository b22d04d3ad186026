/** Returns a Map from each `getKey(item)` to its items, both in order of first appearance. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function countItems(items, isCounted) {
  return items.reduce((count, item) => (isCounted(item) ? count + 1 : count), 0);
}

/** Returns the item with the highest `getScore(item)`, and the earliest one in a tie. */
export function findBestItem(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(getMaximum(scores))];
}

/** Unlike `Math.max(...values)`, this takes more values than a call can have arguments. */
export function getMaximum(values) {
  return values.reduce((maximum, value) => (value > maximum ? value : maximum), -Infinity);
}

/** Returns the middle value, or the lower of the middle two. */
export function getMedian(values) {
  return [...values].sort((first, second) => first - second)[(values.length - 1) >> 1];
}

export function getTotalLength(arrays) {
  return arrays.reduce((sum, { length }) => sum + length, 0);
}

/** Returns the bytes of all `chunks` in one Uint8Array. */
export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(getTotalLength(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
