import { expect, type Page, type WebSocketRoute } from '@playwright/test';

import { runCommand } from './commands';

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: 'Write a message' });
}

export function getSendButton(page: Page) {
  return page.getByRole('button', { name: 'Send', exact: true });
}

export function getBubbles(page: Page) {
  return page.getByTestId('message-bubble');
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await getMessageInput(page).fill(body);
  await getSendButton(page).click();
  await expect(getMessageInput(page)).toHaveValue('');
}

/** Extends a thread that has a message. The added ones read "Message 2", "Message 3" and so on. */
export async function createLongThread(responseId: string, messageCount: number): Promise<void> {
  await runCommand('create_long_thread', '--response', responseId, '--count', `${messageCount}`);
}

/** Breaks the app's WebSocket while HTTP keeps working. Call `attach` before the app loads. */
export function createSocketSwitch() {
  const sockets: WebSocketRoute[] = [];
  let isDown = false;
  return {
    attach: (page: Page) =>
      page.routeWebSocket('**/ws', async (socket) => {
        if (isDown) return socket.close();
        sockets.push(socket);
        socket.connectToServer();
      }),
    async disconnect() {
      isDown = true;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    restore() {
      isDown = false;
    },
  };
}
