const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { AndroidConfig, IOSConfig } = require('expo/config-plugins');

/** Everything that prebuild and autolinking read. */
const INPUT_PATHS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'src/constants'];

function runProjectCommand(projectDirectory, command, commandArguments) {
  return execFileSync(path.join(projectDirectory, 'node_modules/.bin', command), commandArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}

/** Prebuild rewrites package.json, so it runs on a copy of the project in `outputDirectory`. */
function prebuildProject(sourceDirectory, outputDirectory) {
  for (const inputPath of INPUT_PATHS) {
    fs.cpSync(path.join(sourceDirectory, inputPath), path.join(outputDirectory, inputPath), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(sourceDirectory, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction'
  );
  runProjectCommand(outputDirectory, 'expo', ['prebuild', '--no-install']);
}

/** Returns the class names of the Expo modules that autolinking finds for 'apple' or 'android'. */
function getAutolinkedClassNames(projectDirectory, platform) {
  const commandArguments = ['resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(
    runProjectCommand(projectDirectory, 'expo-modules-autolinking', commandArguments)
  );
  return platform === 'apple'
    ? modules.flatMap((entry) => entry.modules).map((entry) => entry.class)
    : modules
        .flatMap((entry) => entry.projects)
        .flatMap((project) => project.modules)
        .map((entry) => entry.classifier);
}

function readInfoPlist(projectDirectory) {
  return plist.parse(fs.readFileSync(IOSConfig.Paths.getInfoPlistPath(projectDirectory), 'utf8'));
}

async function readAndroidManifest(projectDirectory) {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

module.exports = { getAutolinkedClassNames, prebuildProject, readAndroidManifest, readInfoPlist };
