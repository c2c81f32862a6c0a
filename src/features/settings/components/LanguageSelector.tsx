import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES, setLanguage, useLanguage } from '@/i18n';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSelector(): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  return (
    <SegmentedControl
      label={t('language')}
      options={OPTIONS}
      value={language}
      onChange={setLanguage}
    />
  );
}
