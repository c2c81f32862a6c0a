import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';

import { ROOT_DIRECTORY } from '../../dev/paths';
import { uploadFile } from '../../dev/seed/uploads';
import { ChatLoad } from './support/ChatLoad';
import { Deployment } from './support/Deployment';
import { waitUntil } from './support/waitUntil';

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'assets/mark-tile.png');
const DEVICE_COUNT = 5;
const FAULT_COUNT = 3;
const ACKS_BETWEEN_FAULTS = 50;

// 16 kB a message, so that a few hundred fill the kernel's buffers and the server's queue.
const LARGE_MESSAGE_PADDING = '🎺'.repeat(3_900);

let deployment: Deployment;
let load: ChatLoad;

beforeEach(async () => {
  deployment = new Deployment();
  load = new ChatLoad(deployment);
  await deployment.start();
});

afterEach(async () => {
  await load.disconnectDevices();
  await deployment.stop();
});

async function injectFaultsUnderLoad(injectFault: () => Promise<void>): Promise<void> {
  await load.connectDevices(DEVICE_COUNT);
  load.startWriting();
  for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex += 1) {
    await load.waitForAcks(ACKS_BETWEEN_FAULTS);
    await injectFault();
  }
  await load.waitForAcks(ACKS_BETWEEN_FAULTS);
  await load.stopWriting();
}

test('no message is lost or duplicated when the server is killed', async () => {
  await injectFaultsUnderLoad(() => deployment.crashServer());

  await load.assertConvergence();
});

test('the server recovers when its database connections are terminated', async () => {
  await injectFaultsUnderLoad(async () => {
    assert.notEqual(await deployment.terminateDatabaseConnections(), 0);
  });

  await load.assertConvergence();
});

test('a stalled reader blocks nobody, is disconnected and catches up', async () => {
  await load.connectDevices(3);
  const [reader, ...writers] = load.devices;
  await deployment.waitForOnlineState(reader!.user.id, true);
  const endStall = reader!.socketProxy.stallConnections();

  load.startWriting(writers, LARGE_MESSAGE_PADDING);
  await deployment.waitForOnlineState(reader!.user.id, false);
  await load.waitForAcks(ACKS_BETWEEN_FAULTS);
  await load.stopWriting();
  endStall();

  await load.assertConvergence();
  assert.deepEqual(
    writers.map(({ connectionCount }) => connectionCount),
    [1, 1],
  );
});

test('an upload is refused with a clear error while the object store is down', async () => {
  const user = await deployment.createUser();
  await deployment.breakObjectStore();

  const upload = uploadFile(user, 'chat_image', await readFile(PHOTO_PATH));

  await assert.rejects(upload, /503: .*"code":"unavailable"/);
});

test('a photo message waits for the object store, then arrives whole', async () => {
  await load.connectDevices(2);
  const [writer, reader] = load.devices;
  const repairObjectStore = await deployment.breakObjectStore();

  await writer!.sendMessage(load.conversationId, 'Gade sa', [PHOTO_PATH]);
  await waitUntil(
    'the upload is retried',
    async () => (await deployment.runSql('SELECT 1 FROM uploads')).length > 1,
  );
  assert.deepEqual(await deployment.runSql('SELECT 1 FROM messages'), []);
  await repairObjectStore();

  await load.assertConvergence();
  const { apiUrl, accessToken } = reader!.user;
  const imageUrl = apiUrl + reader!.listMessages(load.conversationId)[0]?.images[0]?.url;
  const response = await fetch(imageUrl, { headers: { Authorization: `Bearer ${accessToken}` } });
  assert.equal(response.headers.get('content-type'), 'image/jpeg');
});

test('mail is delayed while the mail server is down, then sent once', async () => {
  const listMailJobs = () => deployment.runSql("SELECT 1 FROM jobs WHERE kind = 'send_mail'");
  const user = await deployment.createUser();
  await waitUntil('a delivery has failed', () => deployment.mailProxy.refusalCount > 0);

  deployment.connectMailServer();
  await waitUntil('the mail job is done', async () => (await listMailJobs()).length === 0);

  const recipients = deployment.backend.inbox.messages.flatMap((mail) => mail.recipients);
  assert.deepEqual(recipients, [user.email]);
});
