import * as Haptics from 'expo-haptics';

const hapticEffects = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  impact: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function triggerHaptic(effect: keyof typeof hapticEffects): void {
  // The call rejects on a device without a vibration motor, which needs no handling.
  hapticEffects[effect]().catch(() => undefined);
}
