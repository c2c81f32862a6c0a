import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, SearchField } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

import { countFilters } from '../filters';
import { setSearchText, useDirectoryStore } from '../store/directoryStore';
import { FiltersSheet } from './FiltersSheet';

const MAX_SEARCH_TEXT_LENGTH = 200;

export function SearchBar(): ReactElement {
  const { t } = useTranslation('directory');
  const { searchText, filters } = useDirectoryStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const count = countFilters(filters);

  return (
    <View style={styles.bar}>
      <SearchField
        label={t('searchLabel')}
        placeholder={t(isLargeText ? 'shortSearchPlaceholder' : 'searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        style={styles.field}
      />
      <IconButton
        shape="square"
        icon="options-outline"
        label={count > 0 ? t('filters.active', { count }) : t('filters.title')}
        badgeCount={count}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FiltersSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  field: { flex: 1 },
});
