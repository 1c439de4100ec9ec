import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { PreviewApp } from './previewApp';
import { desktopViewport, StaffConsole, staffLogins, type StaffLogin } from './staffConsole';
import { TestServer } from './testServer';

interface Fixtures {
  /** What the server's new database holds. Change it with test.use. */
  data: 'program' | 'demo';
  server: TestServer;
  app: PreviewApp;
  /** Opens another phone with its own storage. */
  openPhone(): Promise<PreviewApp>;
  /** Opens a desktop browser of its own on the console, signed in when login is given. */
  openConsole(login?: StaffLogin): Promise<StaffConsole>;
}

function collectPageErrors(page: Page, errors: Error[]): Page {
  return page.on('pageerror', error => errors.push(error));
}

export const test = base.extend<Fixtures>({
  data: ['program', { option: true }],

  server: async ({ data }, provide) => {
    const server = await new TestServer().start(data);
    await provide(server);
    await server.stop();
    await server.dropDatabase();
  },

  app: async ({ page, server }, provide) => {
    const errors: Error[] = [];
    await provide(new PreviewApp(collectPageErrors(page, errors), server));
    expect(errors).toEqual([]);
  },

  openPhone: async ({ browser, server }, provide) => {
    const errors: Error[] = [];
    const pages: Page[] = [];
    await provide(async () => {
      const page = collectPageErrors(await browser.newPage(), errors);
      pages.push(page);
      return new PreviewApp(page, server);
    });
    await Promise.all(pages.map(page => page.close()));
    expect(errors).toEqual([]);
  },

  openConsole: async ({ browser, server }, provide) => {
    const errors: Error[] = [];
    const contexts: BrowserContext[] = [];
    await provide(async login => {
      const context = await browser.newContext({ viewport: desktopViewport });
      contexts.push(context);
      const staff = new StaffConsole(
        collectPageErrors(await context.newPage(), errors),
        server.url,
      );
      if (login) {
        await staff.signIn(staffLogins[login]);
      }
      return staff;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
