import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, PressableScale, Text, useControlStyles } from '@/components/ui';
import { LocalityPickerSheet } from '@/features/localities';
import { useFormatters } from '@/i18n';
import { spacing } from '@/theme';

import type { HomeCity } from '../schemas';

interface HomeCityPickerProps {
  value: HomeCity | null;
  onChange: (homeCity: HomeCity | null) => void;
}

export function HomeCityPicker({ value, onChange }: HomeCityPickerProps): ReactElement {
  const { t } = useTranslation('account');
  const { formatCountry, formatPlace } = useFormatters();
  const controlStyles = useControlStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View style={controlStyles.box}>
      <PressableScale
        accessibilityHint={t('fields.homeCity')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="location-outline" color="foregroundSecondary" />
        <Text color={value ? 'foreground' : 'foregroundSecondary'} style={styles.text}>
          {value
            ? `${formatPlace(value.name, value.country)}, ${formatCountry(value.country)}`
            : t('fields.chooseCity')}
        </Text>
        {!value && <Icon name="chevron-down" color="foregroundSecondary" />}
      </PressableScale>
      {value && (
        <View style={controlStyles.trailingButton}>
          <IconButton
            variant="plain"
            icon="close-circle"
            color="foregroundSecondary"
            label={t('fields.removeCity')}
            onPress={() => onChange(null)}
          />
        </View>
      )}
      <LocalityPickerSheet
        mode="city"
        title={t('fields.homeCity')}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={({ localityId, city, country }) => onChange({ localityId, name: city, country })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.md, fontSize: 16 },
});
