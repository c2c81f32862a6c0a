import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  FormField,
  FormSubmit,
  FormTextField,
  ScrollScreen,
  Text,
} from '@/components/ui';

import { MAX_NOTE_LENGTH, useVerificationForm } from '../hooks/useVerificationForm';
import { ProofInput } from './ProofInput';

interface VerificationFormProps {
  listingId: number;
  header: ReactElement;
  /** Why the previous request was rejected. */
  rejectionReason?: string | null;
}

export function VerificationForm({
  listingId,
  header,
  rejectionReason,
}: VerificationFormProps): ReactElement {
  const { t } = useTranslation('verification');
  const { form, uploadProgress, submit } = useVerificationForm(listingId);
  const { isSubmitting } = form.formState;

  return (
    <ScrollScreen
      header={header}
      footer={<FormSubmit control={form.control} label={t('submit')} onPress={submit} />}
    >
      {rejectionReason ? (
        <Banner tone="warning" title={t('rejected')} message={rejectionReason} />
      ) : (
        <EmptyState
          compact
          icon="shield-checkmark-outline"
          title={t('introTitle')}
          message={t('introMessage')}
        />
      )}
      <FormField
        control={form.control}
        name="proof"
        label={t('proof.label')}
        render={(field) => (
          <>
            <Text variant="caption" color="foregroundSecondary">
              {t('proof.hint')}
            </Text>
            <ProofInput {...field} uploadProgress={isSubmitting ? uploadProgress : undefined} />
          </>
        )}
      />
      <Banner icon="lock-closed-outline" message={t('privacy')} />
      <FormTextField
        optional
        multiline
        control={form.control}
        name="note"
        label={t('note')}
        maxCharacters={MAX_NOTE_LENGTH}
      />
    </ScrollScreen>
  );
}
