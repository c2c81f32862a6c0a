import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useFormSubmit } from '@/api';
import { Banner, IconButton, Input } from '@/components/ui';
import { getDraft, useFormDraft } from '@/lib/drafts';
import { normalizeText } from '@/lib/text';
import { createTextSchema } from '@/lib/validation';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/theme';

import { createComment } from '../api/forumRequests';

const MAX_COMMENT_LENGTH = 2000;

// An empty composer is not an error: it only disables Send.
const commentSchema = z.object({ text: createTextSchema({ max: MAX_COMMENT_LENGTH }) });

interface CommentComposerProps {
  threadId: string;
  onPosted: () => void;
}

export function CommentComposer({ threadId, onPosted }: CommentComposerProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const styles = useStyles();
  const draftKey = `comment:${threadId}`;
  const form = useForm({
    resolver: zodResolver(commentSchema),
    defaultValues: getDraft<z.infer<typeof commentSchema>>(draftKey) ?? { text: '' },
  });
  useFormDraft(draftKey, form);
  const { value, onChange } = useController({ control: form.control, name: 'text' }).field;
  const { errors, isSubmitting } = form.formState;
  const errorMessage = errors.text?.message ?? errors.root?.message;

  const submitForm = useFormSubmit(form, async ({ text }) => {
    await createComment(threadId, text);
    // Text typed during the request stays in the field.
    form.setValue('text', normalizeText(form.getValues('text')).replace(text, '').trimStart());
    onPosted();
  });

  return (
    <View style={styles.composer}>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <View style={styles.row}>
        <Input
          multiline
          aria-label={t('comment.label')}
          placeholder={t('comment.label')}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('common:actions.send')}
          disabled={value.trim() === ''}
          loading={isSubmitting}
          onPress={submitForm}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    lineHeight: 22,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.field,
  },
}));
