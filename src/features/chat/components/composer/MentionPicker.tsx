import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Avatar, Divider, ListRow, useAnnouncement } from '@/components/ui';
import { createThemedStyles, radii, spacing, useIsLargeText } from '@/theme';

import type { UserSummary } from '../../types';

// Typing narrows the list, so it needs no virtualization.
const MAX_SUGGESTION_COUNT = 30;

interface MentionPickerProps {
  users: UserSummary[];
  onSelect: (user: UserSummary) => void;
}

export function MentionPicker({ users, onSelect }: MentionPickerProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  useAnnouncement(t('composer.mentionList'));

  return (
    <View role="list" aria-label={t('composer.mentionList')} style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {users.slice(0, MAX_SUGGESTION_COUNT).map((user, index) => (
          <Fragment key={user.id}>
            {index > 0 && <Divider />}
            <ListRow
              leading={<Avatar user={user} size={34} />}
              title={user.displayName}
              value={user.isOwner && !isLargeText ? t('composer.owner') : undefined}
              aria-label={t('composer.mention', { name: user.displayName })}
              chevron={false}
              onPress={() => onSelect(user)}
            />
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexShrink: 1,
    maxHeight: 206,
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  list: { borderRadius: radii.bubble },
}));
