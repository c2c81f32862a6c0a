import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Chip, ChipRow, FormField, FormTextField, RadioGroup } from '@/components/ui';
import { CATEGORIES, CATEGORY_ICONS, type Listing } from '@/features/listings';
import { normalizeText } from '@/lib/text';

import { getChangeWarnings } from '../listingChanges';
import { MAX_DESCRIPTION_LENGTH, type ListingSectionProps } from '../listingForm';
import { FormSection } from './FormSection';

const AFFILIATIONS: Listing['affiliation'][] = ['haitian_owned', 'haitian_serving'];

interface AboutSectionProps extends ListingSectionProps {
  listing: Listing | undefined;
}

export function AboutSection({ form, listing }: AboutSectionProps): ReactElement {
  const { t } = useTranslation(['listingEditor', 'listings']);
  const { control } = form;
  const affiliationOptions = AFFILIATIONS.map((value) => ({
    value,
    label: t(`listings:affiliations.${value}`),
    description: t(`about.affiliationHints.${value}`),
  }));

  return (
    <FormSection
      icon="storefront-outline"
      title={t('about.title')}
      description={t('about.description')}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('about.name')}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        returnKeyType="done"
      />
      <ChangeWarnings form={form} listing={listing} field="name" />
      <FormField
        control={control}
        name="category"
        label={t('about.category')}
        render={({ value, onChange }) => (
          <View role="radiogroup" aria-label={t('about.category')}>
            <ChipRow wrap>
              {CATEGORIES.map((category) => (
                <Chip
                  key={category}
                  role="radio"
                  icon={CATEGORY_ICONS[category]}
                  label={t(`listings:categories.${category}`)}
                  selected={category === value}
                  onPress={() => onChange(category)}
                />
              ))}
            </ChipRow>
          </View>
        )}
      />
      <FormField
        control={control}
        name="affiliation"
        label={t('about.affiliation')}
        render={(field) => (
          <RadioGroup label={t('about.affiliation')} options={affiliationOptions} {...field} />
        )}
      />
      <ChangeWarnings form={form} listing={listing} field="affiliation" />
      <FormTextField
        optional
        multiline
        control={control}
        name="description"
        label={t('about.descriptionLabel')}
        placeholder={t('about.descriptionPlaceholder')}
        maxCharacters={MAX_DESCRIPTION_LENGTH}
      />
    </FormSection>
  );
}

interface ChangeWarningsProps extends AboutSectionProps {
  /** The field above the warnings. When both fields have changed, they show under the name. */
  field: 'name' | 'affiliation';
}

function ChangeWarnings({ form, listing, field }: ChangeWarningsProps): ReactElement | null {
  const { t } = useTranslation('listingEditor');
  const [name, affiliation] = useWatch({ control: form.control, name: ['name', 'affiliation'] });
  const warnings = getChangeWarnings(listing, { name, affiliation });
  const changedField = normalizeText(name) === listing?.name ? 'affiliation' : 'name';
  if (warnings.length === 0 || field !== changedField) return null;
  return (
    <Banner
      tone="warning"
      message={warnings.map((warning) => t(`warnings.${warning}`)).join(' ')}
    />
  );
}
