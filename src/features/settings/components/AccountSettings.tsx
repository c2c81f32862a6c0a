import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/api';
import { ListRow, RowGroup } from '@/components/ui';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const navigation = useNavigation();
  const { email, emailConfirmed, hasPassword } = useCurrentUser();

  return (
    <RowGroup title={t('account.title')}>
      <ListRow
        icon="person-outline"
        title={t('account:editProfile.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      {emailConfirmed ? (
        <ListRow icon="mail-outline" title={t('account.emailConfirmed')} subtitle={email} />
      ) : (
        <ListRow
          icon="mail-unread-outline"
          title={t('account:confirmEmail.title')}
          subtitle={email}
          onPress={() => navigation.navigate('ConfirmEmail')}
        />
      )}
      {hasPassword && (
        <ListRow
          icon="key-outline"
          title={t('account:changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
    </RowGroup>
  );
}
