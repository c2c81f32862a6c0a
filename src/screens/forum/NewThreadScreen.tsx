import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormSubmit, FormTextField, ScrollScreen, StackHeader } from '@/components/ui';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, useThreadForm } from '@/features/forum';
import type { ScreenProps } from '@/lib/routes';

export function NewThreadScreen({ navigation }: ScreenProps<'NewThread'>): ReactElement {
  const { t } = useTranslation('forum');
  const { form, submitForm } = useThreadForm((threadId) => {
    if (navigation.isFocused()) navigation.replace('Thread', { threadId });
  });

  return (
    <ScrollScreen
      header={<StackHeader backIcon="close" title={t('form.screenTitle')} />}
      footer={<FormSubmit control={form.control} label={t('form.submit')} onPress={submitForm} />}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        maxCharacters={MAX_TITLE_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        multiline
        optional
        control={form.control}
        name="body"
        label={t('form.body')}
        placeholder={t('form.bodyPlaceholder')}
        maxCharacters={MAX_BODY_LENGTH}
      />
      <Banner icon="shield-checkmark-outline" message={t('form.privacy')} />
    </ScrollScreen>
  );
}
