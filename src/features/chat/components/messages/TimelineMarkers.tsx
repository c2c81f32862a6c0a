import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/i18n';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, spacing } from '@/theme';

export function DaySeparator({ timestamp }: { timestamp: string }): ReactElement {
  const { formatDay } = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <Text
        role="heading"
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        color="foregroundSecondary"
      >
        {formatDay(timestamp)}
      </Text>
    </View>
  );
}

export function UnreadMarker(): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <Text
        role="heading"
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        color="accent"
        align="center"
      >
        {t('history.unreadMarker')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  unread: { marginTop: spacing.md, padding: 6, backgroundColor: colors.accentContainer },
}));
