import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormSubmit,
  ScrollScreen,
  showToast,
  StackHeader,
  useDiscardConfirmation,
} from '@/components/ui';
import {
  ProfileFields,
  useProfileForm,
  useUpdateAccount,
  type AccountChanges,
} from '@/features/account';
import type { ScreenProps } from '@/lib/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { mutateAsync: updateAccount } = useUpdateAccount();
  const form = useProfileForm(saveProfile);
  const allowLeaving = useDiscardConfirmation(form.isDirty);

  async function saveProfile(changes: AccountChanges): Promise<void> {
    await updateAccount(changes);
    showToast({ tone: 'success', message: t('editProfile.saved') });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('editProfile.title')} />}
      footer={
        <FormSubmit
          control={form.control}
          label={t('common:actions.save')}
          onPress={form.submitForm}
        />
      }
    >
      <ProfileFields form={form} />
    </ScrollScreen>
  );
}
