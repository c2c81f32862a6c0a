import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api';
import { QueryFallback, ScrollScreen, StackHeader } from '@/components/ui';
import { ListingEditor } from '@/features/listing-editor';
import { FormSkeleton, ListingGoneState, useListing } from '@/features/listings';
import type { ScreenProps } from '@/lib/routes';

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>): ReactElement {
  const listingId = route.params?.listingId;
  return listingId === undefined ? (
    <ListingEditor />
  ) : (
    <ExistingListingEditor listingId={listingId} />
  );
}

function ExistingListingEditor({ listingId }: { listingId: number }): ReactElement {
  const { t } = useTranslation('listingEditor');
  const listingQuery = useListing(listingId);
  const isGone = isNotFoundError(listingQuery.error);
  if (listingQuery.data && !isGone) return <ListingEditor initialListing={listingQuery.data} />;

  return (
    <ScrollScreen header={<StackHeader title={t('editTitle')} />}>
      {isGone ? (
        <ListingGoneState />
      ) : (
        <QueryFallback query={listingQuery} skeleton={<FormSkeleton />} />
      )}
    </ScrollScreen>
  );
}
