import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '@/api';
import { Button, Card } from '@/components/ui';
import { useFormatters } from '@/i18n';

import { moderationKeys } from '../../api/moderationKeys';
import { useQueueQuery } from '../../hooks/queries';
import { useRestoreTarget } from '../../hooks/useRestoreTarget';
import { cardStyles } from '../cardStyles';
import { ContentQuote } from '../ContentQuote';
import { QueueList } from '../QueueList';
import { UserHeader } from '../UserHeader';

export function HiddenItemList(): ReactElement {
  const list = useQueueQuery(moderationKeys.hiddenItems, (options) =>
    api.get('/moderation/hidden-items', options),
  );
  return (
    <QueueList
      section="hiddenItems"
      list={list}
      renderCard={(item) => <HiddenItemCard item={item} />}
    />
  );
}

function HiddenItemCard({ item }: { item: Schemas['HiddenItem'] }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormatters();
  const restoration = useRestoreTarget(item.id);
  const caption = t('captionPair', {
    first: t(`targets.${item.targetType}`),
    second: formatRelativeTime(item.hiddenAt),
  });

  return (
    <Card style={cardStyles.body}>
      <UserHeader user={item.author} caption={caption} />
      <HiddenContent item={item} />
      <Button
        variant="tonal"
        size="compact"
        icon="eye-outline"
        label={t('actions.restore')}
        loading={restoration.isPending}
        onPress={restoration.submit}
      />
    </Card>
  );
}

function HiddenContent({ item }: { item: Schemas['HiddenItem'] }): ReactElement {
  const { t } = useTranslation('moderation');
  if (item.targetType === 'user') return <ContentQuote caption={t('history.hiddenProfile')} />;
  if (!item.title && !item.text) return <ContentQuote caption={t('history.photosOnly')} />;
  return <ContentQuote title={item.title} text={item.text} />;
}
