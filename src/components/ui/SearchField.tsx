import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, useTheme } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useControlStyles } from './useControlStyles';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** The name that screen readers speak. */
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputInstance>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const { colors, scheme } = useTheme();
  const controlStyles = useControlStyles();
  const styles = useStyles();

  return (
    <View style={[controlStyles.box, styles.box, style]}>
      <Icon name="search" color="foregroundSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.foregroundSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        {...inputProps}
        style={controlStyles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          color="foregroundSecondary"
          icon="close-circle"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={controlStyles.trailingButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { minHeight: 50, borderColor: colors.divider },
}));
