import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { createThemedStyles, fontFamilies, spacing } from '@/theme';

import { Field } from './Field';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useControlStyles } from './useControlStyles';
import { useDisplayedValue } from './useDisplayedValue';

const NO_SELECTION = '';

interface SelectProps {
  label: string;
  options: readonly { value: string; label: string }[];
  value: string | null;
  onChange: (value: string | null) => void;
  /** The label of the null choice. Without it, the selection cannot be cleared. */
  placeholder?: string;
  disabled?: boolean;
}

export function Select({
  label,
  options,
  value,
  onChange,
  placeholder,
  disabled = false,
}: SelectProps): ReactElement {
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const [isWheelExpanded, setIsWheelExpanded] = useState(false);
  const [displayedChoice, setDisplayedChoice] = useDisplayedValue(value ?? NO_SELECTION);
  // The iOS picker is an inline wheel, which expands under the box. The Android picker opens its
  // own dialog, so it lies transparent over the box and receives the touch.
  const isWheel = Platform.OS === 'ios';
  const choices = placeholder ? [{ value: NO_SELECTION, label: placeholder }, ...options] : options;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? placeholder;

  function handleValueChange(choice: string): void {
    setDisplayedChoice(choice);
    onChange(choice === NO_SELECTION ? null : choice);
  }

  const box = (
    <View
      aria-hidden
      style={[
        controlStyles.box,
        isWheelExpanded && controlStyles.focused,
        disabled && controlStyles.disabled,
      ]}
    >
      <Text color={value === null ? 'foregroundSecondary' : 'foreground'} style={styles.value}>
        {selectedLabel}
      </Text>
      <Icon name="chevron-down" size={18} color="foregroundSecondary" />
    </View>
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={displayedChoice}
      onValueChange={handleValueChange}
      style={!isWheel && [StyleSheet.absoluteFill, styles.transparent]}
      itemStyle={styles.wheelItem}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field label={label}>
        <View>
          {box}
          {picker}
        </View>
      </Field>
    );
  }
  return (
    <Field label={label}>
      <PressableScale
        role="combobox"
        aria-label={label}
        aria-valuetext={selectedLabel}
        aria-expanded={isWheelExpanded}
        disabled={disabled}
        onPress={() => setIsWheelExpanded(!isWheelExpanded)}
      >
        {box}
      </PressableScale>
      {isWheelExpanded && !disabled && picker}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  value: { flex: 1, paddingVertical: spacing.sm, fontSize: 16 },
  // TalkBack skips a view whose opacity is exactly 0.
  transparent: { opacity: 0.01 },
  wheelItem: { color: colors.foreground, fontFamily: fontFamilies.regular, fontSize: 18 },
}));
