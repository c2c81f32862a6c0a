import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, RowSkeletons, SearchField, Sheet } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

import { useGeocodeSuggestions } from '../hooks/useGeocodeSuggestions';
import type { GeocodeMode, Locality } from '../types';
import { LocalityRow } from './LocalityRow';

interface LocalitySearchProps {
  mode?: GeocodeMode;
  onSelect: (locality: Locality) => void;
}

interface LocalityPickerSheetProps extends LocalitySearchProps {
  visible: boolean;
  onClose: () => void;
  title?: string;
}

export function LocalityPickerSheet({
  visible,
  onClose,
  onSelect,
  title,
  mode,
}: LocalityPickerSheetProps): ReactElement {
  const { t } = useTranslation('localities');

  function selectLocality(locality: Locality): void {
    onSelect(locality);
    onClose();
  }

  return (
    <Sheet visible={visible} size="full" title={title ?? t('title')} onClose={onClose}>
      <LocalitySearch mode={mode} onSelect={selectLocality} />
    </Sheet>
  );
}

function LocalitySearch(props: LocalitySearchProps): ReactElement {
  const { t } = useTranslation('localities');
  const [text, setText] = useState('');
  const isLargeText = useIsLargeText();
  return (
    <>
      <SearchField
        autoFocus
        autoCapitalize="words"
        label={t('searchLabel')}
        placeholder={t(isLargeText ? 'shortSearchPlaceholder' : 'searchPlaceholder')}
        value={text}
        onChangeText={setText}
      />
      <LocalityResults {...props} text={text} />
    </>
  );
}

function LocalityResults({
  text,
  mode = 'city',
  onSelect,
}: LocalitySearchProps & { text: string }): ReactElement {
  const { t } = useTranslation('localities');
  const { suggestions, hasQuery, isSearching, error, retry } = useGeocodeSuggestions(text, mode);

  if (!hasQuery) {
    return (
      <EmptyState
        compact
        icon="earth-outline"
        title={t('promptTitle')}
        message={t('promptMessage')}
      />
    );
  }
  if (suggestions.length > 0) {
    return (
      <View style={styles.results}>
        {suggestions.map((locality) => (
          <LocalityRow key={locality.localityId} locality={locality} onSelect={onSelect} />
        ))}
      </View>
    );
  }
  if (isSearching) return <RowSkeletons count={4} />;
  if (error) return <ErrorState compact error={error} onRetry={retry} />;
  return (
    <EmptyState
      compact
      icon="location-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    />
  );
}

const styles = StyleSheet.create({
  results: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
