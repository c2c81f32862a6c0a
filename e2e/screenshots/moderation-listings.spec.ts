import { captureLoadStates, captureScreen, test } from '../support';
import { captureState } from '../support/captureState';
import { openQueue, pressFirstButton, selectSection } from '../support/moderation';

test.use({ seeded: true });

test('pending listings', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.signInMember('moderator') });
  const { page } = device;
  await openQueue(page, t);

  await captureLoadStates(device, t, {
    name: 'listings',
    endpoint: 'GET /moderation/listings',
    openScreen: () => selectSection(page, t, 'listings'),
  });
  const reviewButton = page.getByText(t('moderation:preview.open'), { exact: true }).first();
  await captureState(page, 'listings', reviewButton);

  await captureLoadStates(device, t, {
    name: 'preview',
    endpoint: 'GET /moderation/listings/*',
    openScreen: () => reviewButton.click(),
  });
  await captureState(page, 'preview', t('moderation:preview.notice'));

  await pressFirstButton(page, t('moderation:actions.reject'));
  await pressFirstButton(page, t('moderation:rejection.submit'));
  await captureState(page, 'rejection-invalid', t('common:validation.required'));

  await device.delayRoute('POST /moderation/listings/*/reject');
  await pressFirstButton(page, t('moderation:rejection.incomplete.label'));
  await pressFirstButton(page, t('moderation:rejection.submit'));
  await captureScreen(page, 'rejection-submitting');
});

test('verification requests', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.signInMember('moderator') });
  const { page } = device;
  await openQueue(page, t);

  await captureLoadStates(device, t, {
    name: 'verification',
    endpoint: 'GET /moderation/verification-requests',
    openScreen: () => selectSection(page, t, 'verificationRequests'),
  });
  await captureState(page, 'verification', t('moderation:actions.approve'));

  await pressFirstButton(page, t('moderation:verification.openImage'));
  await captureState(page, 'verification-document', page.getByRole('dialog').locator('img'));
  await pressFirstButton(page.getByRole('dialog'), t('common:actions.close'));

  await pressFirstButton(page, t('moderation:actions.approve'));
  await captureState(page, 'verification-confirmation', page.getByRole('alertdialog'));
});
