export { deleteThread } from './api/forumRequests';
export { CommentCard } from './components/CommentCard';
export { CommentComposer } from './components/CommentComposer';
export { PostMenu } from './components/PostMenu';
export { ThreadCard } from './components/ThreadCard';
export { ThreadPost } from './components/ThreadPost';
export { useComments, useThread, useThreads } from './hooks/forumQueries';
export { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, useThreadForm } from './hooks/useThreadForm';
