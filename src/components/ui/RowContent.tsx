import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsLargeText } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  destructive?: boolean;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

/** The leading element and the text that list, switch and radio rows share. */
export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  destructive = false,
  children,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      {leading}
      {icon && !isLargeText && (
        <Icon name={icon} size={22} color={destructive ? 'error' : 'accent'} />
      )}
      <View style={rowStyles.text}>
        <Text variant="bodyStrong" color={destructive ? 'error' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="foregroundSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  disabled: { opacity: 0.5 },
});
