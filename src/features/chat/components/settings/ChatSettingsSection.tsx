import { useNavigation } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/api';
import { ListRow, RowGroup, SwitchRow } from '@/components/ui';
import { useAccountToggle } from '@/features/account';
import { MessagesTutorial } from '@/features/tutorial';

import { InviteCodePanel } from './InviteCodePanel';

export function ChatSettingsSection(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { inviteCode, isOwner } = useCurrentUser();
  const inviteGate = useAccountToggle('inviteGateOn');
  const sound = useAccountToggle('soundOn');
  const [isTutorialVisible, setIsTutorialVisible] = useState(false);

  return (
    <>
      <RowGroup title={t('list.title')}>
        <SwitchRow
          icon="key-outline"
          title={t('settings.inviteGate')}
          subtitle={t('settings.inviteGateDescription')}
          value={inviteGate.value}
          onChange={inviteGate.setValue}
        />
        {inviteGate.value && inviteCode && <InviteCodePanel code={inviteCode} isOwner={isOwner} />}
        <SwitchRow
          icon="volume-medium-outline"
          title={t('settings.sound')}
          subtitle={t('settings.soundDescription')}
          value={sound.value}
          onChange={sound.setValue}
        />
        <ListRow
          icon="notifications-outline"
          title={t('settings.notifications')}
          subtitle={t('settings.notificationsDescription')}
          onPress={() => void openSettings()}
        />
        <ListRow
          icon="eye-off-outline"
          title={t('hidden.title')}
          onPress={() => navigation.navigate('HiddenConversations')}
        />
        <ListRow
          icon="school-outline"
          title={t('settings.replayTutorial')}
          onPress={() => setIsTutorialVisible(true)}
        />
      </RowGroup>
      {isTutorialVisible && <MessagesTutorial onClose={() => setIsTutorialVisible(false)} />}
    </>
  );
}
