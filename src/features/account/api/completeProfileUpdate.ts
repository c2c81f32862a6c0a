import { api, setCurrentUser, type RequestBody } from '@/api';

export async function completeProfileUpdate(
  body: RequestBody<'post', '/me/profile-update'>,
): Promise<void> {
  setCurrentUser(await api.post('/me/profile-update', { body }));
}
