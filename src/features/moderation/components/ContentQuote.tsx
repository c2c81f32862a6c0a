import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Stars, Text } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/theme';

const EXCERPT_LENGTH = 240;

interface ContentQuoteProps {
  text?: string;
  title?: string | null;
  stars?: number | null;
  caption?: string;
  children?: ReactNode;
}

/** A member's content, set apart from the moderator's own interface. */
export function ContentQuote({
  text = '',
  title,
  stars,
  caption,
  children,
}: ContentQuoteProps): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = [...text].slice(0, EXCERPT_LENGTH).join('');
  const isTruncated = !isExpanded && excerpt !== text;

  return (
    <View style={styles.quote}>
      {caption ? (
        <Text variant="caption" color="foregroundSecondary">
          {caption}
        </Text>
      ) : null}
      {title ? <Text variant="bodyStrong">{title}</Text> : null}
      {stars ? <Stars rating={stars} /> : null}
      {text ? (
        <Text selectable>{isTruncated ? t('excerpt', { excerpt: excerpt.trimEnd() }) : text}</Text>
      ) : null}
      {isTruncated && (
        <Button
          variant="text"
          size="compact"
          label={t('actions.readAll')}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  expandButton: { alignSelf: 'flex-start', margin: -spacing.sm },
}));
