import { colord } from 'colord';

/** Returns `color` with the opacity `alpha`, from 0 to 1. */
export function setColorAlpha(color, alpha) {
  return colord(color).alpha(alpha).toRgbString();
}

/** Returns a `boxShadow` value: a soft halo in `color`. */
export function createGlow(color, blurRadius = 18) {
  return `0 0 ${blurRadius}px ${setColorAlpha(color, 0.45)}`;
}
