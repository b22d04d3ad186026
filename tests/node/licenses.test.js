import fs from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import { CREDITS, LICENSE_NAMES } from '../../src/constants/licenses';
import licenseTexts from '../../src/constants/licenseTexts.json';

const CREDITED_PACKAGES = CREDITS.flatMap((credit) =>
  credit.packageNames.map((packageName) => [packageName, credit])
);

const getPackageDirectory = (packageName) => path.resolve('node_modules', packageName);

function readPackageFile(packageName, fileName) {
  return fs.readFileSync(path.join(getPackageDirectory(packageName), fileName), 'utf8');
}

/** Returns the package's license files, or its manifest, which names the author, if it has none. */
function readAttribution(packageName) {
  const fileNames = fs
    .readdirSync(getPackageDirectory(packageName))
    .filter((fileName) => /^licen[cs]e/i.test(fileName));
  return (fileNames.length > 0 ? fileNames : ['package.json'])
    .map((fileName) => readPackageFile(packageName, fileName))
    .join('\n');
}

test('the credits list exactly the runtime dependencies', () => {
  const packageNames = CREDITED_PACKAGES.map(([packageName]) => packageName);

  expect(packageNames.sort()).toEqual(Object.keys(packageJson.dependencies).sort());
});

test.each(CREDITED_PACKAGES)('%s is credited with the licenses it declares', (name, credit) => {
  const { license } = JSON.parse(readPackageFile(name, 'package.json'));

  const declaredIds = license.replace(/[()]/g, '').split(' AND ');

  expect(credit.licenseIds).toEqual(expect.arrayContaining(declaredIds));
});

test.each(CREDITED_PACKAGES)('%s is credited with its own notices', (name, credit) => {
  const attribution = readAttribution(name);

  expect(credit.notices.filter((notice) => !attribution.includes(notice))).toEqual([]);
});

test('every credited license has a name and a text', () => {
  const licenseIds = [...new Set(CREDITS.flatMap((credit) => credit.licenseIds))].sort();

  expect(Object.keys(LICENSE_NAMES).sort()).toEqual(licenseIds);
  expect(Object.keys(licenseTexts).sort()).toEqual(licenseIds);
});
