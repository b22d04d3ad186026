import { shareJamText } from '../sharing/shareJam';

/** Sends the stored `text` of a jam that cannot be opened, for repair or for a newer release. */
export function shareUnreadableJam(services, { name, text }) {
  return shareJamText(services, { name, text });
}
