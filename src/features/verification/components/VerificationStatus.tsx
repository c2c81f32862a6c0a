import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, useAnnouncement } from '@/components/ui';
import { useFormatters } from '@/i18n';

import type { VerificationRequest } from '../hooks/useLatestVerificationRequest';

/** The state of a pending or approved request. */
export function VerificationStatus({ request }: { request: VerificationRequest }): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isApproved = request.status === 'approved';
  const title = isApproved ? t('approvedTitle') : t('pendingTitle');
  useAnnouncement(title);

  return (
    <EmptyState
      icon={isApproved ? 'shield-checkmark' : 'hourglass-outline'}
      tone={isApproved ? 'positive' : 'highlight'}
      title={title}
      message={
        isApproved
          ? t('approvedMessage')
          : t('pendingMessage', { date: formatDate(request.createdAt) })
      }
      action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
    />
  );
}
