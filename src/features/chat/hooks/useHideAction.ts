import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ui';

import { hideConversation } from '../lib/conversationActions';

interface HideAction {
  hideAction: MenuAction;
  isHiding: boolean;
}

export function useHideAction(conversationId: string, onHidden?: () => void): HideAction {
  const { t } = useTranslation('chat');
  const { mutate, isPending, variables } = useMutation({
    mutationFn: hideConversation,
    onSuccess: (isHidden) => {
      if (isHidden) onHidden?.();
    },
  });
  // A list can recycle the row for another conversation during the request.
  const isHiding = isPending && variables === conversationId;

  const hideAction: MenuAction = {
    label: t('hidden.hide'),
    icon: 'eye-off-outline',
    onPress: () => {
      if (!isHiding) mutate(conversationId);
    },
  };
  return { hideAction, isHiding };
}
