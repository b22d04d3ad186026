/** Records which tags keep the screen awake. */
export function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    activeTags,
    activate: (tag) => activeTags.add(tag),
    deactivate: (tag) => activeTags.delete(tag),
  };
}
