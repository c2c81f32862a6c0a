import { expect, type Locator, type Page } from '@playwright/test';

import { openTab } from './openTab';
import type { Translate } from './translator';

/** The chat screens of one device. */
export class ChatPage {
  readonly composer: Locator;
  readonly messageList: Locator;

  constructor(
    readonly page: Page,
    private readonly t: Translate,
  ) {
    this.composer = page.getByRole('textbox', { name: t('chat:composer.label'), exact: true });
    this.messageList = page.getByTestId('message-list');
  }

  getButton(key: string, values?: Record<string, unknown>): Locator {
    return this.page.getByRole('button', { name: this.t(key, values), exact: true });
  }

  getRow(name: string): Locator {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(name, { exact: true }) });
  }

  getBubble(text: string): Locator {
    return this.page.getByTestId('message-bubble').filter({ hasText: text });
  }

  /** Matches while the user's message `text` has `status`. */
  getStatus(text: string, status: 'sending' | 'failed' | 'sent' | 'read'): Locator {
    return this.getBubble(text).getByLabel(
      new RegExp(`, ${this.t(`chat:message.status.${status}`)}$`),
    );
  }

  async openMessages(): Promise<void> {
    await openTab(this.page, this.t, 'Messages');
  }

  async openChat(name: string): Promise<void> {
    await this.openMessages();
    await this.getRow(name).click();
  }

  async goBack(): Promise<void> {
    await this.getButton('common:actions.back').click();
  }

  async sendMessage(text: string): Promise<void> {
    await this.composer.fill(text);
    await this.getButton('common:actions.send').click();
  }

  /** Presses and holds the bottom right corner of `target`, which no photo or link covers. */
  async openMenu(target: Locator): Promise<void> {
    const { width, height } = (await target.boundingBox())!;
    await target.hover({ position: { x: width - 20, y: height - 12 } });
    await this.page.mouse.down();
    await expect(this.page.getByRole('dialog')).toBeVisible();
    await this.page.mouse.up();
  }

  async selectAction(text: string, actionKey: string): Promise<void> {
    await this.openMenu(this.getBubble(text));
    await this.getButton(actionKey).click();
  }

  async swipeRight(text: string): Promise<void> {
    const bubble = this.getBubble(text);
    await bubble.hover({ position: { x: 30, y: 4 } });
    const { x, y } = (await bubble.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + 180, y + 4, { steps: 4 });
    await this.page.mouse.up();
  }
}
