import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useFormSubmit, type Schemas } from '@/api';
import { FormSubmit, ScrollScreen, StackHeader, useDiscardConfirmation } from '@/components/ui';
import {
  createGroup,
  formatInviteError,
  GroupFields,
  groupSchema,
  InviteesField,
  type GroupValues,
} from '@/features/chat';
import type { ScreenProps } from '@/lib/routes';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation('chat');
  // With one id per form, a retry after a lost response returns the same group.
  const [requestId] = useState(() => randomUUID());
  const [invitees, setInvitees] = useState<Schemas['UserSummary'][]>([]);
  const form = useForm<GroupValues>({
    resolver: zodResolver(groupSchema),
    defaultValues: { name: '', topic: 'neighborhood' },
  });
  const { isDirty } = form.formState;
  const allowLeaving = useDiscardConfirmation(isDirty || invitees.length > 0);

  const submitForm = useFormSubmit(form, async (values) => {
    try {
      const userIds = invitees.map(({ id }) => id);
      const group = await createGroup({ ...values, userIds, requestId });
      allowLeaving();
      navigation.replace('Chat', { conversationId: group.id });
    } catch (error) {
      if (!hasErrorCode(error, 'invite_refused')) throw error;
      form.setError('root', { message: formatInviteError(error, invitees) });
    }
  });

  return (
    <ScrollScreen
      header={<StackHeader title={t('group.new')} />}
      footer={<FormSubmit control={form.control} label={t('group.create')} onPress={submitForm} />}
    >
      <GroupFields control={form.control} />
      <InviteesField users={invitees} onChange={setInvitees} />
    </ScrollScreen>
  );
}
