import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark, ListRow, RowGroup, ScrollScreen, StackHeader, Text } from '@/components/ui';
import { LEGAL_PAGES, LegalPageRow } from '@/features/legal';
import { ReleaseNotesSheet } from '@/features/release-notes';
import { DataCredits } from '@/features/settings';
import { getAppVersion } from '@/lib/appVersion';
import { spacing } from '@/theme';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'releaseNotes']);
  const [areNotesVisible, setAreNotesVisible] = useState(false);

  return (
    <ScrollScreen header={<StackHeader title={t('about.title')} />}>
      <View style={styles.identity}>
        <BrandMark variant="tile" size={72} />
        <Text variant="title">{t('common:appName')}</Text>
        <Text color="foregroundSecondary" align="center">
          {t('about.mission')}
        </Text>
      </View>
      <RowGroup>
        <ListRow
          icon="sparkles-outline"
          title={t('releaseNotes:title')}
          value={t('about.version', { version: getAppVersion() })}
          onPress={() => setAreNotesVisible(true)}
        />
      </RowGroup>
      <RowGroup title={t('about.legal')}>
        {LEGAL_PAGES.map((page) => (
          <LegalPageRow key={page} page={page} />
        ))}
      </RowGroup>
      <DataCredits />
      {areNotesVisible && <ReleaseNotesSheet onDismiss={() => setAreNotesVisible(false)} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
