import { KITS, RECIPES, ROOT_PITCHES } from './catalog.js';
import { renderPadSample, renderPitchedSample } from './renderSample.js';
import { getKitWaveform, getNoteWaveform } from './waveforms.js';

/** A pad plays to its end, so this release applies only when it is choked or stolen. */
const PAD_RELEASE_SECONDS = 0.03;
const WAVEFORM_ROOT_INDEX = 1;

/** Android turns asset paths into resource names, which allow only a–z, 0–9 and underscores. */
function getFileName(track, soundName, suffix) {
  return `${track}_${soundName.toLowerCase().replace(/[^a-z0-9]/g, '_')}_${suffix}.flac`;
}

function renderPitchedBank(track, recipe) {
  const { name, releaseSeconds } = recipe;
  const samples = ROOT_PITCHES[track].map((rootPitch) => ({
    ...renderPitchedSample(recipe, rootPitch),
    fileName: getFileName(track, name, rootPitch),
    rootPitch,
  }));
  const waveform = getNoteWaveform(samples[WAVEFORM_ROOT_INDEX], releaseSeconds);
  return { releaseSeconds, samples, waveform };
}

function renderKitBank(kit) {
  const samples = kit.pads.map((_, row) => ({
    ...renderPadSample(kit, row),
    fileName: getFileName('rhythm', kit.name, row),
    rootPitch: null,
  }));
  return { releaseSeconds: PAD_RELEASE_SECONDS, samples, waveform: getKitWaveform(samples) };
}

/** Returns the { releaseSeconds, samples, waveform } of every sound, by track and sound index. */
export function renderBanks() {
  const pitchedEntries = Object.entries(RECIPES).map(([track, recipes]) => [
    track,
    recipes.map((recipe) => renderPitchedBank(track, recipe)),
  ]);
  return { ...Object.fromEntries(pitchedEntries), rhythm: KITS.map(renderKitBank) };
}
