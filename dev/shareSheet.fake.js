/** Records what the app shares in `sharedItems`: { text } or { path, mimeType, uti }. */
export function createFakeShareSheet() {
  const sharedItems = [];
  let nextError = null;

  async function recordItem(item) {
    const error = nextError;
    nextError = null;
    if (error) {
      throw error;
    }
    sharedItems.push(item);
  }

  return {
    sharedItems,
    shareText: (text) => recordItem({ text }),
    shareFile: ({ path, mimeType, uti }) => recordItem({ path, mimeType, uti }),

    failNextShare() {
      nextError = new Error('The share sheet could not be presented');
    },
  };
}
