export { BlockedUserRow } from './BlockedUserRow';
export { useBlockedUsers, useBlockUser } from './blockHooks';
