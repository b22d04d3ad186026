import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { palette, space, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import OptionRow from './OptionRow';

const TOAST_BADGES = {
  error: { icon: CircleAlert, iconColor: palette.error },
  info: { icon: Info, iconColor: palette.primaryLight },
  success: { icon: CircleCheck, iconColor: palette.live },
};

function ToastCard({ type, text1: title, text2: message, isVisible }) {
  const { screenReader } = useServices();

  useEffect(() => {
    if (isVisible) {
      screenReader.announce([title, message].filter(Boolean).join('. '));
    }
  }, [isVisible, title, message, screenReader]);

  if (!title) {
    return null;
  }
  return (
    <OptionRow
      aria-hidden={!isVisible}
      title={title}
      description={message}
      style={styles.card}
      {...TOAST_BADGES[type]}
    />
  );
}

const renderToast = (props) => <ToastCard {...props} />;
const TOAST_CONFIG = { error: renderToast, info: renderToast, success: renderToast };

/** Draws the notices of showToast below the top row of buttons, which stays usable. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOUCH_TARGET_SIZE + space.md} />;
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 440,
    borderColor: palette.controlStrong,
    backgroundColor: palette.sheet,
    boxShadow: `0 8px 24px ${palette.scrim}`,
  },
});
