import { createListing } from '../../dev/seed/directory';
import { captureLoadStates, test } from '../support';
import { captureState } from '../support/captureState';
import { getButton } from '../support/directory';
import {
  BUSINESS_ADDRESS,
  BUSINESS_NAME,
  chooseProofDocument,
  openMyListings,
} from '../support/listingEditor';

test('a request from the form to its decision', async ({ backend, openDevice, t }) => {
  const owner = await backend.createUser();
  await createListing(owner, { name: BUSINESS_NAME, address: BUSINESS_ADDRESS });
  const device = await openDevice({ user: owner });
  const { page } = device;
  const openButton = getButton(page, t('listings:detail.requestVerification'));
  const submitButton = getButton(page, t('verification:submit'));
  await openMyListings(page, t);

  await captureLoadStates(device, t, {
    name: 'form',
    endpoint: 'GET /listings/*/verification-requests',
    openScreen: () => openButton.click(),
  });
  await captureState(page, 'form', t('verification:introTitle'));
  await submitButton.click();
  await captureState(page, 'invalid', t('verification:proof.required'));

  await chooseProofDocument(page, t);
  const restoreUpload = await device.failRoute('POST /uploads');
  const releaseUpload = await device.delayRoute('POST /uploads');
  await submitButton.click();
  await captureState(page, 'submitting', page.getByRole('progressbar'));
  await releaseUpload();
  await captureState(page, 'failed', t('common:errors.network'));
  await restoreUpload();
  await submitButton.click();
  await captureState(page, 'pending', t('verification:pendingTitle'));

  for (const [status, expectedText] of [
    ['rejected', t('verification:rejected')],
    ['approved', t('verification:approvedTitle')],
  ] as const) {
    await backend.runSql(
      "UPDATE verification_requests SET status = $1, document_id = NULL, rejection_reason = 'The name is cut off.'",
      [status],
    );
    await getButton(page, t('common:actions.back')).click();
    await openButton.click();
    await captureState(page, status, expectedText);
  }
});
