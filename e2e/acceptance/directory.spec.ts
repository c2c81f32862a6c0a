import { approveListing, createListing, type ListingFields } from '../../dev/seed/directory';
import { expect, test } from '../support';
import {
  FLATBUSH_DEVICE,
  getListingButton,
  listCardNames,
  readStorage,
  searchDirectory,
  waitUntilStored,
} from '../support/directory';

const WEEK_MS = 7 * 24 * 60 * 60_000;

const KITCHEN = {
  name: 'Ti Chodyè Kitchen',
  address: '1820 Nostrand Ave, Brooklyn, NY 11226',
  lat: 40.638,
  lng: -73.9482,
};
const SALON = {
  name: 'Bèl Très Studio',
  category: 'salon',
  address: '905 Flatbush Ave, Brooklyn, NY 11226',
  lat: 40.6499,
  lng: -73.9585,
} as const;
const GRILL = { name: 'Bò Lanmè Grill', address: 'Rue 15 B, Cap-Haïtien' };
const BISTRO = { name: 'Chez Guerline', address: '5925 NE 2nd Ave, Miami, FL 33137' };
const ACTIVE_LISTINGS: ListingFields[] = [SALON, BISTRO, KITCHEN, GRILL];

test.beforeEach(async ({ backend }) => {
  const owner = await backend.createUser();
  const moderator = await backend.createModerator();
  for (const fields of ACTIVE_LISTINGS)
    await approveListing(moderator, await createListing(owner, fields));
  await createListing(owner, { name: 'Pending Kitchen', address: 'Brooklyn, NY' });
});

test('check 3: with location denied, Near me explains and sorts by the home city', async ({
  backend,
  openDevice,
  t,
}) => {
  let positionRequestCount = 0;
  const { page } = await openDevice({
    user: await backend.createUser({ homeCity: 'Miami, FL' }),
    beforeLaunch: async (device) => {
      await device.page.exposeFunction('countPositionRequest', () => positionRequestCount++);
      await device.page.addInitScript(`navigator.geolocation.getCurrentPosition = (_, fail) =>
        countPositionRequest().then(() => fail({ code: 1, PERMISSION_DENIED: 1 }));`);
    },
  });
  await expect(getListingButton(page, GRILL.name)).toBeVisible();
  expect(positionRequestCount).toBe(0);

  await page.getByRole('button', { name: t('nearMe:label') }).click();

  await expect(page.getByText(t('nearMe:denied.message'))).toBeVisible();
  await expect
    .poll(() => listCardNames(page, t))
    .toEqual([BISTRO.name, GRILL.name, KITCHEN.name, SALON.name]);
  expect(positionRequestCount).toBe(1);
});

test('Near me sorts by distance without sending or storing the position', async ({
  backend,
  openDevice,
  t,
}) => {
  const { page } = await openDevice({ user: await backend.createUser(), ...FLATBUSH_DEVICE });
  const requests: unknown[] = [];
  page.on('request', (request) =>
    requests.push([request.url(), request.headers(), request.postData()]),
  );

  await page.getByRole('button', { name: t('nearMe:label') }).click();

  await expect(page.getByText(t('nearMe:resultCount', { count: 2 }))).toBeVisible();
  expect(await listCardNames(page, t)).toEqual([SALON.name, KITCHEN.name]);
  // A stored detail proves that the cache was written after the position was read.
  await getListingButton(page, SALON.name).click();
  await waitUntilStored(page, 'cache', SALON.address);
  expect(JSON.stringify([requests, await readStorage(page)])).not.toMatch(/40\.653|73\.955/);
});

test('check 4: country and category filters narrow the list, and clearing restores it', async ({
  backend,
  openDevice,
  t,
}) => {
  const { page } = await openDevice({ user: await backend.createUser() });
  const sheet = page.getByRole('dialog');
  const listSortedNames = async () => (await listCardNames(page, t)).sort();

  await page.getByRole('button', { name: t('directory:filters.title') }).click();
  await sheet.getByRole('combobox', { name: t('directory:filters.country') }).selectOption('US');
  await sheet.getByRole('checkbox', { name: t('directory:categories.restaurant') }).click();
  await sheet
    .getByRole('button', { name: t('directory:filters.applyWithCount', { count: 2 }) })
    .click();

  await expect(page.getByText(t('directory:searching'))).toBeHidden();
  await expect.poll(listSortedNames).toEqual([BISTRO.name, KITCHEN.name]);

  await page.getByRole('button', { name: t('directory:filters.clear') }).click();

  await expect.poll(listSortedNames).toEqual(ACTIVE_LISTINGS.map(({ name }) => name).sort());
});

test('check 5: a saved listing opens from Favorites after an offline restart a week later', async ({
  backend,
  openDevice,
  t,
}) => {
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  await page.getByRole('button', { name: t('favorites:save', { name: KITCHEN.name }) }).click();
  await waitUntilStored(page, 'pinned', KITCHEN.address);

  await page.clock.setSystemTime(Date.now() + WEEK_MS);
  await device.restart({ offline: true });
  await expect(getListingButton(page, GRILL.name)).toBeVisible();
  await page.getByRole('button', { name: t('favorites:title'), exact: true }).click();

  await expect(page.getByText(t('favorites:count', { count: 1 }))).toBeVisible();
  await expect(page.getByText(t('ui:offlineTitle')).filter({ visible: true })).toBeVisible();
  await getListingButton(page, KITCHEN.name).click();
  await expect(page.getByText(KITCHEN.address)).toBeVisible();
});

test('a week-old directory refreshes on reconnect', async ({ backend, openDevice }) => {
  const device = await openDevice({ user: await backend.createUser() });
  await waitUntilStored(device.page, 'cache', GRILL.name);
  await device.page.clock.setSystemTime(Date.now() + WEEK_MS);
  await device.restart({ offline: true });
  await expect(getListingButton(device.page, GRILL.name)).toBeVisible();
  await backend.runSql('UPDATE listings SET name = $1 WHERE name = $2', ['Okap Grill', GRILL.name]);

  await device.setOffline(false);

  await expect(getListingButton(device.page, 'Okap Grill')).toBeVisible();
});

test('offline search understands three languages and a typo', async ({
  backend,
  openDevice,
  t,
}) => {
  const device = await openDevice({ user: await backend.createUser() });
  await expect(getListingButton(device.page, GRILL.name)).toBeVisible();
  await device.setOffline(true);

  for (const [text, expectedName] of [
    ['kwafè nouyok', SALON.name],
    ['Okap', GRILL.name],
    ['coiffeur new york', SALON.name],
    ['maimi', BISTRO.name],
    ['hair flatbush', SALON.name],
  ] as const) {
    await searchDirectory(device.page, t, text);

    await expect.poll(() => listCardNames(device.page, t), text).toEqual([expectedName]);
  }
});

test('a shared link opens its listing', async ({ backend, openDevice }) => {
  const { page } = await openDevice({ user: await backend.createUser() });
  const [listing] = await backend.runSql('SELECT id FROM listings WHERE name = $1', [BISTRO.name]);

  await page.goto(`/listings/${listing?.id}`);

  await expect(page.getByRole('heading', { name: BISTRO.name })).toBeVisible();
});
