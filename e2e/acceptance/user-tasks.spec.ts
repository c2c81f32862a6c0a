import { approveListing } from '../../dev/seed/directory';
import { expect, readBody, test } from '../support';
import { fillField, pressButton } from '../support/account';
import { ChatPage } from '../support/ChatPage';
import {
  FLATBUSH_DEVICE,
  getListingButton,
  openListing,
  searchDirectory,
} from '../support/directory';
import { BUSINESS_NAME, fillRequiredFields, openNewListingEditor } from '../support/listingEditor';

test('a home business is listed without its street address', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser();
  const owner = await openDevice({ user });
  await openNewListingEditor(owner.page, t);
  await fillRequiredFields(owner.page, t);
  await owner.page.getByRole('switch', { name: t('listingEditor:location.hideAddress') }).click();
  await pressButton(owner.page, t('listingEditor:submit'));
  await expect(owner.page.getByText(t('listingEditor:statuses.pending'))).toBeVisible();

  const { items } = await readBody(user.api.GET('/me/listings'));
  await approveListing(await backend.createModerator(), items[0]!);

  const { page } = await openDevice({ user: await backend.createUser() });
  await openListing(page, t, BUSINESS_NAME);
  await expect(page.getByText('The street address is private')).toBeVisible();
  await expect(page.getByText('Nostrand')).toHaveCount(0);
});

test.describe('in a populated directory', () => {
  test.use({ seeded: true });

  test('an owner answers an inquiry', async ({ backend, openDevice, t }) => {
    const user = await backend.createUser({ displayName: 'Yolette Auguste' });
    const customer = new ChatPage((await openDevice({ user })).page, t);
    await openListing(customer.page, t, BUSINESS_NAME);
    await pressButton(customer.page, 'Message owner');
    await customer.sendMessage('Do you deliver?');

    const owner = new ChatPage(
      (await openDevice({ user: await backend.signInMember('owner') })).page,
      t,
    );
    await owner.openChat(user.displayName);
    await owner.sendMessage('Yes, until ten.');

    await expect(customer.getBubble('Yes, until ten.')).toBeVisible();
  });

  test('a member starts a neighborhood group', async ({ backend, openDevice, t }) => {
    const { page } = await openDevice({ user: await backend.signInMember('member') });

    await pressButton(page, t('navigation:add.label'));
    await page.getByRole('button', { name: t('navigation:add.group') }).click();
    await fillField(page, 'Group name', 'Vwazen Canarsie');
    await page.getByRole('radio', { name: 'Neighborhood' }).click();
    await pressButton(page, t('chat:group.invite'));
    await page.getByRole('checkbox', { name: 'Wilner Pierre' }).click();
    await pressButton(page, t('common:actions.done'));
    await pressButton(page, t('chat:group.create'));

    await expect(page.getByText('Neighborhood · 2 members')).toBeVisible();
  });

  test('scrolling Home loads the next page', async ({ backend, openDevice }) => {
    const [listing] = await backend.runSql(
      'SELECT name FROM listings WHERE listed ORDER BY sort_key',
    );
    const { page } = await openDevice({ user: await backend.createUser() });
    await getListingButton(page, BUSINESS_NAME).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await expect(getListingButton(page, listing!.name)).toBeInViewport({ timeout: 500 });
    }).toPass();
  });

  test.describe('in Kreyòl', () => {
    test.use({ language: 'ht' });

    test('a member finds dinner nearby', async ({ backend, openDevice, t }) => {
      const { page } = await openDevice({ user: await backend.createUser(), ...FLATBUSH_DEVICE });

      await searchDirectory(page, t, 'manje');
      await pressButton(page, 'Toupre m');

      await expect(page.getByText(t('nearMe:resultCount', { count: 1 }))).toBeVisible();
      await expect(getListingButton(page, BUSINESS_NAME)).toBeVisible();
    });
  });
});
