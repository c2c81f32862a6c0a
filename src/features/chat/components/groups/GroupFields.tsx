import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormTextField, RadioGroup } from '@/components/ui';

import {
  GROUP_TOPICS,
  MAX_GROUP_NAME_LENGTH,
  TOPIC_ICONS,
  type GroupValues,
} from '../../lib/groupForm';

export function GroupFields({ control }: { control: Control<GroupValues> }): ReactElement {
  const { t } = useTranslation('chat');
  const topicOptions = GROUP_TOPICS.map((topic) => ({
    value: topic,
    label: t(`topics.${topic}`),
    description: t(`topicDescriptions.${topic}`),
    icon: TOPIC_ICONS[topic],
  }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('group.name')}
        placeholder={t('group.namePlaceholder')}
        maxCharacters={MAX_GROUP_NAME_LENGTH}
        autoComplete="off"
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="topic"
        label={t('group.topic')}
        render={({ value, onChange }) => (
          <RadioGroup
            label={t('group.topic')}
            options={topicOptions}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}
