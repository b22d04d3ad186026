import Toast from 'react-native-toast-message';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

/** Shows a notice for as long as it takes to read. `type` is 'error', 'info' or 'success'. */
export function showToast({ type, title, message = '' }) {
  const readingMs = (title.length + message.length) * READING_MS_PER_CHARACTER;
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: Math.max(MIN_DURATION_MS, readingMs),
  });
}
