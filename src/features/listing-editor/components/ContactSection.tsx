import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, type TextFieldProps } from '@/components/ui';

import type { ListingSectionProps } from '../listingForm';
import { FormSection } from './FormSection';

const PHONE_PROPS: Partial<TextFieldProps> = { keyboardType: 'phone-pad', autoComplete: 'tel' };
const URL_PROPS: Partial<TextFieldProps> = {
  keyboardType: 'url',
  textContentType: 'URL',
  autoCapitalize: 'none',
  autoCorrect: false,
};

const CONTACT_FIELDS = [
  { name: 'phone', icon: 'call-outline', inputProps: PHONE_PROPS },
  { name: 'whatsapp', icon: 'logo-whatsapp', inputProps: PHONE_PROPS },
  { name: 'bookingUrl', icon: 'calendar-outline', inputProps: URL_PROPS },
  { name: 'orderUrl', icon: 'bag-handle-outline', inputProps: URL_PROPS },
  { name: 'inquiryUrl', icon: 'help-circle-outline', inputProps: URL_PROPS },
] as const;

export function ContactSection({ form }: ListingSectionProps): ReactElement {
  const { t } = useTranslation('listingEditor');
  return (
    <FormSection
      icon="call-outline"
      title={t('contact.title')}
      description={t('contact.description')}
    >
      {CONTACT_FIELDS.map(({ name, icon, inputProps }, index) => {
        const nextField = CONTACT_FIELDS[index + 1];
        return (
          <FormTextField
            key={name}
            {...inputProps}
            optional
            control={form.control}
            name={name}
            icon={icon}
            label={t(`contact.${name}.label`)}
            placeholder={t(`contact.${name}.placeholder`)}
            returnKeyType={nextField ? 'next' : 'done'}
            submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => nextField && form.setFocus(nextField.name)}
          />
        );
      })}
    </FormSection>
  );
}
