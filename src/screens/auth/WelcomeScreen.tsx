import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionStore } from '@/api';
import { Banner, Button, ScrollScreen, Text } from '@/components/ui';
import { RESTORATION_PERIOD_DAYS } from '@/features/account';
import { AppleSignInButton, BrandHero, BrandStatusBar } from '@/features/auth';
import { TermsNotice } from '@/features/legal';
import { LanguageSelector } from '@/features/settings';
import type { ScreenProps } from '@/lib/routes';
import { spacing, useIsNarrowWindow } from '@/theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  const notice = useSessionStore((state) => state.notice);
  const isNarrow = useIsNarrowWindow();

  return (
    <ScrollScreen edgeToEdge header={<BrandStatusBar />} contentStyle={styles.content}>
      <BrandHero />
      <View style={styles.body}>
        <View style={styles.headline}>
          <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
            {t('welcome.title')}
          </Text>
          {notice === null && <Text color="foregroundSecondary">{t('welcome.subtitle')}</Text>}
          {notice === 'expired' && <Banner message={t('welcome.sessionExpired')} />}
          {notice === 'deleted' && (
            <Banner
              icon="time-outline"
              message={t('welcome.accountDeleted', { count: RESTORATION_PERIOD_DAYS })}
            />
          )}
        </View>
        <LanguageSelector />
        <View style={styles.actions}>
          <Button label={t('welcome.signUp')} onPress={() => navigation.navigate('SignUp')} />
          <AppleSignInButton />
          <Button
            variant="secondary"
            label={t('welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <TermsNotice />
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
  body: { gap: 20, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  headline: { gap: spacing.md },
  actions: { gap: spacing.md },
});
