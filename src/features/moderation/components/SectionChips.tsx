import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { spacing, useReducedMotion } from '@/theme';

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
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Section, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  // The screen also selects a section by itself, whose chip may be out of view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - spacing.xxl, 0), animated });
  }, [selectedOffset, animated]);

  function formatLabel(section: SectionName, itemCount = 0): string {
    const name = t(`sections.${section}`);
    return itemCount > 0 ? t('sectionWithCount', { name, itemCount }) : name;
  }

  return (
    <View role="radiogroup" aria-label={t('sectionsLabel')} style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {sections.map((section) => (
          <View
            key={section}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((previous) => ({ ...previous, [section]: layout.x }))
            }
          >
            <Chip
              role="radio"
              label={formatLabel(section, counts?.[section])}
              selected={section === value}
              onPress={() => onChange(section)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
