import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { Avatar, Text } from '@/components/ui';
import { useFormatters } from '@/i18n';
import { spacing } from '@/theme';

import { formatUserName } from '../userText';

interface AuthorLineProps {
  author: Schemas['UserSummary'];
  time: string;
  /** Shown after the name. */
  roleLabel?: string;
  trailing?: ReactNode;
}

/** The first line of a post or review. Touches outside its controls reach the view below it. */
export function AuthorLine({ author, time, roleLabel, trailing }: AuthorLineProps): ReactElement {
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();

  return (
    <View style={styles.line}>
      <Avatar
        user={author.isDeleted ? null : author}
        size={34}
        onPress={() => navigation.navigate('MemberProfile', { userId: author.id })}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" style={styles.name}>
          {formatUserName(author)}
        </Text>
        {roleLabel ? (
          <Text variant="captionStrong" color="accent">
            {roleLabel}
          </Text>
        ) : null}
        <Text variant="caption" color="foregroundSecondary">
          {formatRelativeTime(time)}
        </Text>
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10, pointerEvents: 'box-none' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    pointerEvents: 'none',
  },
  name: { flexShrink: 1 },
  trailing: { margin: -spacing.sm },
});
