import { scripts } from '../../dev/gps/scripts';
import { allPermissionsGranted } from '../../dev/standIns/phone';
import { captureScreen } from '../support/capture';
import { captureConsolePage } from '../support/captureConsole';
import { test } from '../support/fixtures';
import { playFixes } from '../support/gps';

test.use({ data: 'demo' });

test('walking course', async ({ app, page }) => {
  await app.installDemo();
  await app.press('Start a walk');
  await app.getText('Looking for GPS').waitFor();
  await captureScreen(page, 'walk-searching');
  await app.press('Start walking');
  await playFixes(app, scripts.town.slice(0, 620));
  await captureScreen(page, 'walk-recording');
  await app.getText('GPS good').waitFor({ state: 'hidden', timeout: 20_000 });
  await playFixes(app, scripts.townWithWeakSignal.slice(620, 720));
  await app.setPhone({ isLowPower: true });
  await captureScreen(page, 'walk-weak-signal-low-power');
  await app.setPhone({ isLowPower: false });
  await playFixes(app, scripts.town.slice(720, 880));

  await app.restart();
  await app.getButton(/^Walk paused/).waitFor();
  await captureScreen(page, 'home-walk-paused');
  await app.press(/^Walk paused/);
  await captureScreen(page, 'walk-interrupted');
  await app.press('Stop');
  await captureScreen(page, 'walk-finish-confirmation');
  await app.press('Finish and save');
  await app.getText('Well done!').waitFor();
  await captureScreen(page, 'walk-summary');
  await app.press('Back');
  await app.press('Past walks');
  await app.getText('January 2027').waitFor();
  await captureScreen(page, 'walk-history');
  await app.press(/^14 January/);
  await page.getByRole('img', { name: /map/i }).waitFor();
  await captureScreen(page, 'walk-detail');
});

test('missing permissions', async ({ app, page }) => {
  await app.installDemo('A', {
    permissions: { ...allPermissionsGranted, backgroundLocation: 'denied' },
    isLocationPrecise: false,
  });
  await app.press('Start a walk');
  await app.getText('Precise location is needed').waitFor();
  await captureScreen(page, 'walk-approximate-location');
  await app.setPhone({ isLocationPrecise: true });
  await app.getText('Keep recording in your pocket').waitFor();
  await captureScreen(page, 'walk-without-background-location');
});

test('nothing cached', async ({ app, page }) => {
  await app.installRegistered({ phone: { isLocationEnabled: false } });
  await app.setPhone({ isOnline: false });
  await app.press('Mall walking');
  await app.getText('Connection needed').waitFor();
  await captureScreen(page, 'mall-offline');
  await app.setPhone({ isOnline: true });
  await app.press('Past walks');
  await app.getText('No walks yet').waitFor();
  await captureScreen(page, 'walk-history-empty');
});

test('mall walking', async ({ app, page }) => {
  await app.installDemo();
  await app.press('Mall walking');
  await app.getText('Finding your location').waitFor();
  await playFixes(app, scripts.town.slice(0, 1));
  await captureScreen(page, 'mall-outside');
  await page.getByRole('radio', { name: 'Minato Plaza' }).click();
  await captureScreen(page, 'mall-not-joined');
  await page.getByRole('radio', { name: 'Aoba Mall' }).click();
  await playFixes(app, scripts.insideMall.slice(0, 1));
  await app.press('Start walking');
  await playFixes(app, scripts.insideMall.slice(0, 300));
  await captureScreen(page, 'mall-recording');
});

test('console malls', async ({ openConsole }) => {
  const staff = await openConsole('managerA');
  await staff.goto('/malls');
  await captureConsolePage(staff, 'malls');
  await staff.page.getByRole('link', { name: 'Edit Aoba Mall' }).click();
  await captureConsolePage(staff, 'mall-form');
});
