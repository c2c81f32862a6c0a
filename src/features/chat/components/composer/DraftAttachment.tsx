import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, Text, type IconName } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/theme';

// The composer does not scroll, so its text must leave room for the messages.
const MAX_FONT_SCALE = 1.4;

interface DraftAttachmentProps {
  icon: IconName;
  title: string;
  subtitle: string;
  removeLabel: string;
  onRemove: () => void;
}

/** A removable strip above the input: the quoted or edited message, or a link preview. */
export function DraftAttachment({
  icon,
  title,
  subtitle,
  removeLabel,
  onRemove,
}: DraftAttachmentProps): ReactElement {
  const styles = useStyles();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View style={styles.strip}>
      <Icon name={icon} color="accent" />
      <View accessible style={styles.text}>
        <Text variant="captionStrong" color="accent" {...lineProps}>
          {title}
        </Text>
        <Text variant="caption" color="foregroundSecondary" {...lineProps}>
          {subtitle}
        </Text>
      </View>
      <IconButton
        variant="plain"
        color="foregroundSecondary"
        icon="close"
        label={removeLabel}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentContainer,
  },
  text: { flex: 1, marginLeft: spacing.md },
}));
