import { createComment, createThread } from '../../dev/seed/community/threads';
import { captureLoadStates, captureScreen, openTab, test } from '../support';
import { fillField, pressButton } from '../support/account';
import { captureState } from '../support/captureState';
import { LONG_USER_NAME } from '../support/community';

const LONG_TITLE =
  'Quelles démarches faut-il prévoir pour faire reconnaître au Québec un diplôme d’infirmière obtenu à Port-au-Prince ?';

test('a first discussion', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser({ displayName: 'Jude Noël' }) });
  const { page } = device;

  await captureLoadStates(device, t, {
    name: 'community',
    endpoint: 'GET /threads',
    openScreen: () => openTab(page, t, 'Community'),
  });
  await captureState(page, 'community-empty', t('forum:empty.title'));

  await page.getByText(t('forum:newThread')).click();
  await fillField(page, t('forum:form.title'), 'Lalo');
  await pressButton(page, t('forum:form.submit'));
  await captureState(
    page,
    'new-thread-invalid',
    page.getByText(t('common:validation.tooShort', { count: 5 })),
  );

  const restorePosting = await device.failRoute('POST /threads');
  await fillField(page, t('forum:form.title'), 'Ki kote m ka jwenn lalo?');
  await pressButton(page, t('forum:form.submit'));
  await captureState(page, 'new-thread-error', t('common:errors.network'));

  await restorePosting();
  await pressButton(page, t('forum:form.submit'));
  await captureState(page, 'thread-empty', t('forum:comment.emptyMessage'));

  await pressButton(page, t('forum:thread.options'));
  await page.getByRole('menuitem', { name: t('common:actions.delete') }).click();
  await captureState(page, 'thread-delete-confirmation', page.getByRole('alertdialog'));
});

test('long, hidden and removed content', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser({ displayName: LONG_USER_NAME, homeCity: 'Laval, Canada' });
  const id = await createThread(user, LONG_TITLE, 'J’ai exercé douze ans à l’Hôpital général.');
  await createComment(user, id, 'Voir https://example.org/reconnaissance-des-diplomes-etrangers');
  const device = await openDevice({ user });
  const { page } = device;
  const card = page.getByRole('button', { name: LONG_TITLE });

  await openTab(page, t, 'Community');
  await captureState(page, 'community-long', card);

  await backend.runSql("UPDATE comments SET status = 'hidden'");
  await card.click();
  await captureState(page, 'thread-long', t('community:hiddenContent'));

  await user.api.DELETE('/threads/{id}', { params: { path: { id } } });
  await fillField(page, t('forum:comment.label'), 'Merci !');
  await pressButton(page, t('common:actions.send'));
  await captureState(page, 'thread-gone', t('forum:thread.gone'));
});

test.describe('with seed data', () => {
  test.use({ seeded: true });

  test('reading and commenting', async ({ backend, openDevice, t }) => {
    const device = await openDevice({ user: await backend.signInMember('member') });
    const { page } = device;
    const card = page.getByRole('button', { name: /djon djon/ });

    await openTab(page, t, 'Community');
    await captureState(page, 'community', card);

    await captureLoadStates(device, t, {
      name: 'thread',
      endpoint: 'GET /threads/*/comments',
      openScreen: () => card.click(),
    });
    await captureState(page, 'thread', 'boulevard des Laurentides');

    await device.setOffline(true);
    await fillField(page, t('forum:comment.label'), 'Mèsi pou adrès la!');
    await pressButton(page, t('common:actions.send'));
    await captureState(page, 'thread-offline', t('common:errors.network'));

    await pressButton(page, t('common:actions.back'));
    await captureScreen(page, 'community-offline');
  });
});
