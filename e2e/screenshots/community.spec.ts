import { captureScreen, expect, test } from '../support';
import { pressButton } from '../support/account';
import { openTab } from '../support/community';

test.describe('with content', () => {
  test.use({ seeded: true });

  test('forum', async ({ backend, openDevice, t }) => {
    const device = await openDevice({ user: await backend.signInMember('member') });
    const { page } = device;
    const releaseThreads = await device.delayRoute('GET /threads');
    await openTab(page, t, 'Community');
    await expect(page.getByRole('progressbar').last()).toBeVisible();
    await captureScreen(page, 'loading');
    await releaseThreads();

    const card = page.getByRole('button', { name: /djon djon/ });
    await expect(card).toBeVisible();
    await captureScreen(page, 'community');

    await card.click();
    await expect(
      page.getByRole('button', { name: t('forum:comment.options') }).first(),
    ).toBeVisible();
    await captureScreen(page, 'thread');

    await device.setOffline(true);
    await page.getByRole('textbox', { name: t('forum:comment.label') }).fill('Mèsi pou adrès la!');
    await pressButton(page, t('common:actions.send'));
    await expect(page.getByText(t('common:errors.network'))).toBeVisible();
    await captureScreen(page, 'comment-failed');
  });

  test('members', async ({ backend, openDevice, t }) => {
    const { page } = await openDevice({ user: await backend.signInMember('member') });
    await openTab(page, t, 'Community');
    await pressButton(page, t('common:actions.seeAll'));
    const ownerRow = page.getByRole('button').filter({ hasText: 'Mirlande Joseph' });
    await expect(ownerRow).toBeVisible();
    await captureScreen(page, 'active-nearby');

    await ownerRow.click();
    await expect(page.getByRole('heading', { name: 'Mirlande Joseph' })).toBeVisible();
    await captureScreen(page, 'member-profile');

    await page.getByRole('button', { name: t('community:follows.followers') }).click();
    await expect(page.getByRole('button').filter({ hasText: 'Farah Célestin' })).toBeVisible();
    await captureScreen(page, 'followers');

    await pressButton(page, t('common:actions.back'));
    await pressButton(page, t('community:blocks.blockMember'));
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureScreen(page, 'block-confirmation');

    await pressButton(page, t('community:blocks.block'));
    await expect(page.getByRole('heading', { name: t('community:nearby.title') })).toBeVisible();
    await pressButton(page, t('common:actions.back'));
    await openTab(page, t, 'Profile');
    await pressButton(page, t('settings:title'));
    await pressButton(page, t('community:blocks.title'));
    await expect(page.getByText(t('community:blocks.unblock'), { exact: true })).toBeVisible();
    await captureScreen(page, 'blocked-members');
  });
});

test('empty, invalid and failed states', async ({ backend, openDevice, t }) => {
  await backend.createUser({ displayName: 'Nadège Louis', homeCity: 'Brooklyn, NY' });
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  const restoreThreads = await device.failRoute('GET /threads', 500);
  await openTab(page, t, 'Community');
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
  await captureScreen(page, 'error');

  await restoreThreads();
  await pressButton(page, t('common:actions.retry'));
  await expect(page.getByText(t('forum:empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');

  await page
    .getByRole('button', { name: t('forum:newThread') })
    .first()
    .click();
  const titleField = page.getByRole('textbox', { name: t('forum:form.title') });
  await titleField.fill('Lalo');
  await pressButton(page, t('forum:form.submit'));
  await expect(page.getByText(t('common:validation.tooShort', { count: 5 }))).toBeVisible();
  await captureScreen(page, 'new-thread-invalid');

  await titleField.fill('Ki kote m ka jwenn lalo?');
  await pressButton(page, t('forum:form.submit'));
  await expect(page.getByText(t('forum:comment.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'thread-without-comments');

  await pressButton(page, t('common:actions.back'));
  await pressButton(page, t('community:search.title'));
  await expect(page.getByText(t('community:search.promptTitle'))).toBeVisible();
  await captureScreen(page, 'member-search-prompt');

  await page.getByRole('searchbox').fill('nadege');
  await expect(page.getByText('Nadège Louis')).toBeVisible();
  await captureScreen(page, 'member-search');

  await backend.runSql("UPDATE users SET suspended_at = now() WHERE display_name = 'Nadège Louis'");
  await page.getByText('Nadège Louis').click();
  await expect(page.getByText(t('community:profile.gone'))).toBeVisible();
  await captureScreen(page, 'member-profile-gone');
});
