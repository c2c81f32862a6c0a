import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { LinkedText, OfflineBanner, SectionHeader, Text } from '@/components/ui';
import { AuthorLine, HiddenBadge } from '@/features/users';
import { spacing } from '@/theme';

const MAX_LARGE_TITLE_LENGTH = 60;

/** The opening post above a thread's comments. */
export function ThreadPost({ thread }: { thread: Schemas['Thread'] }): ReactElement {
  const { t } = useTranslation('forum');

  return (
    <View style={styles.post}>
      <OfflineBanner />
      <AuthorLine author={thread.author} time={thread.createdAt} />
      <HiddenBadge status={thread.status} />
      <Text
        role="heading"
        variant={thread.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
      >
        {thread.title}
      </Text>
      {thread.body ? <LinkedText text={thread.body} style={styles.body} /> : null}
      {thread.commentCount > 0 && (
        <SectionHeader
          title={t('commentCount', { count: thread.commentCount })}
          style={styles.commentsHeader}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
  body: { fontSize: 16, lineHeight: 24 },
  commentsHeader: { marginTop: spacing.md },
});
