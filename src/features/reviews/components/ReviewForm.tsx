import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormSubmit, type Schemas } from '@/api';
import {
  Banner,
  Button,
  FormField,
  FormSubmit,
  FormTextField,
  ScrollScreen,
  showToast,
} from '@/components/ui';
import { HiddenBadge } from '@/features/users';
import { i18n } from '@/i18n';
import { clearDraft, getDraft, useFormDraft } from '@/lib/drafts';
import { createTextSchema } from '@/lib/validation';

import { getReviewDraftKey, saveReview } from '../api/reviewRequests';
import { useReviewActions } from '../hooks/useReviewActions';
import { StarCard } from './StarCard';

const MAX_TEXT_LENGTH = 1000;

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
  const [initialValues] = useState(() => getDraft<Schemas['ReviewInput']>(draftKey) ?? savedValues);
  const [isDraftRestored, setIsDraftRestored] = useState(
    initialValues.stars !== savedValues.stars || initialValues.text !== savedValues.text,
  );
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: initialValues,
  });
  useFormDraft(draftKey, form);
  const submitForm = useFormSubmit(form, async (values) => {
    await saveReview(listingId, values);
    showToast({ tone: 'success', message: t('form.saved') });
    closeForm();
  });

  function closeForm(): void {
    // The user may have left during a slow request.
    if (navigation.isFocused()) navigation.goBack();
  }

  function discardDraft(): void {
    form.reset(savedValues);
    clearDraft(draftKey);
    setIsDraftRestored(false);
  }

  return (
    <ScrollScreen
      header={header}
      footer={<FormSubmit control={form.control} label={t('form.submit')} onPress={submitForm} />}
    >
      {ownReview && <HiddenBadge status={ownReview.status} />}
      {isDraftRestored && (
        <Banner
          icon="document-text-outline"
          message={t('form.draftRestored')}
          action={{ label: t('form.discardDraft'), onPress: discardDraft }}
        />
      )}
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
      {ownReview && <DeleteButton review={ownReview} onDeleted={closeForm} />}
    </ScrollScreen>
  );
}

interface DeleteButtonProps {
  review: Schemas['Review'];
  onDeleted: () => void;
}

function DeleteButton({ review, onDeleted }: DeleteButtonProps): ReactElement {
  return <Button {...useReviewActions(review, onDeleted).delete} variant="destructive" />;
}
