import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser, type Schemas } from '@/api';
import { Button, Card, PopupMenu, Sheet } from '@/components/ui';
import { AuthorLine } from '@/features/users';
import { spacing } from '@/theme';

import { useReviewActions } from '../hooks/useReviewActions';
import { ReplyForm } from './ReplyForm';
import { ReviewBody } from './ReviewBody';

interface ReviewCardProps {
  review: Schemas['Review'];
  isListingOwner: boolean;
}

export function ReviewCard({ review, isListingOwner }: ReviewCardProps): ReactElement {
  const { t } = useTranslation('reviews');
  const [isReplying, setIsReplying] = useState(false);
  const actions = useReviewActions(review);
  const isAuthor = useCurrentUser().id === review.author?.id;

  if (!review.author) {
    return (
      <Card style={styles.card}>
        <ReviewBody review={review} />
        <Button {...actions.report} variant="secondary" size="compact" style={styles.button} />
      </Card>
    );
  }

  const menuActions = isAuthor ? [actions.edit, actions.delete] : [actions.report];
  if (isListingOwner && review.reply) menuActions.push(actions.deleteReply);
  const replyLabel = t(review.reply ? 'reply.edit' : 'reply.add');

  return (
    <Card style={styles.card}>
      <AuthorLine
        author={review.author}
        time={review.createdAt}
        trailing={
          <PopupMenu
            variant="plain"
            color="foregroundSecondary"
            label={t('options')}
            actions={menuActions}
          />
        }
      />
      <ReviewBody review={review} />
      {isListingOwner && (
        <>
          <Button
            variant="tonal"
            size="compact"
            icon="arrow-undo-outline"
            label={replyLabel}
            onPress={() => setIsReplying(true)}
            style={styles.button}
          />
          <Sheet visible={isReplying} title={replyLabel} onClose={() => setIsReplying(false)}>
            <ReplyForm key={review.id} review={review} onSaved={() => setIsReplying(false)} />
          </Sheet>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  button: { alignSelf: 'flex-start' },
});
