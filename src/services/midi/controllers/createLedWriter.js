/** Sends LED states to a controller, skipping each LED that already shows its color. */
export function createLedWriter({ profile, sendMessages }) {
  const colorBytesByLed = new Map();
  const sentColorsByAddress = new Map();

  function getColorBytes(led) {
    const key = `${led.color} ${led.level}`;
    if (!colorBytesByLed.has(key)) {
      colorBytesByLed.set(key, profile.encodeColor(led));
    }
    return colorBytesByLed.get(key);
  }

  return {
    /** `leds` is a list of `{ address, led }`. */
    writeLeds(leds) {
      const changedLeds = leds
        .map(({ address, led }) => ({ address, colorBytes: getColorBytes(led) }))
        .filter(({ address, colorBytes }) => sentColorsByAddress.get(address) !== `${colorBytes}`);
      for (const { address, colorBytes } of changedLeds) {
        sentColorsByAddress.set(address, `${colorBytes}`);
      }
      if (changedLeds.length > 0) {
        sendMessages(profile.encodeLeds(changedLeds));
      }
    },

    /** Makes the next write send every LED. */
    invalidateLeds: () => sentColorsByAddress.clear(),
  };
}
