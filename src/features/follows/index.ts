export { FollowButton } from './FollowButton';
export { FollowCounts } from './FollowCounts';
export { FollowableUserRow } from './FollowableUserRow';
export { useFollowList } from './useFollowList';
