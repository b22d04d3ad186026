/** Records announcements and focus moves. */
export function createFakeScreenReader() {
  const announcements = [];
  const focusedElements = [];
  return {
    announcements,
    focusedElements,
    announce: (text) => announcements.push(text),
    focusElement: (element) => focusedElements.push(element),
  };
}
