import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui';

import type { ProfileForm } from '../hooks/useProfileForm';
import { DisplayNameField } from './DisplayNameField';
import { HomeCityPicker } from './HomeCityPicker';
import { PhotoPicker } from './PhotoPicker';

export function ProfileFields({ form: { control, photo } }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation('account');
  const displayName = useWatch({ control, name: 'displayName' });

  return (
    <>
      <PhotoPicker photo={photo} displayName={displayName} />
      <DisplayNameField control={control} name="displayName" />
      <FormField
        control={control}
        name="homeCity"
        label={t('fields.homeCity')}
        hint={t('fields.homeCityHint')}
        optional
        render={(field) => <HomeCityPicker {...field} />}
      />
    </>
  );
}
