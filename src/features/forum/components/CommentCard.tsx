import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api';
import { Card, Text } from '@/components/ui';
import { AuthorLine, HiddenBadge } from '@/features/users';
import { radii, spacing } from '@/theme';

import { deleteComment } from '../api/forumRequests';
import { PostMenu } from './PostMenu';

export function CommentCard({ comment }: { comment: Schemas['Comment'] }): ReactElement {
  return (
    <Card style={styles.card}>
      <AuthorLine
        author={comment.author}
        time={comment.createdAt}
        trailing={
          <PostMenu postType="comment" post={comment} deletePost={() => deleteComment(comment)} />
        }
      />
      <HiddenBadge status={comment.status} />
      <Text selectable>{comment.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md, borderRadius: radii.bubble },
});
