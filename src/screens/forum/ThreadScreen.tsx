import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { isNotFoundError, type Schemas } from '@/api';
import {
  CardSkeletons,
  EmptyState,
  GoneState,
  PagedList,
  QueryFallback,
  Screen,
  ScrollScreen,
  showToast,
  StackHeader,
  useRefreshControl,
} from '@/components/ui';
import {
  CommentCard,
  CommentComposer,
  deleteThread,
  PostMenu,
  ThreadPost,
  useComments,
  useThread,
} from '@/features/forum';
import type { ScreenProps } from '@/lib/routes';
import { spacing, useReducedMotion } from '@/theme';

export function ThreadScreen({ navigation, route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation('forum');
  const { threadId } = route.params;
  const threadQuery = useThread(threadId);
  const commentsQuery = useComments(threadId).query;
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Schemas['Comment']>>(null);
  const shouldScrollToEnd = useRef(false);
  const thread = threadQuery.data;
  const isGone = isNotFoundError(threadQuery.error) || isNotFoundError(commentsQuery.error);
  const refreshControl = useRefreshControl(refetchAll);

  function refetchAll(): Promise<unknown> {
    return Promise.all([threadQuery.refetch(), commentsQuery.refetch()]);
  }

  if (isGone || !thread) {
    return (
      <ScrollScreen headerBar header={<StackHeader title={t('thread.title')} />}>
        {isGone ? (
          <GoneState title={t('thread.gone')} message={t('thread.goneMessage')} />
        ) : (
          <QueryFallback
            query={{ ...threadQuery, refetch: refetchAll }}
            skeleton={<CardSkeletons />}
          />
        )}
      </ScrollScreen>
    );
  }

  async function deleteAndLeave(): Promise<void> {
    await deleteThread(threadId);
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleCommentPosted(): void {
    if (commentsQuery.hasNextPage) {
      showToast({ tone: 'success', message: t('comment.postedAtEnd') });
    } else {
      shouldScrollToEnd.current = true;
      AccessibilityInfo.announceForAccessibility(t('comment.posted'));
    }
  }

  function revealPostedComment(): void {
    if (shouldScrollToEnd.current) listRef.current?.scrollToEnd({ animated: !isMotionReduced });
    shouldScrollToEnd.current = false;
  }

  return (
    <Screen
      headerBar
      header={
        <StackHeader
          title={t('thread.title')}
          actions={<PostMenu postType="thread" post={thread} deletePost={deleteAndLeave} />}
        />
      }
      footer={<CommentComposer threadId={threadId} onPosted={handleCommentPosted} />}
    >
      <PagedList
        ref={listRef}
        query={commentsQuery}
        gap={spacing.sm}
        refreshControl={refreshControl}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentCard comment={item} threadAuthorId={thread.author.id} />}
        onContentSizeChange={revealPostedComment}
        ListHeaderComponent={<ThreadPost thread={thread} />}
        skeleton={<CardSkeletons count={2} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('comment.emptyTitle')}
            message={t('comment.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
