import { launchpadMiniProfile, launchpadProProfile, launchpadXProfile } from './launchpadProfiles';
import { linnStrumentProfile } from './linnStrumentProfile';

/**
 * A profile translates between one model's bytes and the shared mapping:
 *
 * - `columnCount`, `getPadAddress(column, row)` and `buttons` (an address by command) describe the
 *   surface. Column 0 is on the left and row 0 at the bottom. `buttonGuide` is on-screen text.
 * - `matchesPort(port)` selects the port that carries the mapping, and `matchesDawPort(port)` a
 *   port for workstation software, which must get no notes meanwhile.
 * - `enterMessages`, `configurationMessages` and `leaveMessages` take over and restore the device.
 * - `createDecoder()` returns a function from a message to a padPress, padRelease, buttonPress or
 *   modeChange event, or null.
 * - `encodeColor({ color, level })` returns `colorBytes`, and
 *   `encodeLeds([{ address, colorBytes }])` the messages that set those LEDs.
 */
const CONTROLLER_PROFILES = [
  linnStrumentProfile,
  launchpadXProfile,
  launchpadMiniProfile,
  launchpadProProfile,
];

/** Returns the profile that can map the grid onto `port`, or undefined. */
export function findControllerProfile(port) {
  return CONTROLLER_PROFILES.find(
    (profile) => port.hasInput && port.hasOutput && profile.matchesPort(port)
  );
}

/** Returns true if `port` must be kept free of notes and clock while the mapping is on. */
export function isControllerPort(port) {
  return (
    findControllerProfile(port) !== undefined ||
    CONTROLLER_PROFILES.some((profile) => profile.matchesDawPort(port))
  );
}
