import Toast from 'react-native-toast-message';

const VISIBLE_DURATIONS_MS = { error: 6000, info: 4000, success: 3000 };

/** Shows a short notice over the current screen. `type` is 'error', 'info' or 'success'. */
export function showToast({ type, title, message }) {
  Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBLE_DURATIONS_MS[type] });
}
