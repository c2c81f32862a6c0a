import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Divider, FormSubmit, ScrollScreen, StackHeader } from '@/components/ui';
import type { Listing } from '@/features/listings';

import { confirmListingDeletion } from '../confirmListingDeletion';
import { useListingEditor } from '../hooks/useListingEditor';
import { AboutSection } from './AboutSection';
import { ContactSection } from './ContactSection';
import { HoursSection } from './HoursSection';
import { ListingStatusNotice } from './ListingStatusNotice';
import { LocationSection } from './LocationSection';
import { PhotosSection } from './PhotosSection';

interface ListingEditorProps {
  /** Absent for a new listing. A later value is ignored, so a refetch never resets the form. */
  initialListing?: Listing;
}

export function ListingEditor({ initialListing }: ListingEditorProps): ReactElement {
  const { t } = useTranslation(['listingEditor', 'common']);
  const [listing] = useState(initialListing);
  const { form, photos, isDraftRestored, submit, exitToOwnListings } = useListingEditor(listing);

  function getSubmitLabel(): string {
    if (photos.isUploading) return t('sendingPhotos');
    if (!listing) return t('submit');
    return listing.status === 'rejected' ? t('resubmit') : t('common:actions.save');
  }

  return (
    <ScrollScreen
      header={<StackHeader title={listing ? t('editTitle') : t('createTitle')} />}
      footer={
        <FormSubmit
          control={form.control}
          label={getSubmitLabel()}
          loading={photos.isUploading}
          onPress={submit}
        />
      }
    >
      {listing && <ListingStatusNotice listing={listing} />}
      {isDraftRestored && <Banner icon="document-text-outline" message={t('draftRestored')} />}
      <PhotosSection form={form} photos={photos} listingId={listing?.id} />
      <AboutSection form={form} listing={listing} />
      <Divider />
      <LocationSection form={form} />
      <Divider />
      <HoursSection form={form} />
      <Divider />
      <ContactSection form={form} />
      {listing && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('deletion.confirm')}
          onPress={() => void confirmListingDeletion(listing, exitToOwnListings)}
        />
      )}
    </ScrollScreen>
  );
}
