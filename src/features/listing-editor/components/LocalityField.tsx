import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api';
import { Banner, FormField, IconDisc, ListRow, RowGroup, RowSkeletons } from '@/components/ui';
import {
  LocalityPickerSheet,
  LocalityRow,
  useGeocodeSuggestions,
  type Locality,
} from '@/features/localities';
import { spacing, useIsLargeText } from '@/theme';

import type { ListingSectionProps } from '../listingForm';

const MAX_SUGGESTION_COUNT = 3;

/** The chosen locality, and suggestions for the address if it changed after that choice. */
export function LocalityField({ form }: ListingSectionProps): ReactElement {
  const { t } = useTranslation(['listingEditor', 'common']);
  const isLargeText = useIsLargeText();
  const { control, setValue } = form;
  const [address, localityId, localityLabel] = useWatch({
    control,
    name: ['address', 'localityId', 'localityLabel'],
  });
  const [resolvedAddress, setResolvedAddress] = useState(localityId === null ? '' : address);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { suggestions, isSearching, error, retry } = useGeocodeSuggestions(
    address === resolvedAddress ? '' : address,
    'address',
  );
  const isBestMatchChosen = suggestions[0]?.localityId === localityId;
  const visibleSuggestions = isBestMatchChosen ? [] : suggestions.slice(0, MAX_SUGGESTION_COUNT);

  function selectLocality(locality: Locality): void {
    Keyboard.dismiss();
    setResolvedAddress(address);
    // Choosing the same locality again must not undo a moved pin.
    if (locality.localityId === localityId) return;
    setValue('localityLabel', { title: locality.title, subtitle: locality.subtitle });
    setValue('lat', locality.lat, { shouldValidate: true });
    setValue('lng', locality.lng);
    setValue('localityId', locality.localityId, { shouldDirty: true, shouldValidate: true });
  }

  const rows = (
    <RowGroup>
      {visibleSuggestions.map((locality) => (
        <LocalityRow key={locality.localityId} locality={locality} onSelect={selectLocality} />
      ))}
      {isSearching && suggestions.length === 0 && (
        <View style={styles.skeleton}>
          <RowSkeletons count={1} />
        </View>
      )}
      {localityId === null ? (
        <ListRow
          leading={!isLargeText && <IconDisc icon="search" tone="neutral" size={40} />}
          title={t('location.chooseNearestTown')}
          onPress={() => setIsPickerVisible(true)}
        />
      ) : (
        <ListRow
          {...localityLabel}
          aria-label={t('location.changeLocality', { locality: localityLabel.title })}
          leading={<IconDisc icon="checkmark" tone="positive" size={40} />}
          onPress={() => setIsPickerVisible(true)}
        />
      )}
    </RowGroup>
  );

  return (
    <>
      <FormField
        control={control}
        name="localityId"
        label={t(visibleSuggestions.length > 0 ? 'location.suggestions' : 'location.locality')}
        render={() => rows}
      />
      {error && !isSearching && (
        <Banner
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: t('common:actions.retry'), onPress: retry }}
        />
      )}
      <LocalityPickerSheet
        mode="address"
        title={t('location.locality')}
        visible={isPickerVisible}
        onSelect={selectLocality}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.lg },
});
