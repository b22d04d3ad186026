import { MAX_NAME_LENGTH } from '../../constants/music';

/** Returns the length of the name that `text` gives, before it is cut to MAX_NAME_LENGTH. */
export function getNameLength(text) {
  return Array.from(text.replace(/\s+/g, ' ').trim()).length;
}

/** Returns "Jam N", where N is one more than the highest number among `names`. */
export function getNewJamName(names) {
  const highestNumber = names.reduce(
    (highest, name) => Math.max(highest, Number(name.match(/^Jam (\d{1,9})$/)?.[1] ?? 0)),
    0
  );
  return `Jam ${highestNumber + 1}`;
}

/** Returns the first of "Name copy", "Name copy 2" and so on that is not among `names`. */
export function getCopyName(name, names) {
  const baseCodePoints = Array.from(name.replace(/ copy( \d+)?$/, ''));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const baseName = baseCodePoints.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const copyName = baseName.trimEnd() + suffix;
    if (!names.includes(copyName)) {
      return copyName;
    }
  }
}
