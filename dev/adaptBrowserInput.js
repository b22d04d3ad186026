import { HOLD_DURATION_MS } from '../src/constants/gestures';

/** Turns off the browser's own touch behaviors that a phone app does not have. */
export function adaptBrowserInput() {
  // A horizontal slide would navigate back, and a drag would select text.
  Object.assign(document.documentElement.style, { overscrollBehavior: 'none', userSelect: 'none' });

  // A browser ends a hold with a click on whatever lies there, such as the sheet that it opened.
  let touchStartMs = 0;
  document.addEventListener('touchstart', () => (touchStartMs = performance.now()), true);
  document.addEventListener(
    'touchend',
    (event) => {
      if (event.cancelable && performance.now() - touchStartMs >= HOLD_DURATION_MS) {
        event.preventDefault();
      }
    },
    true
  );
}
