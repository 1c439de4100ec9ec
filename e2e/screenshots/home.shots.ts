import { startTime } from '../../dev/testing/sampleData';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test.use({ data: 'demo' });

test('home and points', async ({ app, page }) => {
  await app.installDemo();
  await app.getButton(/points\s*Use by/).waitFor();
  await captureScreen(page, 'home');
  await app.getText('This week').scrollIntoViewIfNeeded();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'home-end');
  await page.mouse.wheel(0, -3000);
  await app.setPhone({ isLowPower: true, isOnline: false });
  await captureScreen(page, 'home-offline-low-power');
  await app.setPhone({ isLowPower: false, isOnline: true });

  await app.openTab('Points');
  await app.getText('January 2027').waitFor();
  await captureScreen(page, 'points');
  await page.getByRole('radio', { name: 'Fiscal year 2025' }).click();
  await app.getText('March 2026').waitFor();
  await captureScreen(page, 'points-earlier-year');
  await app.setPhone({ isOnline: false });
  await captureScreen(page, 'points-offline');
});

test('a point earned', async ({ app, page }) => {
  await app.installDemo();
  await app.getText('7,420').waitFor();
  await app.setPhone({ isForeground: false });
  await app.setPhone({ healthSamples: [{ time: startTime, steps: 8050 }], isForeground: true });
  await app.getText('+1 point').waitFor();
  await captureScreen(page, 'home-point-earned');
});
