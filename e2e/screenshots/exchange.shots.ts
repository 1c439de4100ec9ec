import { captureScreen } from '../support/capture';
import { captureConsolePage } from '../support/captureConsole';
import { confirmExchange, openExchange, previewGiftCodeFile } from '../support/exchanges';
import { test } from '../support/fixtures';

test('exchange without enough points', async ({ app, page }) => {
  await app.installRegistered({ points: 400 });
  await openExchange(app);
  await captureScreen(page, 'exchange-not-enough-points');
  await app.press('Back');
  await app.press('My exchanges and codes');
  await app.getText('No exchanges yet').waitFor();
  await captureScreen(page, 'exchanges-empty');
});

test('exchange from request to code', async ({ app, page, server, openConsole }) => {
  await app.installRegistered({ municipality: 'B', points: 1020 });
  await openExchange(app);
  await captureScreen(page, 'exchange');
  await app.setPhone({ isOnline: false });
  await captureScreen(page, 'exchange-offline');
  await app.setPhone({ isOnline: true });
  await app.press('Exchange 500 points');
  await captureScreen(page, 'exchange-confirmation');
  await page.route(`${server.url}/exchanges`, route => route.abort());
  await app.press('Confirm exchange');
  await app.getButton('Check again').waitFor();
  await captureScreen(page, 'exchange-unconfirmed');
  await page.unrouteAll();
  await app.press('Check again');
  await app.getText('How to use it').waitFor();
  await app.getText('Your request was received').waitFor({ state: 'hidden' });
  await captureScreen(page, 'exchange-requested');

  const staff = await openConsole('managerB');
  await previewGiftCodeFile(staff, 'code,expires_on\n7KQ2-M9XA-44HT-0OL1,2028-03-31\n');
  await staff.press('Import 1 code');
  await staff.getFlash().waitFor();
  await staff.goto('/exchanges');
  await staff.follow('Review');
  await staff.pressAndConfirm('Fulfil from stock');
  await app.getButton('Copy').waitFor();
  await captureScreen(page, 'exchange-fulfilled');

  await app.press('Back');
  await openExchange(app);
  await confirmExchange(app);
  await staff.goto('/exchanges');
  await staff.follow('Review');
  await staff.page.getByLabel('Reason').fill('You asked us by phone to cancel this request.');
  await staff.pressAndConfirm('Reject and refund');
  await app.getText('Reason').waitFor();
  await app.getText('Your request was received').waitFor({ state: 'hidden' });
  await captureScreen(page, 'exchange-rejected');
  await app.press('Back');
  await app.press('My exchanges and codes');
  await app.getText('Code ready').waitFor();
  await captureScreen(page, 'exchanges');
});

test.describe('console', () => {
  test.use({ data: 'demo' });

  test('exchange pages', async ({ openConsole, server }) => {
    const staff = await openConsole('managerA');
    await staff.goto('/exchanges');
    await captureConsolePage(staff, 'exchanges');
    await staff.page.getByLabel('Select all rows').check();
    await staff.press('Type codes');
    await staff.page.getByRole('heading', { name: 'Type codes' }).waitFor();
    await captureConsolePage(staff, 'exchanges-typed-codes');
    await staff.goto('/exchanges?status=fulfilled');
    await staff.follow('Review');
    await staff.follow('Show codes');
    await captureConsolePage(staff, 'exchange-codes');

    await staff.goto('/gift-codes');
    await captureConsolePage(staff, 'gift-codes');
    await previewGiftCodeFile(staff, 'code\nAB12-CD34\n1.23E+15\n');
    await captureConsolePage(staff, 'gift-codes-refused');
    await previewGiftCodeFile(staff, 'code,expires_on\nAB12-CD34-EF56,2028-03-31\n123456,\n');
    await captureConsolePage(staff, 'gift-codes-preview');

    await staff.goto('/participants?q=sun');
    await captureConsolePage(staff, 'participants');
    await staff.follow('Sunflower');
    await captureConsolePage(staff, 'participant');

    await server.setTime('2027-04-01T09:00:00+09:00');
    const aprilStaff = await openConsole('operatorA');
    await aprilStaff.goto('/exchanges');
    await aprilStaff.follow('Review');
    await captureConsolePage(aprilStaff, 'exchange-review-expired');
  });
});
