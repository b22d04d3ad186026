/**
 * An import source is the route parameter that tells the Import screen what to open:
 * { type: 'link', text }, { type: 'file', uri } or { type: 'example', exampleId }.
 */

const FILE_URL = /^(file|content):/i;

/** A development build is launched through the app's own scheme, with this host. */
const DEVELOPMENT_CLIENT_URL = /^[^:]+:\/\/expo-development-client\b/i;

/** Any link with the app's scheme and a path, so that a malformed one gets an error message. */
const APP_LINK_URL = /^tonetile:\/*[^/]/i;

/** Returns the import source for a URL from the system, or null if the URL only opens the app. */
export function getUrlImportSource(url) {
  if (FILE_URL.test(url)) {
    return { type: 'file', uri: url };
  }
  if (APP_LINK_URL.test(url) && !DEVELOPMENT_CLIENT_URL.test(url)) {
    return { type: 'link', text: url };
  }
  return null;
}
