import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/api';
import { showToast } from '@/components/ui';
import {
  CodeField,
  CredentialForm,
  NewPasswordField,
  requestPasswordReset,
  ResendCodeButton,
  resetPassword,
  resetPasswordSchema,
  signIn,
} from '@/features/auth';
import type { ScreenProps } from '@/lib/routes';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation(['auth', 'account']);
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = useFormSubmit(form, async ({ code, password }) => {
    await resetPassword({ email, code, password });
    showToast({ tone: 'success', message: t('account:changePassword.saved') });
    // The code is spent, so a failed sign-in is retried from the sign-in screen.
    await signIn({ email, password }).catch(() => navigation.popTo('SignIn', { email }));
  });

  return (
    <CredentialForm
      icon="mail-open-outline"
      title={t('resetPassword.title')}
      subtitle={t('resetPassword.subtitle', { email })}
      control={form.control}
      submitLabel={t('resetPassword.submit')}
      onSubmit={submitForm}
      footer={<ResendCodeButton sendCode={() => requestPasswordReset(email)} />}
    >
      <CodeField
        control={form.control}
        name="code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </CredentialForm>
  );
}
