import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { createThemedStyles, spacing, useTheme } from '@/theme';

/** Covers its parent while a map or its pins load. */
export function MapProgress(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[StyleSheet.absoluteFill, styles.progress]}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="caption" color="foregroundSecondary" align="center">
        {t('loading')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.field,
  },
}));
