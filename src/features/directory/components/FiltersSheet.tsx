import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ChipRow, Field, Sheet } from '@/components/ui';
import { useDistanceOrigin } from '@/features/near-me';
import { spacing, useIsLargeText } from '@/theme';

import { NO_FILTERS } from '../filters';
import { useFacets } from '../hooks/useFacets';
import { setFilters, useDirectoryStore } from '../store/directoryStore';
import { AreaPickers } from './AreaPickers';
import { CategoryChips } from './CategoryChips';

export function FiltersSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('directory');
  const isLargeText = useIsLargeText();
  const { searchText, filters } = useDirectoryStore();
  const { position } = useDistanceOrigin();
  const [draft, setDraft] = useState(filters);
  const facetsQuery = useFacets(draft);

  // The facets know neither the search text nor the position.
  const isTotalExact = !facetsQuery.isPlaceholderData && searchText === '' && !position;
  const count = isTotalExact && !isLargeText ? facetsQuery.data?.total : undefined;

  function applyDraft(): void {
    setFilters(draft);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('filters.reset')}
            onPress={() => setDraft(NO_FILTERS)}
            style={styles.reset}
          />
          <Button
            label={
              count === undefined ? t('filters.apply') : t('filters.applyWithCount', { count })
            }
            onPress={applyDraft}
            style={styles.apply}
          />
        </View>
      }
    >
      <Field label={t('filters.category')}>
        <ChipRow wrap>
          <CategoryChips filters={draft} onChange={setDraft} />
        </ChipRow>
      </Field>
      <AreaPickers facetsQuery={facetsQuery} filters={draft} onChange={setDraft} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  reset: { minWidth: 96 },
  apply: { flex: 1 },
});
