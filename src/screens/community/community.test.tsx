import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCurrentUser,
  buildPage,
  createDeferred,
  failRequest,
  mockApi,
  refuseRequest,
  renderScreen,
  setOnline,
} from '@/testing';
import { buildThread, buildUserCard, buildUserProfile } from '@/testing/builders/community';
import { pressButton } from '@/testing/pressButton';
import { selectMenuItem } from '@/testing/selectMenuItem';

import { ActiveNearbyScreen } from './ActiveNearbyScreen';
import { CommunityScreen } from './CommunityScreen';
import { MemberProfileScreen } from './MemberProfileScreen';
import { MemberSearchScreen } from './MemberSearchScreen';

function renderProfile(response = buildUserProfile()) {
  mockApi.get('/users/{id}', response);
  return renderScreen(MemberProfileScreen, { params: { userId: buildUserProfile().id } });
}

test('following updates the count before the server answers', async () => {
  const response = createDeferred();
  mockApi.put('/follows/{userId}', () => response.promise);
  const { user } = await renderProfile();

  await user.press(await screen.findByRole('button', { name: 'Follow Wilner Pierre' }));

  expect(await screen.findByText('8')).toBeOnTheScreen();
});

test('a failed follow is rolled back', async () => {
  mockApi.put('/follows/{userId}', failRequest('network'));
  const { user } = await renderProfile();

  await user.press(await screen.findByRole('button', { name: 'Follow Wilner Pierre' }));

  await screen.findByText(/can’t reach Kote Nou/);
  expect(await screen.findByRole('button', { name: 'Follow Wilner Pierre' })).toBeOnTheScreen();
});

test('a profile shows when a visible member was last active', async () => {
  await renderProfile(buildUserProfile({ lastActiveAt: new Date().toISOString() }));

  expect(await screen.findByText('Active just now')).toBeOnTheScreen();
});

test('blocking from the header menu leaves the profile', async () => {
  mockApi.put('/blocks/{userId}');
  const { getCurrentRoute } = await renderProfile();

  await selectMenuItem('More options', 'Block member');
  await pressButton('Block');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});

test('a profile that is not found shows the gone state', async () => {
  await renderProfile(refuseRequest(404, { code: 'not_found' }));

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
});

test.each([
  [/Where can I find djon djon/, 'Thread'],
  [/Wilner Pierre/, 'MemberProfile'],
])('the button %s on a thread card opens %s', async (name, expectedRoute) => {
  mockApi.get('/threads', buildPage([buildThread()]));
  mockApi.get('/users/active-nearby', buildPage([]));
  const { user, getCurrentRoute } = await renderScreen(CommunityScreen);

  await user.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test.each([
  [{ homeCity: null }, 'Set home city'],
  [{ homeCity: 'Brooklyn', homeCountry: 'US' }, 'Turn on visibility'],
])('empty Active nearby for %j offers "%s"', async (userFields, name) => {
  mockApi.get('/users/active-nearby', buildPage([]));

  await renderScreen(ActiveNearbyScreen, { currentUser: buildCurrentUser(userFields) });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a list of members shows the Offline banner', async () => {
  const activeUser = { ...buildUserCard(), lastActiveAt: new Date().toISOString() };
  mockApi.get('/users/active-nearby', buildPage([activeUser]));
  await renderScreen(ActiveNearbyScreen);
  await screen.findByText('Wilner Pierre');

  await setOnline(false);

  expect(screen.getByText('Offline.')).toBeOnTheScreen();
});

describe('member search before the server answers', () => {
  async function renderSearch() {
    mockApi.get('/users/{id}/following', buildPage([buildUserCard()]));
    const searchUsers = mockApi.get('/users', () => new Promise<never>(() => undefined));
    await renderScreen(MemberSearchScreen);
    await screen.findByText('Wilner Pierre');
    return searchUsers;
  }

  test('a followed member who matches stays listed', async () => {
    await renderSearch();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'pierre');

    expect(screen.getByText('Wilner Pierre')).toBeOnTheScreen();
  });

  test('another name shows the loading state', async () => {
    const searchUsers = await renderSearch();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'nadege');

    await waitFor(() => expect(searchUsers).toHaveBeenCalled());
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('another name shows a connection error offline', async () => {
    await renderSearch();
    await setOnline(false);

    await fireEvent.changeText(screen.getByRole('searchbox'), 'nadege');

    expect(await screen.findByText(/can’t reach Kote Nou/)).toBeOnTheScreen();
  });
});
