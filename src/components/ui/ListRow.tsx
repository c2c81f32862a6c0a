import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Text } from './Text';

export interface ListRowProps extends RowContentProps {
  value?: string;
  count?: number;
  /** Rendered outside the row's own button, so that screen readers reach both. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  value,
  count = 0,
  trailing,
  onPress,
  chevron = !trailing,
  disabled = false,
  'aria-label': accessibleLabel,
  children,
  ...contentProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const mainStyle = [rowStyles.row, styles.main, disabled && rowStyles.disabled];
  const valueText = value ? (
    <Text color="foregroundSecondary" style={!isLargeText && styles.inlineValue}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      <RowContent {...contentProps}>
        {isLargeText && valueText}
        {children}
      </RowContent>
      {!isLargeText && valueText}
      <CountBadge count={count} tone="favorite" />
      {onPress && chevron && <Icon name="chevron-forward" size={18} color="foregroundSecondary" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <PressableScale
          feedback="highlight"
          aria-label={accessibleLabel}
          disabled={disabled}
          onPress={() => onPress()}
          style={[mainStyle, isLargeText && styles.wideMain]}
        >
          {content}
        </PressableScale>
      ) : (
        <View style={[mainStyle, isLargeText && styles.wideMain]}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  main: { flex: 1 },
  wideMain: { minWidth: '75%' },
  inlineValue: { maxWidth: '45%', textAlign: 'right' },
  trailing: { marginLeft: 'auto', paddingRight: spacing.lg, paddingVertical: spacing.xs },
});
