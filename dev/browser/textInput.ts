import { TextInput } from 'react-native';

/** BottomSheetTextInput calls this method on blur, and react-native-web does not define it. */
export function polyfillFocusedInput(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
}
