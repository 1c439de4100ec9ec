import { expect, test } from './support/fixtures';

test('an invited operator chooses a password and sees only daily work', async ({
  openConsole,
  server,
}) => {
  const manager = await openConsole('managerA');
  await manager.goto('/staff/new');
  await manager.page.getByLabel('Name', { exact: true }).fill('New Operator');
  await manager.page.getByLabel('Email address').fill('new@aoba.example');
  await manager.press('Send invitation');
  await expect(manager.getFlash()).toBeVisible();

  await server.runJob('send-staff-links');
  const operator = await openConsole();
  await operator.setPassword(await server.getLatestMailLink(), 'a long new password');

  const menu = operator.page.getByRole('navigation', { name: 'Menu' });
  await expect(menu.getByRole('link', { name: 'Events' })).toBeVisible();
  await expect(menu.getByRole('link', { name: 'Staff' })).toBeHidden();
});

test('declining a confirmation changes nothing', async ({ openConsole }) => {
  const manager = await openConsole('managerA');
  await manager.goto('/program/rewards');

  await manager.press('Retire');
  await manager.page.getByRole('dialog').getByRole('button', { name: 'Go back' }).click();

  await manager.page.reload();
  await expect(manager.page.getByText('In use')).toBeVisible();
});

test('a second submit is ignored while the first is in flight', async ({ openConsole }) => {
  const { page, serverUrl } = await openConsole('managerA');
  await page.goto(`${serverUrl}/console/account`);

  const preventedSubmits = await page
    .getByRole('button', { name: 'Save' })
    .evaluate((button: HTMLElement) => {
      const results: boolean[] = [];
      window.addEventListener('submit', event => results.push(event.defaultPrevented));
      button.click();
      button.click();
      return results;
    });

  expect(preventedSubmits).toEqual([false, true]);
});

test('leaving a form with typed text asks first', async ({ openConsole }) => {
  const manager = await openConsole('managerA');
  await manager.goto('/staff/new');
  const name = manager.page.getByLabel('Name', { exact: true });
  await name.click();
  await name.fill('Half typed');

  const declined = manager.page.waitForEvent('dialog').then(dialog => dialog.dismiss());
  await manager.page.close({ runBeforeUnload: true });
  await declined;

  await expect(name).toHaveValue('Half typed');
});

test("an admin's form saves to the municipality that its tab shows", async ({
  openConsole,
  server,
}) => {
  const admin = await openConsole('admin');
  await admin.goto('/program/districts');
  const otherTab = await admin.page.context().newPage();
  await otherTab.goto(admin.page.url());
  await otherTab.getByRole('button', { name: 'Minato Town' }).click();
  await otherTab.getByRole('button', { name: 'Minato Town', pressed: true }).waitFor();

  await admin.fillLocalized('New district', 'English', 'Lakeside');
  await admin.press('Add district');

  await expect(admin.page.getByRole('rowheader', { name: 'Lakeside' })).toBeVisible();
  expect(
    await server.query("SELECT municipality FROM districts WHERE name ->> 'en' = 'Lakeside'"),
  ).toEqual([{ municipality: 'A' }]);
});

test('the menu opens on a narrow screen', async ({ openConsole }) => {
  const { page } = await openConsole('operatorA');
  await page.setViewportSize({ width: 390, height: 844 });

  await page.getByRole('button', { name: 'Menu' }).click();
  await page
    .getByRole('navigation', { name: 'Menu' })
    .getByRole('link', { name: 'Notices' })
    .click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Notices');
});
