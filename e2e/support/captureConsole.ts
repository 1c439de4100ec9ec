import { expect } from '@playwright/test';

import { expectAccessible } from './capture';
import { desktopViewport, type StaffConsole } from './staffConsole';

async function switchLanguage({ page, serverUrl }: StaffConsole, language: string): Promise<void> {
  await page.context().addCookies([{ name: 'sanpoint_language', value: language, url: serverUrl }]);
  await page.reload();
}

/**
 * Writes the console's current page in every variant to build/screenshots/console/, and checks it
 * with axe-core. It reloads the page, which drops typed input and submits a refused form again.
 */
export async function captureConsolePage(staff: StaffConsole, name: string): Promise<void> {
  const { page } = staff;
  const save = (variantName: string) =>
    page.screenshot({
      path: `build/screenshots/console/${name}.${variantName}.png`,
      fullPage: true,
    });

  await page.waitForLoadState();
  await save('light-en');
  await expectAccessible(page, name);

  await switchLanguage(staff, 'ja');
  await page.emulateMedia({ colorScheme: 'dark' });
  await save('dark-ja');
  await expectAccessible(page, `${name} in dark mode`);

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 390, height: 844 });
  await save('narrow-ja');
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(pageWidth, `width of ${name}`).toBeLessThanOrEqual(390);

  await page.setViewportSize(desktopViewport);
  await switchLanguage(staff, 'en');
}
