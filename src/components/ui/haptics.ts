import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

const iosEffects: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

// On Android, the calls above run the motor even when the user has turned touch feedback off.
const androidEffects: Record<HapticEffect, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Long_Press,
  success: Haptics.AndroidHaptics.Confirm,
  error: Haptics.AndroidHaptics.Reject,
};

export function triggerHaptic(effect: HapticEffect): void {
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(androidEffects[effect])
      : iosEffects[effect]();
  // The call rejects on a device that lacks the effect, which needs no handling.
  feedback.catch(() => undefined);
}
