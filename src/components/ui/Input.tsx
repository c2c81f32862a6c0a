import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { createThemedStyles, fontFamilies, spacing, useTheme } from '@/theme';

import { useDisplayedValue } from './useDisplayedValue';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
}

/** A themed `TextInput` without a frame. */
export function Input({ value, onChangeText, style, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [displayedValue, setDisplayedValue] = useDisplayedValue(value);

  function handleChangeText(text: string): void {
    setDisplayedValue(text);
    onChangeText?.(text);
  }

  return (
    <TextInput
      placeholderTextColor={colors.foregroundSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      {...props}
      value={displayedValue}
      onChangeText={handleChangeText}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.foreground,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
}));
