export { confirmBlock } from './blockActions';
export { BlockedUserRow } from './BlockedUserRow';
export { useBlockedUsers } from './useBlockedUsers';
