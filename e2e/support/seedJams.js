import { packJam } from '../../src/formats/packedJam';

/** The prefix of dev/createBrowserFileStore.js. */
const KEY_PREFIX = 'tonetile:';

/** Stores `jams`, and `damagedCount` truncated ones, before the page's first load only. */
export async function seedJams(page, jams, { damagedCount = 0 } = {}) {
  const files = [
    ...jams.map((jam) => [jam.id, JSON.stringify({ revision: 1, value: packJam(jam) })]),
    ...Array.from({ length: damagedCount }, (_, index) => [
      `damaged-${index}`,
      '{"revision":1,"va',
    ]),
  ];
  const entries = files.map(([jamId, text]) => [`${KEY_PREFIX}jams/${jamId}.0.json`, text]);
  await page.addInitScript((seedEntries) => {
    if (localStorage.length === 0) {
      seedEntries.forEach(([key, text]) => localStorage.setItem(key, text));
    }
  }, entries);
}
