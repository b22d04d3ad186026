// Exports the iOS and Android bundles to dist/, and checks what they contain and their size.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTE_COUNT = 4.5e6;
const NON_PRODUCTION_PATTERN = /^\/?(dev|tests|e2e|bench|scripts)\//;

// The Hermes compiler has no build for Linux on Arm, so there the bundles stay JavaScript.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles() {
  const expoArguments = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function checkBundle(platform) {
  const { fileMetadata } = readJson(path.join(ROOT_DIRECTORY, 'dist/metadata.json'));
  const bundlePath = path.join(ROOT_DIRECTORY, 'dist', fileMetadata[platform].bundle);
  const sources = readJson(`${bundlePath}.map`).sources.map((source) =>
    source.replace(ROOT_DIRECTORY, '')
  );
  if (!sources.includes('/App.js')) {
    throw new Error(`The ${platform} source map does not list /App.js, so it cannot be checked`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const byteCount = fs.statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  if (hasHermesCompiler && byteCount > MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes, over ${MAX_BYTECODE_BYTE_COUNT}`
    );
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
