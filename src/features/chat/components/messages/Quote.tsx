import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createThemedStyles } from '@/theme';

import { formatMessagePreview } from '../../lib/messageText';
import type { MessageSummary } from '../../types';
import { SenderName } from './SenderName';
import { useInsetStyles } from './useInsetStyles';

interface QuoteProps {
  /** Null when the user may not see the quoted message. */
  original: MessageSummary | null;
  isOnAccent: boolean;
}

export function Quote({ original, isOnAccent }: QuoteProps): ReactElement {
  const { t } = useTranslation('chat');
  const insetStyles = useInsetStyles();
  const styles = useStyles();
  return (
    <View style={[insetStyles.inset, isOnAccent && insetStyles.onAccent, styles.quote]}>
      <View style={[styles.bar, isOnAccent && styles.barOnAccent]} />
      {original && (
        <SenderName sender={original.sender} color={isOnAccent ? 'onAccent' : undefined} />
      )}
      <Text
        variant="caption"
        color={isOnAccent ? 'onAccent' : 'foregroundSecondary'}
        numberOfLines={2}
      >
        {original ? formatMessagePreview(original) : t('message.unavailable')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: { minWidth: 120, paddingVertical: 6, paddingLeft: 12, paddingRight: 10 },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  barOnAccent: { backgroundColor: colors.gold },
}));
