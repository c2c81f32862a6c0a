import { approveListing, createListing } from '../../dev/seed/directory';
import { expect, readBody, test } from '../support';
import { getListingButton, searchDirectory } from '../support/directory';
import {
  BUSINESS_ADDRESS,
  BUSINESS_NAME,
  chooseProofDocument,
  fillRequiredFields,
  openMyListings,
  openNewListingEditor,
} from '../support/listingEditor';
import { openQueue, pressFirstButton, selectSection } from '../support/moderation';
import { choosePhotos } from '../support/uploads';

const BUSINESS = { name: BUSINESS_NAME, address: BUSINESS_ADDRESS };

test('check 2: a new listing reaches other members only after approval, with the owner icon', async ({
  backend,
  openDevice,
  t,
}) => {
  const owner = await backend.createUser({ displayName: 'Mirlande Joseph' });
  const { page: ownerPage } = await openDevice({ user: owner });
  await openNewListingEditor(ownerPage, t);
  await fillRequiredFields(ownerPage, t);
  await ownerPage.getByRole('button', { name: t('listingEditor:submit') }).click();
  await expect(ownerPage.getByText(t('listingEditor:statuses.pending'))).toBeVisible();

  const member = await openDevice({ user: await backend.createUser() });
  await expect(member.page.getByText(t('directory:empty.title'))).toBeVisible();

  const { page: moderatorPage } = await openDevice({ user: await backend.createModerator() });
  await openQueue(moderatorPage, t);
  await selectSection(moderatorPage, t, 'listings');
  await pressFirstButton(moderatorPage, t('moderation:preview.openNamed', { name: BUSINESS_NAME }));
  await pressFirstButton(moderatorPage, t('moderation:actions.approve'));
  await expect(moderatorPage.getByRole('status')).toContainText(
    t('moderation:outcomes.approve_listing'),
  );

  await searchDirectory(member.page, t, 'new york');
  await getListingButton(member.page, BUSINESS_NAME).click();
  await expect(member.page.getByText(BUSINESS_ADDRESS)).toBeVisible();
  const ownerRow = member.page.getByRole('button', { name: owner.displayName });
  await expect(ownerRow.getByRole('img', { name: t('ui:owner') })).toBeVisible();
});

test('photos, hours and contacts as people type them are stored', async ({
  backend,
  openDevice,
  t,
}) => {
  const owner = await backend.createUser();
  const { page } = await openDevice({ user: owner });
  await openNewListingEditor(page, t);
  await page.getByRole('button', { name: t('listingEditor:photos.add') }).click();
  await choosePhotos(page, t, 2);
  await fillRequiredFields(page, t);
  await page.getByRole('button', { name: t('listingEditor:hours.addFirstSchedule') }).click();
  await page
    .getByRole('textbox', { name: t('listingEditor:contact.phone.label') })
    .fill('(718) 555-0142');
  await page
    .getByRole('textbox', { name: t('listingEditor:contact.orderUrl.label') })
    .fill(' example.com/menu ');

  await page.getByRole('button', { name: t('listingEditor:submit') }).click();

  await expect(page.getByText(t('listingEditor:submitted'))).toBeVisible();
  const { items } = await readBody(owner.api.GET('/me/listings'));
  expect(items).toMatchObject([
    {
      phone: '+17185550142',
      orderUrl: 'https://example.com/menu',
      photos: [expect.anything(), expect.anything()],
      hours: {
        intervals: [1, 2, 3, 4, 5].map((day) => ({ day, opens: '09:00', closes: '17:00' })),
      },
    },
  ]);
});

test('overlapping hours are refused under the hours, which scroll into view', async ({
  backend,
  openDevice,
  t,
}) => {
  const { page } = await openDevice({ user: await backend.createUser() });
  await openNewListingEditor(page, t);
  await page.getByRole('button', { name: t('listingEditor:hours.addFirstSchedule') }).click();
  await page.getByRole('button', { name: t('listingEditor:hours.addRange') }).click();
  await page
    .getByRole('combobox', { name: t('listingEditor:hours.opens') })
    .last()
    .selectOption('16:00');
  await fillRequiredFields(page, t);

  await page.getByRole('button', { name: t('listingEditor:submit') }).click();

  await expect(page.getByRole('alert').filter({ hasText: /overlap/ })).toBeInViewport();
  await expect(page.getByRole('checkbox', { name: 'Monday' })).toBeInViewport();
});

test('an approved proof gives the listing the Verified badge', async ({
  backend,
  openDevice,
  t,
}) => {
  const owner = await backend.createUser();
  const moderator = await backend.createModerator();
  const listing = await createListing(owner, BUSINESS);
  await approveListing(moderator, listing);
  const { page } = await openDevice({ user: owner });
  await openMyListings(page, t);
  await page.getByRole('button', { name: t('listings:detail.requestVerification') }).click();
  await chooseProofDocument(page, t);
  await page.getByRole('button', { name: t('verification:submit') }).click();
  await expect(page.getByText(t('verification:pendingTitle'))).toBeVisible();

  const { items } = await readBody(
    owner.api.GET('/listings/{id}/verification-requests', { params: { path: { id: listing.id } } }),
  );
  await moderator.api.POST('/moderation/verification-requests/{id}/approve', {
    params: { path: { id: items[0]!.id } },
  });

  await page.getByRole('button', { name: t('common:actions.done') }).click();
  await expect(
    page.getByRole('button', { name: t('listingEditor:statuses.active') }),
  ).toContainText(t('listings:verified'));
});
