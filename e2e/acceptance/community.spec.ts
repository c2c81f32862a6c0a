import { expect, openTab, readBody, test } from '../support';
import { pressButton } from '../support/account';

test('check 10: a member appears in Active nearby only after turning visibility on', async ({
  backend,
  openDevice,
  t,
}) => {
  const userA = await backend.createUser({ displayName: 'Nadège Louis', homeCity: 'Brooklyn, NY' });
  const userB = await backend.createUser({ homeCity: 'Newark, NJ' });
  const deviceB = await openDevice({ user: userB });
  await openTab(deviceB.page, t, 'Community');
  await expect(deviceB.page.getByText(t('community:nearby.emptyTitle'))).toBeVisible();

  const { page } = await openDevice({ user: userA });
  await openTab(page, t, 'Profile');
  await pressButton(page, t('settings:title'));
  await page.getByRole('switch', { name: 'Chat visibility', checked: false }).click();
  await expect.poll(async () => (await readBody(userA.api.GET('/me'))).chatVisible).toBe(true);

  await deviceB.restart();
  await openTab(deviceB.page, t, 'Community');
  await expect(deviceB.page.getByRole('button', { name: 'Nadège Louis' })).toBeVisible();
});

test('a member starts a discussion and comments on it', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.createUser() });
  await openTab(page, t, 'Community');
  await page
    .getByRole('button', { name: t('forum:newThread') })
    .first()
    .click();
  await page.getByRole('textbox', { name: t('forum:form.title') }).fill('Ki kote m ka jwenn lalo?');
  await pressButton(page, t('forum:form.submit'));

  await page.getByRole('textbox', { name: t('forum:comment.label') }).fill('M jwenn li!');
  await pressButton(page, t('common:actions.send'));
  await pressButton(page, t('common:actions.back'));

  await expect(
    page.getByRole('button', { name: 'Ki kote m ka jwenn lalo?, 1 comment' }),
  ).toBeVisible();
});

test('after a double tap on a thread, one Back returns to the same scroll position', async ({
  backend,
  openDevice,
  t,
}) => {
  const user = await backend.createUser();
  for (let index = 0; index < 9; index++) {
    await user.api.POST('/threads', { body: { title: `Thread ${index}`, body: 'Bonjou' } });
  }
  const { page } = await openDevice({ user });
  await openTab(page, t, 'Community');
  const card = page.getByRole('button', { name: 'Thread 4' });
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const expectedBox = await card.boundingBox();

  await card.evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await pressButton(page, t('common:actions.back'));

  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test('a blocked member leaves search and can be unblocked in Settings', async ({
  backend,
  openDevice,
  t,
}) => {
  const name = 'Nadège Louis';
  await backend.createUser({ displayName: name });
  const { page } = await openDevice({ user: await backend.createUser() });
  await openTab(page, t, 'Community');
  await page
    .getByRole('button', { name: t('community:search.title') })
    .first()
    .click();
  await page.getByRole('searchbox').fill('nadege');
  await pressButton(page, name);

  await pressButton(page, t('community:blocks.blockMember'));
  await pressButton(page, t('community:blocks.block'));

  await expect(page.getByText(t('community:search.emptyTitle'))).toBeVisible();
  await pressButton(page, t('common:actions.back'));
  await openTab(page, t, 'Profile');
  await pressButton(page, t('settings:title'));
  await pressButton(page, t('community:blocks.title'));
  await pressButton(page, t('community:blocks.unblockUser', { name }));
  await pressButton(page, t('community:blocks.unblock'));
  await expect(page.getByText(t('community:blocks.emptyTitle'))).toBeVisible();
});

test('an author deletes a comment', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser();
  const body = { title: 'Kou kreyòl', body: '' };
  const { id } = await readBody(user.api.POST('/threads', { body }));
  await user.api.POST('/threads/{id}/comments', { params: { path: { id } }, body: { text: 'Wi' } });
  const { page } = await openDevice({ user });
  await openTab(page, t, 'Community');
  await page.getByRole('button', { name: body.title }).click();

  await pressButton(page, t('forum:comment.options'));
  await page.getByRole('menuitem', { name: t('common:actions.delete') }).click();
  await pressButton(page, t('common:actions.delete'));

  await expect(page.getByRole('heading', { name: t('forum:comment.emptyTitle') })).toBeVisible();
});
