/** A clipboard in memory. `setText` stands for copying in another app. */
export function createFakeClipboard() {
  let clipboardText = '';

  return {
    readText: async () => clipboardText,

    setText(text) {
      clipboardText = text;
    },
  };
}
