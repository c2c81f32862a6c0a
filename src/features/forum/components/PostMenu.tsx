import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser, type Schemas } from '@/api';
import { confirmAndRun, PopupMenu, type MenuAction } from '@/components/ui';
import { openReportSheet } from '@/features/reports';

interface PostMenuProps {
  postType: 'thread' | 'comment';
  post: { id: string; author: Schemas['UserSummary'] };
  deletePost: () => Promise<void>;
}

/** Delete for the author, and Report for everyone else. */
export function PostMenu({ postType, post, deletePost }: PostMenuProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const isAuthor = useCurrentUser().id === post.author.id;
  const confirmation = {
    title: t(`${postType}.deleteTitle`),
    message: t(`${postType}.deleteMessage`),
    confirmLabel: t('common:actions.delete'),
    destructive: true,
  };
  const action: MenuAction = isAuthor
    ? {
        label: t('common:actions.delete'),
        icon: 'trash-outline',
        destructive: true,
        onPress: () => void confirmAndRun(confirmation, deletePost),
      }
    : {
        label: t('common:actions.report'),
        icon: 'flag-outline',
        onPress: () => openReportSheet({ targetType: postType, targetId: post.id }),
      };

  return (
    <PopupMenu
      variant="plain"
      color="foregroundSecondary"
      label={t(`${postType}.options`)}
      actions={[action]}
    />
  );
}
