import { scanMemberCard } from './support/events';
import { expect, test } from './support/fixtures';

test('a scanned checkup is pending in the app until staff confirm it', async ({
  app,
  openConsole,
}) => {
  const { profile } = await app.installRegistered();
  await app.openTab('Points');
  const staff = await openConsole('operatorA');
  await staff.goto('/checkups/new');
  await scanMemberCard(staff, profile.participantNumber);
  await expect(app.getText('Pending')).toBeVisible();

  await staff.goto('/checkups');
  await staff.pressAndConfirm('Confirm');
  await expect(
    app.page.getByRole('group', { name: 'Balance, fiscal year 2026: 50 points' }),
  ).toBeVisible();
});

test('the next scan replaces a refused participant number', async ({ app, openConsole }) => {
  const { profile } = await app.installRegistered();
  const staff = await openConsole('operatorA');
  await staff.goto('/checkups/new');
  await scanMemberCard(staff, '00000000');
  await expect(staff.page.getByText('No participant has this number.')).toBeVisible();

  await scanMemberCard(staff, profile.participantNumber);
  await expect(staff.getFlash()).toContainText('Added for Walker');
});

test('an imported file is previewed, then confirmed in bulk', async ({ app, openConsole }) => {
  const { participantNumber } = (await app.installRegistered()).profile;
  const staff = await openConsole('operatorA');
  const content = `\ufeff参加者番号,種別,受診日\r\n${participantNumber},健診,2027/1/5\r\n${participantNumber},体組成,2027/1/5\r\n`;
  await staff.goto('/checkups/import');
  await staff.page
    .getByLabel('CSV file')
    .setInputFiles({ name: 'checkups.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  await staff.press('Preview');
  await expect(staff.page.getByText('2 entries, 60 points in total')).toBeVisible();
  await staff.press('Import as pending');
  await expect(staff.getFlash()).toContainText('2 entries are imported');
  await staff.page.waitForLoadState();

  await staff.page.getByLabel('Select all rows').check();
  await staff.pressAndConfirm('Confirm selected');
  await expect(app.getButton(/^60 points/)).toBeVisible();
});

test('a voided checkup earns nothing', async ({ app, openConsole, server }) => {
  const { profile } = await app.installRegistered();
  const staff = await openConsole('operatorA');
  await staff.goto('/checkups/new');
  await scanMemberCard(staff, profile.participantNumber);
  await staff.goto('/checkups');
  await staff.pressAndConfirm('Void');

  await expect(staff.getFlash()).toHaveText('1 entry is voided.');
  expect(await server.query('SELECT status FROM point_entries')).toEqual([{ status: 'void' }]);
});
