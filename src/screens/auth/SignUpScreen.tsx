import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/api';
import { Button } from '@/components/ui';
import {
  CredentialForm,
  EmailField,
  NewPasswordField,
  signUp,
  signUpSchema,
} from '@/features/auth';
import { TermsNotice } from '@/features/legal';
import type { ScreenProps } from '@/lib/routes';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submitForm = useFormSubmit(form, signUp);

  return (
    <CredentialForm
      title={t('signUp.title')}
      subtitle={t('signUp.subtitle')}
      control={form.control}
      submitLabel={t('signUp.submit')}
      onSubmit={submitForm}
      footer={
        <>
          <TermsNotice />
          <Button
            variant="text"
            size="compact"
            label={t('signUp.signIn')}
            onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
          />
        </>
      }
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('fields.password')}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </CredentialForm>
  );
}
