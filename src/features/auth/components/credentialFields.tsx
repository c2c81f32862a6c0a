import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

import { CODE_LENGTH, MIN_PASSWORD_LENGTH } from '../schemas';

interface CredentialFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label?: string;
  returnKeyType: 'next' | 'go';
  onSubmitEditing: () => void;
}

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  submitBehavior: 'submit',
} as const;

const PASSWORD_INPUT = {
  ...VERBATIM_INPUT,
  icon: 'lock-closed-outline',
  secureTextEntry: true,
} as const;

export function EmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      // iOS saves a password under the field that is marked as the user name.
      textContentType="username"
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...PASSWORD_INPUT}
      label={t('fields.password')}
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...PASSWORD_INPUT}
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      label={t('fields.code')}
      hint={t('fields.codeHint', { count: CODE_LENGTH })}
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
