import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { Card, Icon, PressableScale, Text } from '@/components/ui';
import { AuthorLine, HiddenBadge } from '@/features/users';
import { radii, spacing } from '@/theme';

export function ThreadCard({ thread }: { thread: Schemas['ThreadCard'] }): ReactElement {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const commentCount =
    thread.commentCount > 0
      ? t('commentCount', { count: thread.commentCount })
      : t('comment.emptyTitle');

  return (
    <Card style={styles.card}>
      {/* A sibling of the avatar's button, not its parent, so that screen readers reach both. */}
      <PressableScale
        feedback="highlight"
        aria-label={`${thread.title}, ${commentCount}`}
        accessibilityHint={thread.excerpt}
        onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
        style={[StyleSheet.absoluteFill, styles.button]}
      />
      <AuthorLine author={thread.author} time={thread.lastActivityAt} />
      <View aria-hidden style={styles.content}>
        <HiddenBadge status={thread.status} />
        <Text variant="heading">{thread.title}</Text>
        {thread.excerpt ? (
          <Text color="foregroundSecondary" numberOfLines={2}>
            {thread.excerpt}
          </Text>
        ) : null}
        <View style={styles.count}>
          <Icon name="chatbubble-outline" size={16} color="foregroundSecondary" />
          <Text variant="caption" color="foregroundSecondary">
            {commentCount}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  button: { borderRadius: radii.card },
  content: { gap: 6, pointerEvents: 'none' },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
