import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/theme';

import type { Action } from './actions';
import { triggerHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { useHasOpenOverlay } from './overlayStack';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
// Clears the tab bar with its raised button, and a screen's bottom bar.
const BOTTOM_CLEARANCE = 88;

const icons = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const satisfies Record<string, IconName>;

interface ToastOptions {
  message: string;
  tone?: keyof typeof icons;
  action?: Action;
}

const useToastStore = create<{ toast: ToastOptions | null }>(() => ({ toast: null }));

export function showToast(toast: ToastOptions): void {
  if (toast.tone === 'success' || toast.tone === 'error') triggerHaptic(toast.tone);
  useToastStore.setState({ toast });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastViewport(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const hasOpenOverlay = useHasOpenOverlay();
  useAnnouncement(toast?.message);
  useEffect(() => hideToast, []);

  useEffect(() => {
    if (!toast) return undefined;
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'info', action } = toast;
  // An open sheet has its controls where the toast would be.
  const position = hasOpenOverlay
    ? { top: insets.top }
    : { bottom: insets.bottom + BOTTOM_CLEARANCE };

  return (
    <KeyboardStickyView
      enabled={!hasOpenOverlay}
      style={[styles.anchor, position, !action && styles.inert]}
    >
      <Animated.View entering={FadeInDown} exiting={FadeOut} style={styles.toast}>
        <View accessible role="status" style={styles.status}>
          <Icon name={icons[tone]} size={22} color="background" />
          <Text
            color="background"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.message}
          >
            {message}
          </Text>
        </View>
        {action && (
          <PressableScale
            hitSlop={spacing.md}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text
              variant="bodyStrong"
              color="background"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </PressableScale>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  anchor: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  inert: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.bubble,
    backgroundColor: colors.foreground,
    ...shadows.raised,
  },
  status: { flex: 1, minWidth: '60%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
  action: { marginLeft: 'auto' },
  actionLabel: { textDecorationLine: 'underline' },
}));
