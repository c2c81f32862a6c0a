import { createReport } from '../../dev/seed/community/reports';
import { captureScreen, expect, readBody, test } from '../support';
import {
  openQueue,
  openThreadReportSheet,
  pressFirstButton,
  selectSection,
} from '../support/moderation';

test.describe('with seed data', () => {
  test.use({ seeded: true });

  test('report sheet', async ({ backend, openDevice, t }) => {
    const device = await openDevice({ user: await backend.signInMember('member') });
    const { page } = device;
    await openThreadReportSheet(page, t, 'djon djon');
    await expect(page.getByText(t('reports:titles.thread'))).toBeInViewport();
    await captureScreen(page, 'report-sheet');

    await pressFirstButton(page, t('reports:submit'));
    await expect(page.getByText(t('reports:reasonRequired'))).toBeVisible();
    await captureScreen(page, 'report-sheet-invalid');

    await device.failRoute('POST /reports');
    await page.getByRole('radio', { name: t('reports:reasons.spam') }).click();
    await pressFirstButton(page, t('reports:submit'));
    await expect(page.getByText(t('common:errors.network'))).toBeVisible();
    await captureScreen(page, 'report-sheet-error');
  });

  test('reports and history', async ({ backend, openDevice, t }) => {
    await backend.runSql(
      "UPDATE users SET created_at = now() - interval '14 months' WHERE email NOT LIKE 'fabiola@%'",
    );
    const reporter = await backend.signInMember('wilner');
    const listings = await readBody(
      reporter.api.GET('/listings', { params: { query: { q: 'Chez Guerline' } } }),
    );
    const listing = { targetType: 'listing', targetId: String(listings.items[0]?.id) } as const;
    await createReport(reporter, listing, 'false_info', 'The photos show another restaurant.');
    const { page } = await openDevice({ user: await backend.signInMember('moderator') });
    await openQueue(page, t);
    await expect(page.getByText(t('moderation:reports.autoHidden'))).toBeVisible();
    await captureScreen(page, 'reports');

    await pressFirstButton(page, t('moderation:selection.selectAll'));
    await captureScreen(page, 'reports-selected');
    await pressFirstButton(page, t('common:actions.cancel'));

    await pressFirstButton(page, t('moderation:actions.suspend'));
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureScreen(page, 'suspension-confirmation');
    await pressFirstButton(page.getByRole('alertdialog'), t('moderation:actions.suspend'));
    await expect(page.getByText(t('moderation:reports.autoHidden'))).toBeHidden();
    await pressFirstButton(page, t('moderation:actions.dismiss'));
    await expect(page.getByText(t('moderation:outcomes.dismiss'))).toBeVisible();
    await pressFirstButton(page, t('moderation:actions.hide'));
    await expect(page.getByText(t('moderation:outcomes.hide'))).toBeVisible();
    await captureScreen(page, 'reports-after-hiding');

    await pressFirstButton(page, t('moderation:history.title'));
    await expect(page.getByText(t('moderation:outcomes.dismiss'))).toBeVisible();
    await captureScreen(page, 'log');
    await selectSection(page, t, 'hiddenItems');
    await expect(page.getByText(t('moderation:actions.restore')).first()).toBeVisible();
    await captureScreen(page, 'hidden-items');
    await selectSection(page, t, 'suspendedUsers');
    await expect(page.getByText(t('moderation:actions.unsuspend'))).toBeVisible();
    await captureScreen(page, 'suspended-users');
  });

  test('listings and verification', async ({ backend, openDevice, t }) => {
    const device = await openDevice({ user: await backend.signInMember('moderator') });
    const { page } = device;
    await openQueue(page, t);
    await selectSection(page, t, 'verificationRequests');
    await expect(page.getByText(t('moderation:actions.approve')).first()).toBeVisible();
    await captureScreen(page, 'verification-requests');

    await pressFirstButton(page, t('moderation:verification.openImage'));
    await expect(page.getByRole('dialog').locator('img')).toBeVisible();
    await captureScreen(page, 'proof-document');
    await pressFirstButton(page.getByRole('dialog'), t('common:actions.close'));

    await selectSection(page, t, 'listings');
    const reviewButton = page.getByText(t('moderation:preview.open'), { exact: true }).first();
    await expect(reviewButton).toBeVisible();
    await captureScreen(page, 'pending-listings');

    await device.setOffline(true);
    await captureScreen(page, 'queue-offline');
    await device.setOffline(false);

    await reviewButton.click();
    await expect(page.getByText(t('moderation:preview.notice'))).toBeVisible();
    await captureScreen(page, 'listing-preview');

    await pressFirstButton(page, t('moderation:actions.reject'));
    await pressFirstButton(page, t('moderation:rejection.incomplete.label'));
    await captureScreen(page, 'rejection-sheet');
  });
});

test('queue states', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createModerator() });
  const { page } = device;
  const releaseRoute = await device.delayRoute('GET /moderation/reports');
  await openQueue(page, t);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'queue-loading');

  await releaseRoute();
  await expect(page.getByText(t('moderation:empty.reports.title'))).toBeVisible();
  await captureScreen(page, 'queue-empty');

  await device.failRoute('GET /moderation/listings', 500);
  await selectSection(page, t, 'listings');
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
  await captureScreen(page, 'queue-error');
});
