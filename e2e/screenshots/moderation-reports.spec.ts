import { createReport } from '../../dev/seed/community/reports';
import { captureLoadStates, captureScreen, expect, test } from '../support';
import { captureScrolledState, captureState } from '../support/captureState';
import { LONG_USER_NAME } from '../support/community';
import { createDirectChat, postMessage } from '../support/conversations';
import { openQueue, openThreadReportSheet, pressFirstButton } from '../support/moderation';

test('a long report, then an empty queue', async ({ backend, openDevice, t }) => {
  const author = await backend.createUser({ displayName: LONG_USER_NAME });
  const reporter = await backend.createUser({ displayName: 'Rose Saint-Fleur' });
  const text = 'Dernière chance : envoyez 500 $ aujourd’hui pour garantir votre visa. '.repeat(6);
  const targetId = await postMessage(author, await createDirectChat(author, reporter), text);
  await createReport(reporter, { targetType: 'message', targetId }, 'harassment', 'Chaque jour.');
  const device = await openDevice({ user: await backend.createModerator() });
  const { page } = device;

  await captureLoadStates(device, t, {
    name: 'queue',
    endpoint: 'GET /moderation/reports',
    openScreen: () => openQueue(page, t),
  });
  await captureState(page, 'queue-long', t('moderation:actions.readAll'));

  await pressFirstButton(page, t('moderation:reporter.title', { name: reporter.displayName }));
  await expect(page.getByText(t('moderation:reporter.selectReports'))).toBeInViewport();
  await captureScreen(page, 'reporter-menu');
  await pressFirstButton(page, t('common:actions.close'));

  await pressFirstButton(page, t('moderation:actions.hide'));
  await captureState(page, 'queue-empty', t('moderation:empty.reports.title'));
});

test.describe('with seed data', () => {
  test.use({ seeded: true });

  test('report sheet', async ({ backend, openDevice, t }) => {
    const device = await openDevice({ user: await backend.signInMember('member') });
    const { page } = device;
    await openThreadReportSheet(page, t, 'djon djon');
    await expect(page.getByText(t('reports:titles.thread'))).toBeInViewport();
    await captureScreen(page, 'sheet');

    await pressFirstButton(page, t('reports:submit'));
    await captureState(page, 'sheet-invalid', t('reports:reasonRequired'));

    await device.failRoute('POST /reports');
    await page.getByRole('radio', { name: t('reports:reasons.spam') }).click();
    await pressFirstButton(page, t('reports:submit'));
    await captureState(page, 'sheet-error', t('common:errors.network'));
  });

  test('report queue', async ({ backend, openDevice, t }) => {
    await backend.runSql(
      "UPDATE users SET created_at = now() - interval '14 months' WHERE email NOT LIKE 'fabiola@%'",
    );
    const device = await openDevice({ user: await backend.signInMember('moderator') });
    const { page } = device;
    await openQueue(page, t);
    await captureState(page, 'queue', t('moderation:reports.autoHidden'));

    await device.setOffline(true);
    await captureState(page, 'queue-offline', t('ui:offlineTitle'));
    await device.setOffline(false);

    await captureScrolledState(page, 'queue-decision', t('moderation:actions.dismiss'), 260);

    await pressFirstButton(page, t('moderation:actions.suspend'));
    await captureState(page, 'suspension-confirmation', page.getByRole('alertdialog'));
    await pressFirstButton(page, t('common:actions.cancel'));

    await pressFirstButton(page, t('moderation:selection.selectAll'));
    await captureScreen(page, 'queue-selected');

    await pressFirstButton(page, t('moderation:selection.dismiss', { count: 3 }));
    await captureState(page, 'dismissal-confirmation', page.getByRole('alertdialog'));

    await pressFirstButton(page.getByRole('alertdialog'), t('moderation:actions.dismiss'));
    await captureState(page, 'queue-cleared', t('moderation:empty.reports.title'));
  });
});
