/** First-run hints, in the order they appear. `id` is the gesture that completes one. */
export const HINTS = [
  { id: 'tap', text: 'Tap to paint a note', anchor: 'cells' },
  { id: 'play', text: 'Press play to start the loop', anchor: 'play' },
  { id: 'drag', text: 'Drag right for a long note', anchor: 'cells' },
  { id: 'doubleTap', text: 'Double-tap a note to accent it', anchor: 'cells' },
  { id: 'holdLane', text: "Hold a lane's icon for sounds", anchor: 'controls' },
  { id: 'holdChord', text: 'Hold a chord to change it', anchor: 'chords' },
  { id: 'holdLoop', text: 'Hold the loop button to loop a bank', anchor: 'loop' },
  { id: 'holdSolo', text: 'Hold solo to pick a MIDI channel', anchor: 'solo' },
];

export function getCurrentHint(completedHints) {
  return HINTS.find((hint) => !completedHints.includes(hint.id));
}

export function completeHint(preferencesStore, hintId) {
  const { completedHints, setPreferences } = preferencesStore.getState();
  if (!completedHints.includes(hintId)) {
    setPreferences({ completedHints: [...completedHints, hintId] });
  }
}
