import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, FormSubmit, ScrollScreen, Text } from '@/components/ui';
import { ProfileFields, useProfileForm, useUpdateAccount } from '@/features/account';
import { SignOutButton } from '@/features/auth';
import { LanguageSelector } from '@/features/settings';
import { getAppVersion } from '@/lib/appVersion';
import { spacing } from '@/theme';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'settings']);
  const { mutateAsync: updateAccount } = useUpdateAccount();
  // Release notes describe an update, so a new user starts with this version's notes seen.
  const form = useProfileForm((changes) =>
    updateAccount({ ...changes, lastSeenVersion: getAppVersion() }),
  );

  return (
    <ScrollScreen
      footer={<FormSubmit control={form.control} label={t('finish')} onPress={form.submitForm} />}
    >
      <View style={styles.intro}>
        <Text role="heading" variant="title" align="center">
          {t('title')}
        </Text>
        <Text color="foregroundSecondary" align="center">
          {t('subtitle')}
        </Text>
      </View>
      <ProfileFields form={form} />
      <Field label={t('settings:language')}>
        <LanguageSelector />
      </Field>
      <SignOutButton variant="text" />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingTop: spacing.sm },
});
