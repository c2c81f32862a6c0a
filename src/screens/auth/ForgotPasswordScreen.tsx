import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/api';
import {
  CredentialForm,
  EmailField,
  forgotPasswordSchema,
  requestPasswordReset,
} from '@/features/auth';
import type { ScreenProps } from '@/lib/routes';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submitForm = useFormSubmit(form, async ({ email }) => {
    await requestPasswordReset(email);
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <CredentialForm
      icon="key-outline"
      title={t('forgotPassword.title')}
      subtitle={t('forgotPassword.subtitle')}
      control={form.control}
      submitLabel={t('forgotPassword.submit')}
      onSubmit={submitForm}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </CredentialForm>
  );
}
