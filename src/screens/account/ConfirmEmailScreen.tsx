import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentUser, useFormSubmit } from '@/api';
import { showToast } from '@/components/ui';
import {
  CodeField,
  confirmEmail,
  confirmEmailSchema,
  CredentialForm,
  requestEmailConfirmation,
  ResendCodeButton,
} from '@/features/auth';
import type { ScreenProps } from '@/lib/routes';

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation('account');
  const { email } = useCurrentUser();
  const form = useForm({ resolver: zodResolver(confirmEmailSchema), defaultValues: { code: '' } });
  const submitForm = useFormSubmit(form, async ({ code }) => {
    await confirmEmail(code);
    showToast({ tone: 'success', message: t('confirmEmail.saved') });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <CredentialForm
      icon="mail-open-outline"
      title={t('confirmEmail.title')}
      subtitle={t('confirmEmail.subtitle', { email })}
      control={form.control}
      submitLabel={t('confirmEmail.submit')}
      onSubmit={submitForm}
      footer={<ResendCodeButton sendCode={requestEmailConfirmation} />}
    >
      <CodeField
        control={form.control}
        name="code"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </CredentialForm>
  );
}
