import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText, type Tone } from '@/theme';

import type { Action } from './actions';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** Drops most of the vertical space, for use in a sheet or a card. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  compact = false,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, compact && styles.compact, isLargeText && styles.wide]}>
      <IconDisc icon={icon} tone={tone} size={isLargeText ? 64 : 88} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="foregroundSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: '20%',
  },
  compact: { flexGrow: 0, paddingVertical: spacing.lg },
  wide: { paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
  text: { gap: spacing.sm, width: '100%', maxWidth: 300 },
  actions: { gap: spacing.md, minWidth: 240, maxWidth: '100%', marginTop: spacing.sm },
});
