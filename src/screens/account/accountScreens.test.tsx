import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { getCurrentUser } from '@/api';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import {
  buildCurrentUser,
  buildPage,
  failRequest,
  mockApi,
  refuseRequest,
  renderScreen,
  setOnline,
  TEST_API_URL,
} from '@/testing';
import { buildLocality } from '@/testing/builders/localities';
import { buildUpload, mockPickedImages } from '@/testing/builders/uploads';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

describe('Edit profile', () => {
  test('saves the normalized name and goes back', async () => {
    mockApi.patch('/me', ({ body }) => buildCurrentUser({ displayName: body.displayName ?? '' }));
    const { user, getCurrentRoute } = await renderScreen(EditProfileScreen);
    await user.paste(screen.getByLabelText('Display name'), ' Nade\u0300ge ');

    await user.press(getButton('Save'));

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
    expect(getCurrentUser()?.displayName).toBe('Nadège');
  });

  test('saves the home city as a locality id', async () => {
    const locality = buildLocality();
    mockApi.get('/geocode', buildPage([locality]));
    const updateAccount = mockApi.patch('/me', buildCurrentUser());
    const { user } = await renderScreen(EditProfileScreen);
    await user.press(getButton('Choose a city'));
    await user.paste(await screen.findByRole('searchbox'), locality.city);
    await user.press(await screen.findByRole('button', { name: locality.label }));

    await user.press(getButton('Save'));

    expect(updateAccount.mock.lastCall?.[0].body).toMatchObject({
      homeLocalityId: locality.localityId,
    });
  });

  test('a failed photo upload is retried by the next save', async () => {
    const upload = buildUpload();
    mockPickedImages(1);
    mockApi.post('/uploads', upload).mockReturnValueOnce(failRequest('network'));
    const updateAccount = mockApi.patch('/me', buildCurrentUser());
    const { user } = await renderScreen(EditProfileScreen);
    await user.press(getButton('Add a photo'));
    await user.press(await screen.findByRole('button', { name: 'Choose from your photos' }));
    await screen.findByRole('button', { name: 'Change photo' });
    await user.press(getButton('Save'));
    await screen.findByRole('alert');

    await user.press(getButton('Save'));

    expect(updateAccount.mock.lastCall?.[0].body).toMatchObject({ photoId: upload.id });
  });

  test('asks before discarding an edit', async () => {
    const { user } = await renderScreen(EditProfileScreen);
    await user.paste(screen.getByLabelText('Display name'), 'Mimi');

    await user.press(getButton('Back'));
    await user.press(getButton('Keep editing'));

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Mimi');
  });
});

describe('Settings', () => {
  test('choosing Kreyòl relabels the screen', async () => {
    const { user } = await renderScreen(SettingsScreen);

    await user.press(screen.getByRole('radio', { name: 'Kreyòl' }));

    expect(screen.getByRole('heading', { name: 'Paramèt' })).toBeVisible();
  });

  test('the visibility switch moves back when the save fails', async () => {
    mockApi.patch('/me', failRequest('network'));
    const { user } = await renderScreen(SettingsScreen);

    await user.press(screen.getByRole('switch', { name: /Chat visibility/ }));

    expect(await screen.findByText(/can’t reach Kote Nou/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Chat visibility/ })).not.toBeChecked();
  });

  test('shows the Offline banner without a connection', async () => {
    await renderScreen(SettingsScreen);

    await setOnline(false);

    expect(screen.getByText('Offline.')).toBeVisible();
  });

  test('an account without a password has no Change password row', async () => {
    await renderScreen(SettingsScreen, { currentUser: buildCurrentUser({ hasPassword: false }) });

    expect(screen.queryByText('Change password')).toBeNull();
  });

  test('a legal page opens in the active language', async () => {
    const { user } = await renderScreen(AboutScreen, { language: 'ht' });

    await user.press(getButton('Règ kominote a'));

    expect(openBrowserAsync).toHaveBeenCalledWith(
      `${TEST_API_URL}/legal/community-standards?language=ht`,
    );
  });
});

describe('credentials', () => {
  test('a pasted code with spaces confirms the address', async () => {
    const confirmEmail = mockApi.post('/me/email-confirmation/confirm', buildCurrentUser());
    const { user } = await renderScreen(ConfirmEmailScreen);
    await user.paste(screen.getByLabelText('Code'), ' 1804 0101 ');

    await user.press(getButton('Confirm'));

    expect(confirmEmail.mock.lastCall?.[0].body).toEqual({ code: '18040101' });
  });

  test('a wrong current password is shown and keeps the session', async () => {
    mockApi.put(
      '/me/password',
      refuseRequest(401, { code: 'invalid_credentials', message: 'Wrong password.' }),
    );
    const { user } = await renderScreen(ChangePasswordScreen);
    await user.paste(screen.getByLabelText('Current password'), 'pa bon');
    await user.paste(screen.getByLabelText('New password'), 'soup joumou');

    await user.press(getButton('Save'));

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password.');
    expect(getCurrentUser()).not.toBeNull();
  });
});

describe('Delete account', () => {
  test('declining the second step sends no request', async () => {
    const deleteAccount = mockApi.delete('/me');
    const { user } = await renderScreen(DeleteAccountScreen);

    await user.press(getButton('Delete my account'));
    await user.press(getButton('Keep my account'));

    expect(deleteAccount).not.toHaveBeenCalled();
  });

  test('a failed deletion is shown and keeps the session', async () => {
    mockApi.delete('/me', failRequest('network'));
    const { user } = await renderScreen(DeleteAccountScreen);

    await user.press(getButton('Delete my account'));
    await user.press(getButton('Yes, delete it'));

    expect(await screen.findByRole('status')).toHaveTextContent(/can’t reach Kote Nou/);
    expect(getCurrentUser()).not.toBeNull();
  });
});

test.each([
  ['member', 0],
  ['moderator', 1],
] as const)('the Profile tab of a %s has %d link to the queue', async (role, expectedCount) => {
  await renderScreen(ProfileScreen, { currentUser: buildCurrentUser({ role }) });

  expect(screen.queryAllByText('Moderator queue')).toHaveLength(expectedCount);
});
