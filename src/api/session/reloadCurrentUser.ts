import { api } from '../client';
import type { CurrentUser } from '../types';
import { setCurrentUser } from './lifecycle';
import { getCurrentUser } from './store';

export async function reloadCurrentUser(): Promise<CurrentUser> {
  const userAtRequest = getCurrentUser();
  const user = await api.get('/me');
  // An update that was applied in the meantime is newer than this response.
  if (getCurrentUser() === userAtRequest) setCurrentUser(user);
  return user;
}
