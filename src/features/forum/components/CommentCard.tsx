import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api';
import { Card, LinkedText } from '@/components/ui';
import { AuthorLine, HiddenBadge } from '@/features/users';
import { radii, spacing } from '@/theme';

import { deleteComment } from '../api/forumRequests';
import { PostMenu } from './PostMenu';

interface CommentCardProps {
  comment: Schemas['Comment'];
  threadAuthorId: string;
}

export function CommentCard({ comment, threadAuthorId }: CommentCardProps): ReactElement {
  const { t } = useTranslation('forum');
  const isByThreadAuthor = !comment.author.isDeleted && comment.author.id === threadAuthorId;

  return (
    <Card style={styles.card}>
      <AuthorLine
        author={comment.author}
        time={comment.createdAt}
        roleLabel={isByThreadAuthor ? t('comment.threadAuthor') : undefined}
        trailing={
          <PostMenu postType="comment" post={comment} deletePost={() => deleteComment(comment)} />
        }
      />
      <HiddenBadge status={comment.status} />
      <LinkedText text={comment.text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md, borderRadius: radii.bubble },
});
