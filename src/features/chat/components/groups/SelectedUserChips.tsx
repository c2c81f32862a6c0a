import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';

import { toggleItem } from '../../lib/toggleItem';
import type { UserSummary } from '../../types';

export interface UserSelection {
  users: UserSummary[];
  onChange: (users: UserSummary[]) => void;
}

export function SelectedUserChips({
  users,
  onChange,
  wrap,
}: UserSelection & { wrap?: boolean }): ReactElement | null {
  const { t } = useTranslation('chat');
  if (users.length === 0) return null;
  return (
    <ChipRow wrap={wrap}>
      {users.map((user) => (
        <Chip
          key={user.id}
          tone="accent"
          trailingIcon="close"
          label={user.displayName}
          aria-label={t('group.removeNamed', { name: user.displayName })}
          onPress={() => onChange(toggleItem(users, user))}
        />
      ))}
    </ChipRow>
  );
}
