import * as audioApi from 'react-native-audio-api';
import { SAMPLE_BANKS } from '../../../assets/sounds/sampleBanks';
import { SAMPLE_RATE } from './audioFormat';
import { createAudioEngine } from './createAudioEngine';
import { createAudioSession } from './createAudioSession';

/** The AudioEngine on react-native-audio-api, with the bundled sounds. */
export function createDeviceAudioEngine() {
  return createAudioEngine({
    audioApi,
    audioSession: createAudioSession(audioApi.AudioManager),
    copiesBuffers: true,
    decodeAsset: (asset) => audioApi.decodeAudioData(asset, SAMPLE_RATE),
    sampleBanks: SAMPLE_BANKS,
  });
}
