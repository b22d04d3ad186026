import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { palette, radii, space, TRANSITION_DURATION_MS } from '../constants/tokens';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useDeviceLayout } from '../hooks/useDeviceLayout';
import { useModalFocus } from '../hooks/useModalFocus';
import AppText from './AppText';
import IconBadge from './IconBadge';
import IconButton from './IconButton';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TIMING_CONFIG = { duration: TRANSITION_DURATION_MS };

/**
 * A sheet that slides in on mount; pass it as the `sheet` of ScreenFrame or PageScreen. It calls
 * `onClose` after it slides out. With `isDimmed` false the screen stays in full view behind it.
 */
export default function BottomSheet({
  title,
  subtitle,
  icon,
  iconColor,
  isDimmed = true,
  maxWidth = 560,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { height } = useDeviceLayout();
  const titleRef = useModalFocus();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withTiming(0, TIMING_CONFIG));
  }, [offset]);

  function dismissSheet() {
    offset.set(
      withTiming(height, TIMING_CONFIG, (isFinished) => isFinished && scheduleOnRN(onClose))
    );
  }

  useAndroidBackButton(dismissSheet);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissSheet);
      } else {
        offset.set(withTiming(0, TIMING_CONFIG));
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const safeArea = {
    paddingTop: insets.top + space.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={dismissSheet}
      style={[styles.overlay, safeArea]}
    >
      <Animated.View aria-hidden style={[styles.fill, isDimmed && styles.scrim, scrimStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={dismissSheet} style={styles.fill} />
      </Animated.View>
      <Animated.View role="dialog" style={[styles.sheet, { maxWidth }, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              {icon && <IconBadge icon={icon} color={iconColor} />}
              <View ref={titleRef} accessible style={styles.titles}>
                <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="caption" color={palette.textSecondary}>
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              <IconButton icon={X} label="Close" onPress={dismissSheet} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.md }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end' },
  fill: { position: 'absolute', inset: 0 },
  scrim: { backgroundColor: palette.scrim },
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.sheet,
    boxShadow: `0 -8px 32px ${palette.inset}`,
  },
  header: { paddingHorizontal: space.screen, paddingTop: space.sm, paddingBottom: 12 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginBottom: space.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.controlStrong,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 2 },
  content: { gap: 12, paddingHorizontal: space.screen },
});
