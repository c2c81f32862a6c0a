import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { api, useFormSubmit } from '@/api';
import {
  Banner,
  FormField,
  FormSubmit,
  FormTextField,
  RadioGroup,
  requestDiscardConfirmation,
  Sheet,
  showToast,
} from '@/components/ui';
import { i18n } from '@/i18n';
import { createTextSchema } from '@/lib/validation';

import { REASON_ICONS, REASONS } from '../reasons';
import {
  closeReportSheet,
  useReportSheetStore,
  type ReportTarget,
} from '../store/reportSheetStore';

const MAX_NOTE_LENGTH = 500;

const reportSchema = z.object({
  reason: z.enum(REASONS, { error: () => i18n.t('reports:reasonRequired') }),
  note: createTextSchema({ max: MAX_NOTE_LENGTH }),
});

/** Shows the sheet that `openReportSheet` requests. Mount it once. */
export function ReportSheetHost(): ReactElement | null {
  const target = useReportSheetStore((state) => state.target);
  return target && <ReportSheet key={target.targetId} {...target} />;
}

function ReportSheet({ targetType, targetId }: ReportTarget): ReactElement {
  const { t } = useTranslation('reports');
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { note: '' } });
  const reasonOptions = REASONS.map((reason) => ({
    value: reason,
    label: t(`reasons.${reason}`),
    icon: REASON_ICONS[reason],
  }));

  const submitReport = useFormSubmit(form, async (values) => {
    await api.post('/reports', { body: { targetType, targetId: String(targetId), ...values } });
    closeReportSheet();
    showToast({ tone: 'success', message: t('submitted') });
  });

  async function requestClose(): Promise<void> {
    const hasNote = form.getValues('note').trim() !== '';
    if (!hasNote || (await requestDiscardConfirmation(t('discardTitle')))) closeReportSheet();
  }

  return (
    <Sheet
      visible
      title={t(`titles.${targetType}`)}
      onClose={requestClose}
      footer={<FormSubmit control={form.control} label={t('submit')} onPress={submitReport} />}
    >
      <FormField
        control={form.control}
        name="reason"
        label={t('reasonLabel')}
        render={(field) => (
          <RadioGroup {...field} label={t('reasonLabel')} options={reasonOptions} />
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('noteLabel')}
        placeholder={t('notePlaceholder')}
        maxCharacters={MAX_NOTE_LENGTH}
        multiline
        optional
      />
      <Banner icon="lock-closed-outline" message={t(getPrivacyKey(targetType))} />
    </Sheet>
  );
}

function getPrivacyKey(
  targetType: ReportTarget['targetType'],
): `privacy.${'user' | 'message' | 'other'}` {
  return targetType === 'user' || targetType === 'message'
    ? `privacy.${targetType}`
    : 'privacy.other';
}
