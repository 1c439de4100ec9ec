import { allPermissionsGranted } from '../dev/standIns/phone';
import { expect, test } from './support/fixtures';
import { issueTransferCode, openMoreRow, readCode, submitCode } from './support/transfer';

test(
  'a transfer code moves the balance and history, and signs the old phone out',
  { tag: '@acceptance-10' },
  async ({ app: oldPhone, openPhone }) => {
    await oldPhone.installRegistered({ points: 520 });
    const code = await issueTransferCode(oldPhone);

    const newPhone = await openPhone();
    await newPhone.install({ permissions: allPermissionsGranted });
    await newPhone.press('Transfer from old phone');
    await submitCode(newPhone, code.toLowerCase());
    await newPhone.press('Go to Home');

    await expect(newPhone.getButton(/^520 points/)).toBeVisible();
    await newPhone.openTab('Points');
    await expect(newPhone.getText('Park walk')).toBeVisible();
    await expect(oldPhone.getText('This phone is signed out')).toBeVisible();
  },
);

test('a transfer whose response is lost finishes after a restart', async ({
  app: oldPhone,
  openPhone,
}) => {
  await oldPhone.installRegistered({ points: 520 });
  const code = await issueTransferCode(oldPhone);
  const newPhone = await openPhone();
  await newPhone.install({}, { 'app/preferences': { hasSeenPermissions: true } });
  await newPhone.press('Transfer from old phone');
  await newPhone.page.route('**/transfer/redeem', async route => {
    await route.fetch();
    await route.abort();
  });
  await submitCode(newPhone, code);
  await newPhone.getText('Connection needed').waitFor();

  await newPhone.page.unrouteAll();
  await newPhone.restart();
  await expect(newPhone.getButton(/^520 points/)).toBeVisible();
});

test("entering a phone's own code on it keeps the account", async ({ app }) => {
  await app.installRegistered({ points: 520 });
  const code = await issueTransferCode(app);
  await app.press('Back');
  await app.press(/^Enter a code/);
  await submitCode(app, code);
  await app.press('Replace account');
  await app.getButton(/^520 points/).waitFor();

  await app.restart();
  await expect(app.getButton(/^520 points/)).toBeVisible();
});

test('a token that an update lost is explained, and the recovery code restores the account', async ({
  app,
  page,
  server,
}) => {
  await app.installRegistered({ points: 520 });
  await openMoreRow(app, /^Recovery code/);
  await app.press('Create recovery code');
  const code = await readCode(app);

  await page.evaluate(() => localStorage.removeItem('secure/credentials'));
  await app.restart();
  await expect(app.getText('This phone lost its sign-in')).toBeVisible();
  await app.press('Enter a transfer or recovery code');
  await submitCode(app, code);

  await expect(app.getButton(/^520 points/)).toBeVisible();
  expect(await server.query('SELECT id FROM profiles')).toHaveLength(1);
});

test('deletion shows what is lost, and leaves nothing on the server or the phone', async ({
  app,
  page,
  server,
}) => {
  const { profile } = await app.installRegistered({ points: 520 });
  await openMoreRow(app, 'Delete account');
  await expect(app.getText('520 unspent points')).toBeVisible();
  await page.getByRole('checkbox').click();
  await app.press('Delete my account');
  await app.press('Delete for good');

  await expect(app.getButton('Get started')).toBeVisible();
  expect(await server.query('SELECT id FROM profiles')).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(profile.id);
});
