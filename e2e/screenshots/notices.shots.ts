import { captureScreen } from '../support/capture';
import { captureConsolePage } from '../support/captureConsole';
import { test } from '../support/fixtures';

test('notices without any', async ({ app, page }) => {
  await app.installRegistered({ phone: { permissions: { notifications: 'denied' } } });
  await app.press('Notices');
  await app.getText('No notices yet').waitFor();
  await captureScreen(page, 'notices-empty-denied');

  await app.setPhone({
    tappedTarget: { name: 'Notice', params: { noticeId: '00000000-0000-4000-8000-000000000000' } },
  });
  await app.getText('This notice is no longer available').waitFor();
  await captureScreen(page, 'notice-withdrawn');
});

test.describe('with demo data', () => {
  test.use({ data: 'demo' });

  test('notices', async ({ app, page }) => {
    await app.installDemo();
    await app.press('Notices, 2 unread');
    await captureScreen(page, 'notices');
    await app.press(/A new walking course/);
    await page.getByAltText('Picture for this notice').waitFor({ state: 'attached' });
    await captureScreen(page, 'notice');

    await app.press('Back');
    await app.setPhone({ isOnline: false });
    await captureScreen(page, 'notices-offline');
    await app.press(/How to get the most/);
    await app.getText('Connection needed').waitFor();
    await captureScreen(page, 'notice-offline');
  });

  test('notices in the console', async ({ openConsole }) => {
    const staff = await openConsole('admin');
    await staff.goto('/notices');
    await captureConsolePage(staff, 'notices');
    await staff.follow(/A new walking course/);
    await captureConsolePage(staff, 'notice-published');
    await staff.follow('Edit');
    await captureConsolePage(staff, 'notice-form');
    await staff.goto('/notices?status=scheduled');
    await staff.follow(/Free body composition/);
    await captureConsolePage(staff, 'notice-scheduled');
  });
});
