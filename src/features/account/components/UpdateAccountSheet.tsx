import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentUser, useFormSubmit } from '@/api';
import { FormSubmit, Sheet, Text } from '@/components/ui';
import { EmailField } from '@/features/auth';

import { completeProfileUpdate } from '../api/completeProfileUpdate';
import { accountUpdateSchema } from '../schemas';
import { DisplayNameField } from './DisplayNameField';

/** Asks an Apple user to confirm their address and name. Closing it postpones the question. */
export function UpdateAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const { email, displayName } = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(accountUpdateSchema),
    defaultValues: { email, displayName },
  });
  const submitForm = useFormSubmit(form, completeProfileUpdate);

  return (
    <Sheet visible title={t('update.title')} onClose={onClose}>
      <Text color="foregroundSecondary">{t('update.message')}</Text>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <DisplayNameField control={form.control} name="displayName" />
      <FormSubmit control={form.control} label={t('update.submit')} onPress={submitForm} />
    </Sheet>
  );
}
