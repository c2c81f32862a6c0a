import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '@/api';
import { showToast } from '@/components/ui';
import {
  changePassword,
  changePasswordSchema,
  CredentialForm,
  CurrentPasswordField,
  NewPasswordField,
} from '@/features/auth';
import type { ScreenProps } from '@/lib/routes';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = useFormSubmit(form, async (values) => {
    await changePassword(values);
    showToast({ tone: 'success', message: t('changePassword.saved') });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <CredentialForm
      icon="key-outline"
      title={t('changePassword.title')}
      subtitle={t('changePassword.subtitle')}
      control={form.control}
      submitLabel={t('common:actions.save')}
      onSubmit={submitForm}
    >
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label={t('changePassword.currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </CredentialForm>
  );
}
