import { allPermissionsGranted } from '../dev/standIns/phone';
import { expect, test } from './support/fixtures';

const healthSamples = [{ time: '2027-01-14T10:00:00+09:00', steps: 6500 }];
const selectDays = 'SELECT date::text, steps FROM daily_activity';
const expectedDays = [{ date: '2027-01-14', steps: 6500 }];

test(
  "yesterday's 6,500 steps are stored and earn 3 points",
  { tag: '@acceptance-2' },
  async ({ app, server }) => {
    await app.installRegistered({ phone: { healthSamples } });
    await expect.poll(() => server.query(selectDays)).toEqual(expectedDays);

    await app.setTime('2027-01-16T08:00:00+09:00');
    await server.runJob('award-step-points');
    await app.restart();
    await app.openTab('Points');

    await expect(
      app.page.getByRole('group', { name: 'Balance, fiscal year 2026: 3 points' }),
    ).toBeVisible();
    await expect(app.getText('6,500 steps')).toBeVisible();
  },
);

test(
  'Home offers Settings when health consent is denied',
  { tag: '@acceptance-3' },
  async ({ app }) => {
    await app.installRegistered({
      phone: { permissions: { ...allPermissionsGranted, health: 'denied' } },
    });
    await app.press('Open Settings');
    await expect.poll(async () => (await app.getPhone()).settingsOpenCount).toBe(1);
  },
);

test('a database outage costs neither the account nor queued steps', async ({ app, server }) => {
  await app.installRegistered();
  await expect(app.getButton(/^0 points/)).toBeVisible();
  await server.setDatabaseAvailable(false);
  const refusedUpload = app.page.waitForResponse(
    response => response.request().method() === 'PUT' && response.url().endsWith('/activity'),
  );
  await app.setPhone({ healthSamples, isForeground: false });
  expect((await refusedUpload).status()).toBe(503);

  await app.setPhone({ healthSamples: [] });
  await server.setDatabaseAvailable(true);
  await app.restart();

  await expect.poll(() => server.query(selectDays)).toEqual(expectedDays);
});

test.describe(() => {
  // Chromium allows one time zone override per page.
  test.use({ timezoneId: '' });

  test("a change of the phone's time zone counts a day once", async ({ app, page, server }) => {
    const { profile } = await app.installRegistered({
      phone: { healthSamples: [{ time: '2027-01-14T10:00:00+09:00', steps: 6000 }] },
    });
    const devTools = await page.context().newCDPSession(page);
    for (const timezoneId of ['Asia/Tokyo', 'Pacific/Honolulu', 'Asia/Tokyo']) {
      await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
      await page.evaluate(() => window.preview.services.session.getAccount()?.synchronize());
      await server.runJob('award-step-points');
    }

    expect(await server.query(selectDays)).toEqual([{ date: '2027-01-14', steps: 6000 }]);
    expect(
      await server.query('SELECT amount FROM point_entries WHERE profile_id = $1', [profile.id]),
    ).toEqual([{ amount: 3 }]);
  });
});

test('with a warm cache Home shows the balance while the server does not answer', async ({
  app,
  page,
  server,
}) => {
  await app.installRegistered({ points: 520 });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('balance'));
  await page.route(`${server.url}/**`, () => {});
  await app.restart();

  await expect(app.getButton(/^520 points/)).toBeVisible({ timeout: 10_000 });
});
