import fc from 'fast-check';

import { CONVERSATION_ID, OWN_USER, PEER_USER } from '@/testing/builders/chat';
import { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { FakeDevice } from '@/testing/chat/FakeDevice';

import { summarizeMessage } from './history';

const SEED = Number(process.env.FAST_CHECK_SEED ?? 1804);
const RUN_COUNT = Number(process.env.FAST_CHECK_RUN_COUNT ?? 60);
const MAX_DELAY_MS = 15_000;
const SETTLE_MS = 60_000;

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom('send', 'reply', 'edit', 'edit', 'delete') },
    { weight: 1, arbitrary: fc.constantFrom('loadOlder', 'loadOlder', 'disconnect', 'restart') },
  ),
  deviceIndex: fc.nat(2),
  messageIndex: fc.nat(20),
  pauseMs: fc.nat(3_000),
});

/** The delay of each copy of one frame: none drops it, and several duplicate it. */
const faultArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(fc.nat(500)) },
  { weight: 2, arbitrary: fc.array(fc.nat(MAX_DELAY_MS), { maxLength: 2 }) },
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Each frame and each HTTP response consumes one fault. Without faults, the network is perfect. */
async function createNetwork(faults: number[][]) {
  const server = new FakeChatServer();
  server.log.pageSize = 3;
  server.log.seedMessages(8);
  server.transmitFrame = (deliver) =>
    (faults.shift() ?? [0]).forEach((delayMs) => setTimeout(deliver, delayMs));

  const devices = [OWN_USER, PEER_USER, PEER_USER].map((user) => new FakeDevice(server, user));
  for (const device of devices) {
    await device.launch();
    device.waitForResponse = async () => {
      const [delayMs] = faults.shift() ?? [0];
      if (delayMs === undefined) throw new Error('the response was dropped');
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    };
  }
  return { server, devices };
}

/** Resolves to the id of the message that the step sent, if any. */
async function runStep(device: FakeDevice, step: Step, text: string): Promise<string | undefined> {
  const { client, messages, user } = device;
  const quotedMessage = messages[step.messageIndex % messages.length];
  const ownMessages = messages.filter(
    ({ senderId, state }) => senderId === user.id && state === 'sent',
  );
  const ownMessage = ownMessages[step.messageIndex % ownMessages.length];

  if (step.action === 'edit' && ownMessage) client.commands.editMessage(ownMessage, { text });
  if (step.action === 'delete' && ownMessage) client.commands.deleteMessage(ownMessage);
  if (step.action === 'loadOlder') client.history.loadOlderPage(CONVERSATION_ID).catch(() => null);
  if (step.action === 'disconnect') client.socket.reconnect();
  if (step.action === 'restart') await device.launch();
  if (step.action !== 'send' && step.action !== 'reply') return undefined;

  const replyTo = step.action === 'reply' && quotedMessage ? summarizeMessage(quotedMessage) : null;
  await device.sendMessage(text, { replyTo });
  return device.state.outbox.at(-1)?.id;
}

/** Retries what failed, reconnects, and scrolls to the first message, as a user would. */
async function recoverDevice({ client, state }: FakeDevice): Promise<void> {
  state.outbox.forEach(({ id }) => client.outbox.retryEntry(id));
  client.socket.reconnect();
  while (client.store.getState().histories[CONVERSATION_ID]?.olderCursor) {
    await client.history.loadOlderPage(CONVERSATION_ID);
  }
}

async function runScenario(steps: Step[], faults: number[][]) {
  const remainingFaults = [...faults];
  const { server, devices } = await createNetwork(remainingFaults);
  const sentIdsByDevice = devices.map((): string[] => []);

  for (const [stepIndex, step] of steps.entries()) {
    const sentId = await runStep(devices[step.deviceIndex]!, step, `Step ${stepIndex}`);
    if (sentId) sentIdsByDevice[step.deviceIndex]!.push(sentId);
    await jest.advanceTimersByTimeAsync(step.pauseMs);
  }

  remainingFaults.length = 0;
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  await Promise.all([...devices.map(recoverDevice), jest.advanceTimersByTimeAsync(SETTLE_MS)]);
  devices.forEach(({ client }) => client.stop());
  return { serverMessages: server.log.listMessages(), devices, sentIdsByDevice };
}

test('every device converges when frames are dropped, delayed and duplicated', async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 200, size: 'max' }),
    async (steps, faults) => {
      const { serverMessages, devices, sentIdsByDevice } = await runScenario(steps, faults);

      const serverIds = serverMessages.map(({ id }) => id);
      for (const sentIds of sentIdsByDevice) {
        expect(serverIds.filter((id) => sentIds.includes(id))).toEqual(sentIds);
      }
      for (const device of devices) expect(device.messages).toEqual(serverMessages);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
