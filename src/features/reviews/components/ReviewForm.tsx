import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useFormSubmit, type Schemas } from '@/api';
import {
  Card,
  FormField,
  FormSubmit,
  FormTextField,
  ScrollScreen,
  showToast,
  StarInput,
  Text,
} from '@/components/ui';
import { i18n } from '@/i18n';
import { getDraft, useFormDraft } from '@/lib/drafts';
import { createTextSchema } from '@/lib/validation';
import { spacing } from '@/theme';

import { getReviewDraftKey, saveReview } from '../api/reviewRequests';

const MAX_TEXT_LENGTH = 1000;
const STAR_MEANINGS = ['none', 'bad', 'poor', 'fair', 'good', 'excellent'] as const;

const reviewSchema = z.object({
  stars: z.number().min(1, { error: () => i18n.t('reviews:form.starsRequired') }),
  text: createTextSchema({ min: 10, max: MAX_TEXT_LENGTH }),
});

interface ReviewFormProps {
  listingId: number;
  ownReview: Schemas['Review'] | null;
  header: ReactNode;
}

export function ReviewForm({ listingId, ownReview, header }: ReviewFormProps): ReactElement {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const draftKey = getReviewDraftKey(listingId);
  const savedValues = { stars: ownReview?.stars ?? 0, text: ownReview?.text ?? '' };
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: getDraft<Schemas['ReviewInput']>(draftKey) ?? savedValues,
  });
  useFormDraft(draftKey, form);
  const submitForm = useFormSubmit(form, async (values) => {
    await saveReview(listingId, values);
    showToast({ tone: 'success', message: t('form.saved') });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <ScrollScreen
      header={header}
      footer={<FormSubmit control={form.control} label={t('form.submit')} onPress={submitForm} />}
    >
      <FormField control={form.control} name="stars" render={(field) => <StarCard {...field} />} />
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('form.text')}
        placeholder={t('form.placeholder')}
        hint={t('form.hint')}
        maxCharacters={MAX_TEXT_LENGTH}
      />
    </ScrollScreen>
  );
}

function StarCard({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactElement {
  const { t } = useTranslation('reviews');
  const meaning = STAR_MEANINGS[value] ?? 'none';

  return (
    <Card style={styles.starCard}>
      <Text role="heading" variant="heading" align="center">
        {t('form.starsQuestion')}
      </Text>
      <StarInput value={value} onChange={onChange} />
      <Text variant="bodyStrong" color="foregroundSecondary" align="center">
        {t(`form.meanings.${meaning}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  starCard: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
});
