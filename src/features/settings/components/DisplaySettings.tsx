import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Field, SegmentedControl } from '@/components/ui';
import { spacing, useAppearanceStore } from '@/theme';

import { LanguageSelector } from './LanguageSelector';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { appearance, setAppearance } = useAppearanceStore();

  return (
    <Card style={styles.card}>
      <Field label={t('language')}>
        <LanguageSelector />
      </Field>
      <Field label={t('appearance.title')}>
        <SegmentedControl
          label={t('appearance.title')}
          options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={appearance}
          onChange={setAppearance}
        />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
