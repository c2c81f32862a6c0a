import { api, queryClient, setCurrentUser, type CurrentUser, type RequestBody } from '@/api';

export type AccountChanges = RequestBody<'patch', '/me'>;

// These appear in, or change the result of, other cached responses.
const FIELDS_IN_OTHER_QUERIES = [
  'displayName',
  'photoId',
  'homeLocalityId',
  'chatVisible',
] as const;

export async function updateAccount(changes: AccountChanges): Promise<CurrentUser> {
  const user = await api.patch('/me', { body: changes });
  setCurrentUser(user);
  if (FIELDS_IN_OTHER_QUERIES.some((field) => field in changes)) {
    void queryClient.invalidateQueries();
  }
  return user;
}
