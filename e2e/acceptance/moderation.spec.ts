import { createReport } from '../../dev/seed/community/reports';
import { createThread } from '../../dev/seed/community/threads';
import { approveListing, createListing } from '../../dev/seed/directory';
import { drawCertificate } from '../../dev/seed/directory/pictures';
import { uploadFile } from '../../dev/seed/uploads';
import { type ApiUser, expect, readBody, test } from '../support';
import {
  openQueue,
  openThreadReportSheet,
  pressFirstButton,
  selectSection,
  submitReport,
} from '../support/moderation';

const THREAD_TITLE = 'Guaranteed visa';
const LISTING_FIELDS = { name: 'Kafe Mapou', address: '1820 Nostrand Ave, Brooklyn, NY 11226' };

async function countThreads(viewer: ApiUser): Promise<number> {
  return (await readBody(viewer.api.GET('/threads'))).items.length;
}

test('a thread that a member reports is hidden by a moderator, then restored', async ({
  backend,
  openDevice,
  t,
}) => {
  await createThread(await backend.createUser(), THREAD_TITLE);
  const reporter = await backend.createUser();
  const reporterDevice = await openDevice({ user: reporter });
  await openThreadReportSheet(reporterDevice.page, t, THREAD_TITLE);
  await submitReport(reporterDevice.page, t);
  const { page } = await openDevice({ user: await backend.createModerator() });
  await openQueue(page, t);

  await pressFirstButton(page, t('moderation:actions.hide'));
  await expect.poll(() => countThreads(reporter)).toBe(0);

  await pressFirstButton(page, t('moderation:history.title'));
  await selectSection(page, t, 'hiddenItems');
  await pressFirstButton(page, t('moderation:actions.restore'));
  await expect.poll(() => countThreads(reporter)).toBe(1);
});

test('three taps undo false reports on ten threads', async ({ backend, openDevice, t }) => {
  const author = await backend.createUser();
  const reporters = await Promise.all([1, 2, 3].map(() => backend.createUser()));
  for (let index = 0; index < 10; index++) {
    const targetId = await createThread(author, `Thread ${index}`);
    await Promise.all(
      reporters.map((user) => createReport(user, { targetType: 'thread', targetId })),
    );
  }
  const moderator = await backend.createModerator();
  expect(await countThreads(moderator)).toBe(0);
  const { page } = await openDevice({ user: moderator });
  await openQueue(page, t);

  await pressFirstButton(page, t('moderation:selection.selectAll'));
  await pressFirstButton(page, t('moderation:selection.dismiss', { count: 10 }));
  await pressFirstButton(page.getByRole('alertdialog'), t('moderation:actions.dismiss'));

  await expect(page.getByText(t('moderation:empty.reports.title'))).toBeVisible();
  expect(await countThreads(moderator)).toBe(10);
});

test('the reason for rejecting a listing reaches its owner', async ({ backend, openDevice, t }) => {
  const owner = await backend.createUser();
  await createListing(owner, LISTING_FIELDS);
  const { page } = await openDevice({ user: await backend.createModerator() });
  await openQueue(page, t);
  await selectSection(page, t, 'listings');
  await pressFirstButton(page, t('moderation:preview.openNamed', { name: LISTING_FIELDS.name }));

  await pressFirstButton(page, t('moderation:actions.reject'));
  await page.getByRole('textbox', { name: t('moderation:rejection.reason') }).fill('Add a phone.');
  await pressFirstButton(page, t('moderation:rejection.submit'));

  await expect(page.getByText(t('moderation:empty.listings.title'))).toBeVisible();
  expect((await backend.waitForMail(owner.email, /Kafe Mapou/)).text).toContain('Add a phone.');
});

test('a moderator reads a proof and verifies the business', async ({ backend, openDevice, t }) => {
  const [owner, moderator] = [await backend.createUser(), await backend.createModerator()];
  const listing = await createListing(owner, LISTING_FIELDS);
  await approveListing(moderator, listing);
  const document = await uploadFile(owner, 'proof_document', await drawCertificate(listing.name));
  const params = { path: { id: listing.id } };
  await owner.api.POST('/listings/{id}/verification-requests', {
    params,
    body: { documentId: document.id },
  });
  const { page } = await openDevice({ user: moderator });
  const documentResponse = page.waitForResponse(`**${document.url}`);
  await openQueue(page, t);
  await selectSection(page, t, 'verificationRequests');
  expect((await documentResponse).status()).toBe(200);

  await pressFirstButton(page, t('moderation:actions.approve'));
  await pressFirstButton(page.getByRole('alertdialog'), t('moderation:actions.approve'));

  await expect(page.getByText(t('moderation:empty.verificationRequests.title'))).toBeVisible();
  expect((await readBody(owner.api.GET('/listings/{id}', { params }))).verified).toBe(true);
});
