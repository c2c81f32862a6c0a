import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openWebPage, PressableScale, Text } from '@/components/ui';
import { getLinkHost, normalizeLink } from '@/lib/links';
import { spacing } from '@/theme';

import type { LinkPreview } from '../../types';
import { PrivateImage } from './PrivateImage';
import { useInsetStyles } from './useInsetStyles';

interface LinkPreviewCardProps {
  preview: LinkPreview;
  isOnAccent: boolean;
  onLongPress: () => void;
}

export function LinkPreviewCard({
  preview,
  isOnAccent,
  onLongPress,
}: LinkPreviewCardProps): ReactElement {
  const insetStyles = useInsetStyles();
  return (
    <PressableScale
      role="link"
      onPress={() => openWebPage(normalizeLink(preview.url))}
      onLongPress={onLongPress}
      style={[insetStyles.inset, isOnAccent && insetStyles.onAccent]}
    >
      {preview.image ? <PrivateImage url={preview.image} style={styles.image} /> : null}
      <View style={styles.text}>
        <Text
          variant="captionStrong"
          color={isOnAccent ? 'onAccent' : 'foreground'}
          numberOfLines={2}
        >
          {preview.title}
        </Text>
        <Text
          variant="caption"
          color={isOnAccent ? 'onAccent' : 'foregroundSecondary'}
          numberOfLines={1}
        >
          {getLinkHost(preview.url)}
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // The aspect ratio of an Open Graph image.
  image: { aspectRatio: 1.91 },
  text: { gap: 2, paddingHorizontal: 10, paddingVertical: spacing.sm },
});
