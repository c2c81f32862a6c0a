import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui';
import { NearMeChip } from '@/features/near-me';
import { spacing } from '@/theme';

import { setFilters, useDirectoryStore } from '../store/directoryStore';
import { CategoryChips } from './CategoryChips';

export function QuickFilters(): ReactElement {
  const filters = useDirectoryStore((state) => state.filters);
  return (
    <View style={styles.row}>
      <ChipRow>
        <NearMeChip />
        <CategoryChips filters={filters} onChange={setFilters} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
