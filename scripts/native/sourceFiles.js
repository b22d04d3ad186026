const fs = require('node:fs');
const path = require('node:path');

/** Returns `{ filePath, text }` for every file under `directory` whose name ends in `suffix`. */
function readSourceFiles(directory, suffix) {
  const files = fs
    .readdirSync(directory, { recursive: true })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath))
    .map((filePath) => ({ filePath, text: fs.readFileSync(filePath, 'utf8') }));
  if (files.length === 0) {
    throw new Error(`directory ${directory} has no file with suffix ${suffix}`);
  }
  return files;
}

module.exports = { readSourceFiles };
