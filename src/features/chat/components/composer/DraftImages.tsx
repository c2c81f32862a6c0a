import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UploadThumbnail, type LocalImage } from '@/features/uploads';
import { spacing } from '@/theme';

import { updateComposerDraft } from '../../store/composerDrafts';

interface DraftImagesProps {
  conversationId: string;
  images: LocalImage[];
}

export function DraftImages({ conversationId, images }: DraftImagesProps): ReactElement | null {
  const { t } = useTranslation('ui');
  if (images.length === 0) return null;

  function removeImage(uri: string): void {
    updateComposerDraft(conversationId, { images: images.filter((image) => image.uri !== uri) });
  }

  return (
    <View style={styles.row}>
      {images.map(({ uri }, index) => (
        <UploadThumbnail
          key={uri}
          size="22%"
          image={{ uri }}
          label={t('photoPosition', { position: index + 1, total: images.length })}
          onRemove={() => removeImage(uri)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
