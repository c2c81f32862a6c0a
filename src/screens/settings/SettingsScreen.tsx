import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OfflineBanner, RowGroup, ScrollScreen, StackHeader } from '@/components/ui';
import { SignOutButton } from '@/features/auth';
import { ChatSettingsSection } from '@/features/chat';
import { AccountSettings, DisplaySettings, PrivacySettings } from '@/features/settings';
import { getAppVersion } from '@/lib/appVersion';
import type { ScreenProps } from '@/lib/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'account']);

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <OfflineBanner />
      <DisplaySettings />
      <PrivacySettings />
      <ChatSettingsSection />
      <AccountSettings />
      <RowGroup>
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          value={getAppVersion()}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="trash-outline"
          title={t('account:deletion.action')}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <SignOutButton />
    </ScrollScreen>
  );
}
