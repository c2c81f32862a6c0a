import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Button } from '@/components/ui';
import { useFormatters } from '@/i18n';

import { SnapshotQuote } from './SnapshotQuote';

/** The owner's replies to reviews, which every report of a listing carries, and its preview. */
export function ReportedListingDetails({ group }: { group: Schemas['ReportGroup'] }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const listingId = Number(group.targetId);
  const replies = group.reports.flatMap(({ snapshot }) => snapshot.messages);
  const distinctReplies = new Map(replies.map((reply) => [`${reply.id}:${reply.text}`, reply]));

  return (
    <>
      {[...distinctReplies].map(([key, reply]) => (
        <SnapshotQuote
          key={key}
          groupId={group.id}
          content={reply}
          caption={t('reports.replyCaption', { date: formatDate(reply.createdAt) })}
        />
      ))}
      <Button
        variant="secondary"
        size="compact"
        icon="storefront-outline"
        label={t('reports.openListing')}
        onPress={() => navigation.navigate('ModerationListing', { listingId })}
      />
    </>
  );
}
