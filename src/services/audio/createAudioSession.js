/** Claims and releases the device's audio output through react-native-audio-api's AudioManager. */
export function createAudioSession(audioManager) {
  return {
    async activate() {
      // The playback category sounds through the silent switch. Haptics must keep working with it.
      audioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
        iosAllowHaptics: true,
      });
      // On Android this requests audio focus, which every interruption takes away.
      audioManager.observeAudioInterruptions(true);
      await audioManager.setAudioSessionActivity(true);
    },

    async deactivate() {
      audioManager.observeAudioInterruptions(false);
      await audioManager.setAudioSessionActivity(false);
    },

    /** Calls `listener` when another app takes the output or, on iOS, headphones disconnect. */
    subscribeToInterruptions(listener) {
      audioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') {
          listener();
        }
      });
      audioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') {
          listener();
        }
      });
    },
  };
}
