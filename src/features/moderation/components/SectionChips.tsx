import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import { spacing } from '@/theme';

import type { SectionName } from './QueueList';

interface SectionChipsProps<Section extends SectionName> {
  sections: readonly Section[];
  value: Section;
  onChange: (section: Section) => void;
  counts?: Record<Section, number>;
}

export function SectionChips<Section extends SectionName>({
  sections,
  value,
  onChange,
  counts,
}: SectionChipsProps<Section>): ReactElement {
  const { t } = useTranslation('moderation');

  function formatLabel(section: SectionName, itemCount = 0): string {
    const name = t(`sections.${section}`);
    return itemCount > 0 ? t('sectionWithCount', { name, itemCount }) : name;
  }

  return (
    <View role="radiogroup" aria-label={t('sectionsLabel')} style={styles.container}>
      <ChipRow>
        {sections.map((section) => (
          <Chip
            key={section}
            role="radio"
            label={formatLabel(section, counts?.[section])}
            selected={section === value}
            onPress={() => onChange(section)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
});
