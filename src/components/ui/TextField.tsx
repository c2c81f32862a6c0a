import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countCharacters } from '@/lib/text';
import { useIsLargeText } from '@/theme';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { useControlStyles } from './useControlStyles';

// A revealed password must not be capitalized or corrected either.
const PASSWORD_INPUT_PROPS: InputProps = { autoCapitalize: 'none', autoCorrect: false };

export interface TextFieldProps
  extends InputProps, Pick<FieldProps, 'error' | 'hint' | 'optional'> {
  label: string;
  icon?: IconName;
  /** Shows a counter. Longer text is kept, so that pasting never loses its end. */
  maxCharacters?: number;
  frameRef?: FieldProps['ref'];
}

export function TextField({
  label,
  error,
  hint,
  optional,
  icon,
  maxCharacters,
  frameRef,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const controlStyles = useControlStyles();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = maxCharacters !== undefined && (
    <CharacterCounter text={inputProps.value ?? ''} limit={maxCharacters} />
  );

  return (
    <Field
      ref={frameRef}
      label={label}
      error={error}
      hint={hint}
      optional={optional}
      counter={counter}
    >
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.focused,
          Boolean(error) && controlStyles.invalid,
          inputProps.editable === false && controlStyles.disabled,
        ]}
      >
        {icon && !isLargeText && <Icon name={icon} color="foregroundSecondary" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="foregroundSecondary"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('hidePassword') : t('showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={controlStyles.trailingButton}
          />
        )}
      </View>
    </Field>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const characterCount = countCharacters(text);
  return (
    <Text
      variant="caption"
      color={characterCount > limit ? 'error' : 'foregroundSecondary'}
      maxFontSizeMultiplier={1.3}
    >
      {`${characterCount}/${limit}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: 'top' },
});
