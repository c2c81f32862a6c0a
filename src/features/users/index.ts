export { AuthorLine } from './components/AuthorLine';
export { HiddenBadge } from './components/HiddenBadge';
export { ProfileHeader } from './components/ProfileHeader';
export { UserRow } from './components/UserRow';
export { useUserProfile, useUserSearch } from './hooks/userQueries';
export { useHomeLabel } from './hooks/useHomeLabel';
export { userKeys } from './userKeys';
