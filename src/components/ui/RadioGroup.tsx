import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckIndicator } from './CheckIndicator';
import type { IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { RowContent, rowStyles } from './RowContent';
import { RowGroup } from './RowGroup';

interface RadioOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface RadioGroupProps<Value extends string> {
  /** The group name that screen readers speak. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <PressableScale
            key={option.value}
            haptic
            feedback="highlight"
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={rowStyles.row}
          >
            <RowContent title={option.label} subtitle={option.description} icon={option.icon} />
            <CheckIndicator shape="round" checked={option.value === value} />
          </PressableScale>
        ))}
      </RowGroup>
    </View>
  );
}
