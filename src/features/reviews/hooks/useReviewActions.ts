import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { confirmAndRun, showToast, type MenuAction } from '@/components/ui';
import { openReportSheet } from '@/features/reports';

import { deleteReply, deleteReview } from '../api/reviewRequests';

type ReviewActions = Record<'edit' | 'delete' | 'deleteReply' | 'report', MenuAction>;

export function useReviewActions(review: Schemas['Review'], onDeleted?: () => void): ReviewActions {
  const { t } = useTranslation(['reviews', 'common']);
  const navigation = useNavigation();
  const deletion = { confirmLabel: t('common:actions.delete'), destructive: true };
  const { id, listingId } = review;

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await confirmAndRun(
      { ...deletion, title: t('delete.title'), message: t('delete.message') },
      () => deleteReview(review),
    );
    if (!isDeleted) return;
    showToast({ tone: 'success', message: t('delete.done') });
    onDeleted?.();
  }

  return {
    edit: {
      label: t('common:actions.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('ReviewForm', { listingId }),
    },
    delete: {
      label: t('delete.action'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => void confirmDeletion(),
    },
    deleteReply: {
      label: t('reply.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () =>
        void confirmAndRun(
          { ...deletion, title: t('reply.deleteTitle'), message: t('reply.deleteMessage') },
          () => deleteReply(id),
        ),
    },
    report: {
      label: t('common:actions.report'),
      icon: 'flag-outline',
      onPress: () => openReportSheet({ targetType: 'review', targetId: id }),
    },
  };
}
