import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Chip, ChipRow, FormTextField, Sheet, type ButtonProps } from '@/components/ui';
import { createTextSchema } from '@/lib/validation';

import type { Decision } from '../../hooks/useDecision';
import { DecisionButtons } from '../DecisionButtons';

const MAX_REASON_LENGTH = 500;

const rejectionSchema = z.object({ reason: createTextSchema({ min: 1, max: MAX_REASON_LENGTH }) });

const REASON_TEMPLATES = {
  listing: ['incomplete', 'unaffiliated', 'duplicate'],
  verification: ['unreadable', 'mismatch', 'expired'],
} as const;

interface ApprovalControlsProps {
  subject: keyof typeof REASON_TEMPLATES;
  approval: Decision;
  rejection: Decision<string>;
  size?: ButtonProps['size'];
}

/** Approve, and Reject with the sheet that asks for its reason. Closing the sheet keeps the text. */
export function ApprovalControls({
  subject,
  approval,
  rejection,
  size,
}: ApprovalControlsProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });

  function appendReason(sentence: string): void {
    const reason = form.getValues('reason');
    if (reason.includes(sentence)) return;
    form.setValue('reason', `${reason} ${sentence}`.trim(), { shouldValidate: true });
  }

  return (
    <>
      <DecisionButtons
        size={size}
        buttons={[
          {
            label: t('actions.reject'),
            icon: 'close',
            variant: 'destructive',
            loading: rejection.isPending,
            onPress: () => setIsSheetOpen(true),
          },
          {
            label: t('actions.approve'),
            icon: 'checkmark',
            loading: approval.isPending,
            onPress: approval.submit,
          },
        ]}
      />
      <Sheet
        visible={isSheetOpen}
        title={t(`rejection.titles.${subject}`)}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label={t('rejection.submit')}
            loading={rejection.isPending}
            onPress={form.handleSubmit(({ reason }) => rejection.submit(reason))}
          />
        }
      >
        <ChipRow wrap>
          {REASON_TEMPLATES[subject].map((template) => (
            <Chip
              key={template}
              icon="add"
              label={t(`rejection.${template}.label`)}
              onPress={() => appendReason(t(`rejection.${template}.text`))}
            />
          ))}
        </ChipRow>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('rejection.reason')}
          hint={t('rejection.hint')}
          maxCharacters={MAX_REASON_LENGTH}
          multiline
        />
      </Sheet>
    </>
  );
}
