import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/api';
import { Button, Field, ListRow, RowGroup } from '@/components/ui';

import { MemberPickerSheet } from './MemberPickerSheet';
import { SelectedUserChips, type UserSelection } from './SelectedUserChips';

export function InviteesField(selection: UserSelection): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const userId = useCurrentUser().id;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);

  return (
    <Field label={t('group.members')} optional>
      <RowGroup>
        <ListRow
          icon="person-add-outline"
          title={t('group.invite')}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <SelectedUserChips {...selection} wrap />
      {isPickerOpen && (
        <MemberPickerSheet
          {...selection}
          participantIds={[userId]}
          footer={<Button label={t('common:actions.done')} onPress={closePicker} />}
          onClose={closePicker}
        />
      )}
    </Field>
  );
}
