import { confirmExchange, openExchange, previewGiftCodeFile } from './support/exchanges';
import { expect, test } from './support/fixtures';

test(
  'one unit from a balance of 520 leaves 20',
  { tag: '@acceptance-6' },
  async ({ app, page }) => {
    await app.installRegistered({ municipality: 'A', points: 520 });
    await openExchange(app);
    await expect(page.getByRole('radio')).toHaveText([/^Cashless gift code/]);

    await confirmExchange(app);
    await app.press('Back');
    await expect(
      page.getByRole('group', { name: 'Balance, fiscal year 2026: 20 points' }),
    ).toBeVisible();
  },
);

test('a balance of 400 cannot be exchanged', { tag: '@acceptance-7' }, async ({ app }) => {
  await app.installRegistered({ points: 400 });
  await openExchange(app);
  await expect(app.getButton('Not enough points')).toBeDisabled();
});

test("an imported code goes from the console to the resident's screen", async ({
  app,
  openConsole,
}) => {
  await app.installRegistered({ points: 520 });
  await openExchange(app);
  await confirmExchange(app);

  const staff = await openConsole('operatorA');
  await previewGiftCodeFile(
    staff,
    '\ufeffJanuary\r\n\r\nCode;Expiry date\r\n0012-3456-7890;2028/3/31\r\n',
  );
  await staff.press('Import 1 code');
  await expect(staff.getFlash()).toHaveText('Imported 1 code.');
  await staff.goto('/exchanges');
  await staff.follow('Review');
  await staff.pressAndConfirm('Fulfil from stock');

  await expect(app.getText('0012-3456-7890')).toBeVisible();
  await expect(app.getText('Use by 31 March 2028')).toBeVisible();
});

test('serial numbers typed for selected exchanges reach the resident', async ({
  app,
  page,
  openConsole,
}) => {
  await app.installRegistered({ municipality: 'B', points: 1000 });
  await openExchange(app);
  await page.getByRole('radio', { name: /Local shopping voucher/ }).click();
  await app.press('One more');
  await confirmExchange(app);

  const staff = await openConsole('operatorB');
  await staff.goto('/exchanges');
  await staff.page.getByLabel('Select all rows').check();
  await staff.press('Type codes');
  await staff.page.getByLabel('Serial number').first().fill('０００４１');
  await staff.page.getByLabel('Serial number').last().fill('00042');
  await staff.pressAndConfirm('Fulfil');

  await expect(app.getText(/^0004\d$/)).toHaveText(['00041', '00042']);
});

test('a rejection shows its reason and returns the points', async ({ app, page, openConsole }) => {
  await app.installRegistered({ points: 520 });
  await openExchange(app);
  await confirmExchange(app);

  const staff = await openConsole('operatorA');
  await staff.goto('/exchanges');
  await staff.follow('Review');
  await staff.page.getByLabel('Reason').fill('You asked us to cancel.');
  await staff.pressAndConfirm('Reject and refund');

  await expect(app.getText('You asked us to cancel.')).toBeVisible();
  await app.press('Back');
  await expect(
    page.getByRole('group', { name: 'Balance, fiscal year 2026: 520 points' }),
  ).toBeVisible();
});

test('a retry after a lost response deducts once', async ({ app, page, server }) => {
  await app.installRegistered({ points: 1020 });
  await openExchange(app);
  await page.route(
    `${server.url}/exchanges`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await confirmExchange(app);

  await app.press('Back');
  await expect(
    page.getByRole('group', { name: 'Balance, fiscal year 2026: 520 points' }),
  ).toBeVisible();
});
