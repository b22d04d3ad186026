// Renders every bundled sound into assets/sounds. Needs the `flac` program on the PATH.

import { fileURLToPath } from 'node:url';
import { renderBanks } from './renderBanks.js';
import { writeAssets } from './writeAssets.js';

const outputDirectory = fileURLToPath(new URL('../../assets/sounds', import.meta.url));

await writeAssets(outputDirectory, renderBanks());
