import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, type Schemas } from '@/api';
import { Card, IconDisc, Text, type IconName } from '@/components/ui';
import { formatUserName } from '@/features/users';
import { useFormatters } from '@/i18n';
import { spacing, useIsLargeText, type Tone } from '@/theme';

import { moderationKeys } from '../../api/moderationKeys';
import { useQueueQuery } from '../../hooks/queries';
import { cardStyles } from '../cardStyles';
import { ContentQuote } from '../ContentQuote';
import { QueueList } from '../QueueList';

const APPEARANCES: Record<Schemas['ModerationActionKind'], { icon: IconName; tone: Tone }> = {
  approve_listing: { icon: 'storefront-outline', tone: 'positive' },
  reject_listing: { icon: 'close', tone: 'error' },
  approve_verification: { icon: 'checkmark-circle-outline', tone: 'accent' },
  reject_verification: { icon: 'close', tone: 'error' },
  dismiss: { icon: 'flag-outline', tone: 'neutral' },
  hide: { icon: 'eye-off-outline', tone: 'highlight' },
  restore: { icon: 'eye-outline', tone: 'positive' },
  suspend: { icon: 'ban-outline', tone: 'error' },
  unsuspend: { icon: 'person-outline', tone: 'positive' },
};

export function ActionLogList(): ReactElement {
  const list = useQueueQuery(moderationKeys.actions, (options) =>
    api.get('/moderation/actions', options),
  );
  return (
    <QueueList
      section="actions"
      list={list}
      renderCard={(action) => <ActionCard action={action} />}
    />
  );
}

function ActionCard({ action }: { action: Schemas['ModerationAction'] }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const target = action.listingName ?? t(`targets.${action.targetType}`);

  return (
    <Card style={cardStyles.body}>
      <View style={styles.row}>
        {!isLargeText && <IconDisc {...APPEARANCES[action.kind]} size={40} />}
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong">{t(`outcomes.${action.kind}`)}</Text>
          <Text>{t('captionPair', { first: target, second: formatUserName(action.author) })}</Text>
          <Text variant="caption" color="foregroundSecondary">
            {t('history.byline', {
              name: formatUserName(action.moderator),
              time: formatRelativeTime(action.createdAt),
            })}
          </Text>
        </View>
      </View>
      {action.reason ? <ContentQuote text={action.reason} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
