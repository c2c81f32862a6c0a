import { AccessibilityInfo, Appearance, TextInput } from 'react-native';

/** Defines the React Native methods that the app calls and react-native-web lacks. */
export function installPolyfills(): void {
  // BottomSheetTextInput calls this on blur, to track the on-screen keyboard.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // This themes the system's own pickers and dialogs, of which the preview has none.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  // These control VoiceOver and TalkBack.
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: () => undefined,
    sendAccessibilityEvent: () => undefined,
  });
}
