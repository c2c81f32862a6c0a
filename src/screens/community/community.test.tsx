import { screen } from '@testing-library/react-native';

import {
  buildCurrentUser,
  buildPage,
  createDeferred,
  failRequest,
  mockApi,
  refuseRequest,
  renderScreen,
} from '@/testing';
import { buildThread, buildUserProfile } from '@/testing/builders/community';

import { ActiveNearbyScreen } from './ActiveNearbyScreen';
import { CommunityScreen } from './CommunityScreen';
import { MemberProfileScreen } from './MemberProfileScreen';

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
