import assert from 'node:assert/strict';

import { createGroup } from '../../support/conversations';
import type { Deployment } from './Deployment';
import { NodeDevice } from './NodeDevice';
import { waitUntil } from './waitUntil';

/** Each writer keeps this many entries queued, so that a fault always finds frames in flight. */
const OUTBOX_DEPTH = 3;

/** Devices that share one group, and send, edit and delete in it as fast as the server allows. */
export class ChatLoad {
  readonly devices: NodeDevice[] = [];
  conversationId = '';
  private isWriting = false;
  private writerLoops: Promise<void>[] = [];

  constructor(private readonly deployment: Deployment) {}

  async connectDevices(deviceCount: number): Promise<void> {
    const creator = await this.deployment.createUser();
    const invitees = await Promise.all(
      Array.from({ length: deviceCount - 1 }, () => this.deployment.createUser()),
    );
    this.conversationId = await createGroup(creator, 'Load', invitees);

    for (const user of [creator, ...invitees]) {
      const device = new NodeDevice(user);
      this.devices.push(device);
      await device.start();
      device.client.openConversation(this.conversationId);
    }
    await waitUntil('every device is connected', () =>
      this.devices.every(({ state }) => state.isConnected),
    );
  }

  async disconnectDevices(): Promise<void> {
    this.isWriting = false;
    await Promise.all(this.devices.map((device) => device.stop()));
  }

  startWriting(writers = this.devices, padding = ''): void {
    this.isWriting = true;
    this.writerLoops = writers.map((device) => this.runWriterLoop(device, padding));
  }

  async stopWriting(): Promise<void> {
    this.isWriting = false;
    await Promise.all(this.writerLoops);
  }

  /** Resolves after `ackCount` further acks. */
  waitForAcks(ackCount: number): Promise<void> {
    const countAcks = () => this.devices.reduce((total, device) => total + device.ackCount, 0);
    const expectedCount = countAcks() + ackCount;
    return waitUntil(`${ackCount} further acks have arrived`, () => countAcks() >= expectedCount);
  }

  /**
   * Without a manual retry, every written message is in the database once, in its writer's
   * order, and every device shows exactly what the database holds.
   */
  async assertConvergence(): Promise<void> {
    const { devices, conversationId, deployment } = this;
    await waitUntil('every outbox is empty', () =>
      devices.every(({ state }) => state.outbox.length === 0),
    );
    const rows = await deployment.runSql<{ id: string; revision: number }>(
      'SELECT id, revision::int, state, text FROM messages ORDER BY sequence',
    );
    const lastRevision = Math.max(...rows.map(({ revision }) => revision));
    await waitUntil(`every device has revision ${lastRevision}`, () =>
      devices.every(
        ({ state }) => state.histories[conversationId]?.syncedRevision === lastRevision,
      ),
    );

    const storedIds = rows.map(({ id }) => id);
    assert.equal(storedIds.length, devices.flatMap(({ writtenIds }) => writtenIds).length);
    for (const device of devices) {
      const { writtenIds } = device;
      assert.deepEqual(
        storedIds.filter((id) => writtenIds.includes(id)),
        writtenIds,
      );
      const messages = await device.loadAllMessages(conversationId);
      assert.deepEqual(
        messages.map(({ id, revision, state, text }) => ({ id, revision, state, text })),
        rows,
      );
    }
  }

  private async runWriterLoop(device: NodeDevice, padding: string): Promise<void> {
    const { commands } = device.client;
    for (let writeCount = 1; this.isWriting; writeCount += 1) {
      const text = `${writeCount}${padding}`;
      const ownMessage = device
        .listMessages(this.conversationId)
        .findLast(({ senderId, state }) => senderId === device.user.id && state === 'sent');

      if (ownMessage && writeCount % 10 === 0) commands.deleteMessage(ownMessage);
      else if (ownMessage && writeCount % 10 === 6) commands.editMessage(ownMessage, { text });
      else await device.sendMessage(this.conversationId, text);

      await waitUntil(
        'the outbox has room',
        () => !this.isWriting || device.state.outbox.length < OUTBOX_DEPTH,
      );
    }
  }
}
