import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { spacing, useIsLargeText } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label?: string;
  error?: string;
  hint?: string;
  optional?: boolean;
  counter?: ReactNode;
  children: ReactNode;
  ref?: Ref<ViewInstance>;
}

/** The frame of a form control: its label above, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  optional = false,
  counter,
  children,
  ref,
}: FieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const isLargeText = useIsLargeText();
  useAnnouncement(error);
  const message = error || hint;

  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {label ? (
        <View style={styles.labelRow}>
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" color="foregroundSecondary">
              {t('optional')}
            </Text>
          )}
        </View>
      ) : null}
      {children}
      {message || counter ? (
        <View style={styles.messageRow}>
          {error && !isLargeText ? (
            <Icon scalesWithText name="alert-circle" size={17} color="error" />
          ) : null}
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'error' : 'foregroundSecondary'}
            style={styles.message}
          >
            {message}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1, fontSize: 14 },
  messageRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  message: { flex: 1 },
});
