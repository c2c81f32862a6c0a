import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/api';
import { FormSubmit, requestDiscardConfirmation, Sheet } from '@/components/ui';

import { updateConversation } from '../../api/conversations';
import { groupSchema, type GroupValues } from '../../lib/groupForm';
import type { Conversation } from '../../types';
import { GroupFields } from './GroupFields';

interface EditGroupSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

export function EditGroupSheet({ conversation, onClose }: EditGroupSheetProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const form = useForm<GroupValues>({
    resolver: zodResolver(groupSchema),
    defaultValues: { name: conversation.name ?? '', topic: conversation.topic ?? undefined },
  });
  const submitForm = useFormSubmit(form, async (values) => {
    await updateConversation(conversation.id, values);
    onClose();
  });
  const { isDirty } = form.formState;

  async function requestClose(): Promise<void> {
    if (!isDirty || (await requestDiscardConfirmation())) onClose();
  }

  return (
    <Sheet
      visible
      title={t('group.edit')}
      onClose={requestClose}
      footer={
        <FormSubmit control={form.control} label={t('common:actions.save')} onPress={submitForm} />
      }
    >
      <GroupFields control={form.control} />
    </Sheet>
  );
}
