import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/api';
import { Button } from '@/components/ui';
import {
  CredentialForm,
  CurrentPasswordField,
  EmailField,
  signIn,
  signInSchema,
} from '@/features/auth';
import type { ScreenProps } from '@/lib/routes';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(signInSchema),
    // A password reset returns to this screen with the address that it used.
    values: { email: route.params?.email ?? '', password: '' },
  });
  const submitForm = useFormSubmit(form, signIn);

  return (
    <CredentialForm
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      control={form.control}
      submitLabel={t('signIn.submit')}
      onSubmit={submitForm}
      footer={
        <>
          <Button
            variant="text"
            size="compact"
            label={t('signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
          />
          <Button
            variant="secondary"
            label={t('signIn.signUp')}
            onPress={() => navigation.replace('SignUp', { email: form.getValues('email') })}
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
      <CurrentPasswordField
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </CredentialForm>
  );
}
