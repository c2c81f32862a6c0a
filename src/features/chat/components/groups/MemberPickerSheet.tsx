import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, showToast } from '@/components/ui';
import { UserSearchEmptyState } from '@/features/users';
import { spacing } from '@/theme';

import { useContactSearch } from '../../hooks/useContactSearch';
import { MAX_PARTICIPANT_COUNT } from '../../lib/groupForm';
import { toggleItem } from '../../lib/toggleItem';
import type { UserSummary } from '../../types';
import { PickerSheet } from '../PickerSheet';
import { SelectableRow } from '../SelectableRow';
import { SelectedUserChips, type UserSelection } from './SelectedUserChips';

interface MemberPickerSheetProps extends UserSelection {
  /** The users who are already in the group, the current user included. */
  participantIds: string[];
  footer: ReactNode;
  onClose: () => void;
}

export function MemberPickerSheet({
  users,
  onChange,
  participantIds,
  footer,
  onClose,
}: MemberPickerSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const [searchText, setSearchText] = useState('');
  const results = useContactSearch(searchText);

  function toggleUser(user: UserSummary): void {
    const nextUsers = toggleItem(users, user);
    if (nextUsers.length + participantIds.length > MAX_PARTICIPANT_COUNT) {
      showToast({ message: t('group.limit', { count: MAX_PARTICIPANT_COUNT }) });
    } else {
      onChange(nextUsers);
    }
  }

  function renderRow(user: UserSummary): ReactElement {
    const isParticipant = participantIds.includes(user.id);
    return (
      <SelectableRow
        avatar={<Avatar user={user} />}
        title={user.displayName}
        subtitle={isParticipant ? t('group.alreadyMember') : undefined}
        checked={isParticipant || users.some(({ id }) => id === user.id)}
        disabled={isParticipant}
        onToggle={() => toggleUser(user)}
      />
    );
  }

  return (
    <PickerSheet
      title={t('group.invite')}
      search={{ label: t('picker.search'), value: searchText, onChangeText: setSearchText }}
      results={results}
      renderRow={renderRow}
      empty={<UserSearchEmptyState search={results} />}
      // The selection is in the footer, so that the rows do not shift at the first tap.
      footer={
        <>
          <View style={styles.selection}>
            <SelectedUserChips users={users} onChange={onChange} />
          </View>
          {footer}
        </>
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  selection: { marginHorizontal: -spacing.lg },
});
