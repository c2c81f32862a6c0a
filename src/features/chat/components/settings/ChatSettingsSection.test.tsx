import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openSettings } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';

import { buildCurrentUser, mockApi, renderComponent } from '@/testing';
import { pressButton } from '@/testing/pressButton';

import { ChatSettingsSection } from './ChatSettingsSection';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const currentUser = buildCurrentUser({
  inviteGateOn: true,
  inviteCode: 'K7MP4XRA',
  isOwner: true,
});

beforeEach(() => renderComponent(<ChatSettingsSection />, { currentUser }));

test('the invite code is copied', async () => {
  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('K7MP 4XRA');
});

test('a new invite code replaces the old one after a confirmation', async () => {
  mockApi.post('/me/invite-code', { ...currentUser, inviteCode: 'ACDE3467' });

  await pressButton('New code');
  await screen.findByText('Replace your code?');
  await pressButton('New code');

  expect(await screen.findByText('ACDE 3467')).toBeOnTheScreen();
});

test('an owner is told that the code also applies to customers', () => {
  expect(screen.getByText(/“Message owner”/)).toBeOnTheScreen();
});

test('the tutorial can be replayed', async () => {
  await pressButton('Replay the tutorial');

  expect(screen.getByRole('heading', { name: 'Swipe to reply' })).toBeOnTheScreen();
});

test('a screen reader speaks the next tutorial page', async () => {
  await pressButton('Replay the tutorial');
  const [pager] = screen.container.queryAll(({ props }) => props.pagingEnabled);

  await fireEvent.scroll(pager!, { nativeEvent: { contentOffset: { x: 400, y: 0 } } });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    expect.stringMatching(/^Hold for more\. Press and hold/),
    expect.anything(),
  );
});

test('Notifications opens the system settings', async () => {
  await pressButton(/^Notifications/);

  expect(openSettings).toHaveBeenCalled();
});
