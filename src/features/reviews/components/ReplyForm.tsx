import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useFormSubmit, type Schemas } from '@/api';
import { FormSubmit, FormTextField, Stars, Text } from '@/components/ui';
import { clearDraft, getDraft, useFormDraft } from '@/lib/drafts';
import { createTextSchema } from '@/lib/validation';
import { createThemedStyles, radii, spacing } from '@/theme';

import { saveReply } from '../api/reviewRequests';

const MAX_REPLY_LENGTH = 1000;
const replySchema = z.object({ text: createTextSchema({ min: 1, max: MAX_REPLY_LENGTH }) });

interface ReplyFormProps {
  review: Schemas['Review'];
  onSaved: () => void;
}

export function ReplyForm({ review, onSaved }: ReplyFormProps): ReactElement {
  const { t } = useTranslation('reviews');
  const styles = useStyles();
  const draftKey = `reply:${review.id}`;
  const form = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: getDraft<Schemas['ReplyInput']>(draftKey) ?? { text: review.reply?.text ?? '' },
  });
  useFormDraft(draftKey, form);
  const submitForm = useFormSubmit(form, async (values) => {
    await saveReply(review.id, values);
    clearDraft(draftKey);
    onSaved();
  });

  return (
    <>
      <View style={styles.quote}>
        <View style={styles.author}>
          <Text variant="captionStrong">{review.author?.displayName}</Text>
          <Stars rating={review.stars} size={13} />
        </View>
        <Text color="foregroundSecondary" numberOfLines={3}>
          {review.text}
        </Text>
      </View>
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t('reply.text')}
        hint={t('reply.hint')}
        maxCharacters={MAX_REPLY_LENGTH}
      />
      <FormSubmit control={form.control} label={t('reply.submit')} onPress={submitForm} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  author: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
