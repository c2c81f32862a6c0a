import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

import { MAX_DISPLAY_NAME_LENGTH } from '../schemas';

interface DisplayNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function DisplayNameField<Values extends FieldValues>(
  props: DisplayNameFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      {...props}
      label={t('fields.displayName')}
      hint={t('fields.displayNameHint')}
      icon="person-outline"
      maxCharacters={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
