import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SwitchRow } from '@/components/ui';
import { useAccountToggle } from '@/features/account';

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const chatVisible = useAccountToggle('chatVisible');

  return (
    <RowGroup title={t('privacy.title')}>
      <SwitchRow
        icon="eye-outline"
        title={t('privacy.chatVisible')}
        subtitle={t('privacy.chatVisibleDescription')}
        value={chatVisible.value}
        onChange={chatVisible.setValue}
      />
      <ListRow
        icon="ban-outline"
        title={t('privacy.blockedUsers')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </RowGroup>
  );
}
