import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Card, CoverArt, Field, PillButton } from '@/components/ui';
import { pickImages } from '@/features/uploads';
import { spacing, useTheme } from '@/theme';

import type { ListingPhotos } from '../hooks/useListingPhotos';
import { MAX_PHOTO_COUNT, type ListingSectionProps } from '../listingForm';
import { PhotoGrid } from './PhotoGrid';

interface PhotosSectionProps extends ListingSectionProps {
  photos: ListingPhotos;
  listingId: number | undefined;
}

export function PhotosSection({ form, photos, listingId = 0 }: PhotosSectionProps): ReactElement {
  const { t } = useTranslation('listingEditor');
  const { scheme } = useTheme();
  const category = useWatch({ control: form.control, name: 'category' });
  const [isPicking, setIsPicking] = useState(false);
  const photoCount = photos.images.length;

  async function addPhotos(): Promise<void> {
    setIsPicking(true);
    photos.addImages(await pickImages({ limit: MAX_PHOTO_COUNT - photoCount }));
    setIsPicking(false);
  }

  return (
    <>
      {photos.missingCount > 0 && (
        <Banner
          tone="warning"
          icon="images-outline"
          message={t('photos.missing', { count: photos.missingCount })}
        />
      )}
      {photoCount === 0 ? (
        <Field hint={t('photos.emptyHint', { limit: MAX_PHOTO_COUNT })}>
          <Card padded={false} style={styles.cover}>
            <CoverArt category={category ?? 'other'} seed={listingId} />
            <PillButton
              variant={scheme === 'dark' ? 'primary' : 'secondary'}
              icon="camera-outline"
              label={t('photos.add')}
              loading={isPicking}
              onPress={addPhotos}
            />
          </Card>
        </Field>
      ) : (
        <Field
          hint={t('photos.hint', { photoCount, limit: MAX_PHOTO_COUNT })}
          error={photos.images.find((image) => image.error)?.error}
        >
          <PhotoGrid photos={photos} isPicking={isPicking} onAdd={addPhotos} />
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', aspectRatio: 2, padding: spacing.lg },
});
