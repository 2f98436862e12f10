/** Each browser test gets its own server, and as many phones as it opens. */
import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';
import { savedSession } from './savedSession';
import type { Member } from '../../server/test/support/client';
import { startServer, type TestServer } from '../../server/test/support/server';
import { PHONE } from './browser';

interface PhoneOptions extends BrowserContextOptions {
  /** Where to start. Null opens nothing, for a test that prepares the page first. */
  path?: string | null;
}

interface Fixtures {
  server: TestServer;
  /** Opens a phone-sized browser, signed in as `member` if one is given. */
  phone(member?: Member, options?: PhoneOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's needs from its first parameter.
  server: async ({ browserName: _ }, provide) => {
    const server = await startServer();
    await provide(server);
    await server.stop();
  },

  phone: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provide(async (member, { path = '/app/', ...options } = {}) => {
      const localStorage = Object.entries(member ? savedSession(member) : {}).map(([name, value]) => ({
        name,
        value,
      }));
      const context = await browser.newContext({
        ...PHONE,
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('request', (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1[:/])/.test(request.url()))
          problems.push(`Left the machine: ${request.url()}`);
      });
      context.on('weberror', (failure) => problems.push(`Uncaught: ${failure.error().stack}`));
      context.on('console', (message) => {
        if (/Content.Security.Policy/i.test(message.text())) problems.push(message.text());
      });
      const page = await context.newPage();
      if (path !== null) await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

export { expect };

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Filling waits until a finger could reach the field. Playwright alone types while a closing sheet holds the focus. */
export function field(page: Page, name: string | RegExp) {
  const find = () => page.getByRole('textbox', { name, exact: true });
  async function fill(value: string) {
    await find().click({ trial: true });
    await find().fill(value);
  }
  return Object.assign(find(), { fill });
}

/** Text on the screen in front; covered screens stay in the page. */
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
