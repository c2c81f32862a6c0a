import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, MAX_CONTROL_FONT_SCALE } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { useControlStyles } from './useControlStyles';

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** The name that screen readers speak. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const controlStyles = useControlStyles();
  const styles = useStyles();

  return (
    <View style={[controlStyles.box, styles.box, style]}>
      <Icon name="search" color="foregroundSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        {...inputProps}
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
