import { scripts } from '../dev/gps/scripts';
import { expect, test } from './support/fixtures';
import { playFixes } from './support/gps';

test('a resident walks in a mall that staff have just added', async ({
  app,
  server,
  openConsole,
}) => {
  await app.installRegistered();
  await app.press('Mall walking');
  await expect(app.getText('No malls yet')).toBeVisible();

  const staff = await openConsole('managerA');
  await staff.goto('/malls/new');
  await staff.fillLocalized('Name', 'English', 'Station Mall');
  await staff.page.getByLabel('Location').fill('35.7005, 139.4912');
  await staff.press('Save');

  await app.press('Join this program');
  await expect(app.getText('Finding your location')).toBeVisible();
  await playFixes(app, scripts.insideMall.slice(0, 1));
  await app.press('Start walking');
  await playFixes(app, scripts.leavingMall.slice(0, 200));

  await expect(app.getText('Your walk ended because you left the mall.')).toBeVisible();
  await expect.poll(() => server.query('SELECT kind FROM walks')).toEqual([{ kind: 'mall' }]);
});
