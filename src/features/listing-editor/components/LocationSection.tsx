import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormTextField, RowGroup, SwitchRow } from '@/components/ui';
import { PinPicker } from '@/features/map';

import type { ListingSectionProps } from '../listingForm';
import { FormSection } from './FormSection';
import { LocalityField } from './LocalityField';

export function LocationSection({ form }: ListingSectionProps): ReactElement {
  const { t } = useTranslation('listingEditor');
  return (
    <FormSection
      icon="location-outline"
      title={t('location.title')}
      description={t('location.description')}
    >
      <FormTextField
        scrollToTopOnChange
        control={form.control}
        name="address"
        label={t('location.address')}
        placeholder={t('location.addressPlaceholder')}
        autoComplete="street-address"
        autoCorrect={false}
        returnKeyType="done"
      />
      <LocalityField form={form} />
      <FormField
        control={form.control}
        name="addressHidden"
        render={(field) => (
          <RowGroup>
            <SwitchRow
              icon="eye-off-outline"
              title={t('location.hideAddress')}
              subtitle={t('location.hideAddressHint')}
              {...field}
            />
          </RowGroup>
        )}
      />
      <PinField form={form} />
    </FormSection>
  );
}

function PinField({ form: { control, setValue } }: ListingSectionProps): ReactElement | null {
  const { t } = useTranslation('listingEditor');
  const [localityId, lng, addressHidden] = useWatch({
    control,
    name: ['localityId', 'lng', 'addressHidden'],
  });
  if (localityId === null) return null;

  return (
    <FormField
      control={control}
      name="lat"
      label={t('location.pin')}
      hint={addressHidden ? t('location.hiddenPinHint') : undefined}
      render={({ value: lat, onChange }) => (
        <PinPicker
          key={localityId}
          coordinates={{ lat, lng }}
          onChange={(coordinates) => {
            setValue('lng', coordinates.lng, { shouldDirty: true });
            onChange(coordinates.lat);
          }}
        />
      )}
    />
  );
}
