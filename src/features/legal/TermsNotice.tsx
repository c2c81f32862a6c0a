import type { ReactElement, ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/theme';

import { openLegalPage, type LegalPage } from './legalPages';

const LINKED_PAGES = ['terms', 'privacy'] as const;

export function TermsNotice(): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);

  return (
    <Text
      variant="caption"
      color="foregroundSecondary"
      align="center"
      accessibilityActions={LINKED_PAGES.map((page) => ({
        name: page,
        label: t(`settings:legal.${page}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        openLegalPage(nativeEvent.actionName as LegalPage)
      }
      style={styles.notice}
    >
      <Trans
        t={t}
        i18nKey="termsNotice"
        components={{ terms: <LegalLink page="terms" />, privacy: <LegalLink page="privacy" /> }}
      />
    </Text>
  );
}

function LegalLink({ page, children }: { page: LegalPage; children?: ReactNode }): ReactElement {
  return (
    <Text role="link" variant="captionStrong" color="accent" onPress={() => openLegalPage(page)}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg },
});
