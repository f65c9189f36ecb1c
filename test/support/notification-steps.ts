import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import type { Page } from '@playwright/test';
import { button, expect } from './browser';
import { openJob } from './job-steps';

/** Notes each of the browser's real notifications that the page raises from now on. */
export async function watchNotifications(page: Page) {
  await page.evaluate(() => {
    window.raised = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, given) => (window.raised[window.raised.length] = new Real(...given)),
    });
  });
  return {
    texts: () => page.evaluate(() => window.raised.map(({ title, body }) => `${title}: ${body}`)),
    tapLast: () => page.evaluate(() => window.raised.at(-1).dispatchEvent(new Event('click'))),
  };
}

export const bell = (page: Page) => button(page, /^Notifications/);

/** Approves a recommendation as a work order, and returns to the list of jobs. */
export async function issueWorkOrder(page: Page, title: string) {
  await openJob(page, title);
  await button(page, 'Approve to work order').click();
  await expect(button(page, 'Approve to work order')).toBeHidden();
  await button(page, 'Back').click();
}

/** Stands in front of a backend, and can cut its live sockets while ordinary requests still get through. */
export async function startSocketCutter(backendUrl: string) {
  const [open, live] = [new Set<Socket>(), new Set<Socket>()];
  const state = { cut: false, refused: 0 };
  const server = createServer((near) => {
    const far = connect(Number(new URL(backendUrl).port), '127.0.0.1');
    open.add(near);
    for (const end of [near, far]) end.on('error', () => {}).on('close', () => [near.destroy(), far.destroy()]);
    far.pipe(near);
    near.on('data', (bytes) => {
      if (bytes.toString('latin1').startsWith('GET /live ')) live.add(near);
      if (!state.cut || !live.has(near)) return void far.write(bytes);
      state.refused += 1;
      near.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    refused: () => state.refused,
    cut() {
      state.cut = true;
      live.forEach((socket) => socket.destroy());
    },
    restore: () => void (state.cut = false),
    stop() {
      open.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}
