import { createReport } from '../../dev/seed/community/reports';
import { captureLoadStates, readBody, test } from '../support';
import { captureState } from '../support/captureState';
import { openQueue, pressFirstButton, selectSection } from '../support/moderation';

test.use({ seeded: true });

test('decisions and their reversal', async ({ backend, openDevice, t }) => {
  const moderator = await backend.signInMember('moderator');
  const { items: groups } = await readBody(moderator.api.GET('/moderation/reports'));
  for (const [index, decision] of (['suspend', 'dismiss', 'hide'] as const).entries()) {
    const params = { path: { id: groups[index]!.id } };
    await moderator.api.POST(`/moderation/reports/{id}/${decision}`, { params });
  }
  const reporter = await backend.signInMember('wilner');
  const { items: listings } = await readBody(
    reporter.api.GET('/listings', { params: { query: { q: 'Chez Guerline' } } }),
  );
  const listing = { targetType: 'listing', targetId: String(listings[0]!.id) } as const;
  await createReport(reporter, listing, 'false_info', 'The photos show another restaurant.');
  const device = await openDevice({ user: moderator });
  const { page } = device;

  await openQueue(page, t);
  await captureState(page, 'reported-listing', t('moderation:reports.openListing'));

  await captureLoadStates(device, t, {
    name: 'log',
    endpoint: 'GET /moderation/actions',
    openScreen: () => pressFirstButton(page, t('moderation:history.title')),
  });
  await captureState(page, 'log', t('moderation:outcomes.dismiss'));

  await selectSection(page, t, 'hiddenItems');
  await captureState(page, 'hidden-items', t('moderation:actions.restore'));

  await selectSection(page, t, 'suspendedUsers');
  const unsuspendButton = page.getByRole('button', { name: t('moderation:actions.unsuspend') });
  await captureState(page, 'suspended-users', unsuspendButton);

  await unsuspendButton.click();
  await captureState(page, 'suspended-users-empty', t('moderation:empty.suspendedUsers.title'));
});
