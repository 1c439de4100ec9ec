// States that any screen can be in, each shown on one screen.
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { addRecord } from '../support/records';

test('loading and server error', async ({ app, page, server }) => {
  await app.installRegistered();
  await page.route(`${server.url}/events`, () => undefined);
  await app.press('Events');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'loading');
  await app.press('Back');

  await server.setDatabaseAvailable(false);
  await app.press('Mall walking');
  await app.getText('Sanpoint is not responding').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'server-error');

  await app.restart();
  await app.getText(/^Sanpoint cannot be reached/).waitFor({ timeout: 60_000 });
  await captureScreen(page, 'home-server-error');
});

test('account on hold at the end of the fiscal year', async ({ app, page, server }) => {
  await app.installRegistered({ points: 520 });
  await app.setTime('2027-03-25T09:00:00+09:00');
  await app.restart();
  await app.getText('Points expire on 31 March').waitFor();
  await captureScreen(page, 'home-year-end');

  await server.query('UPDATE profiles SET suspended_at = now()');
  await app.restart();
  await app.getText('Your account is on hold').waitFor();
  await captureScreen(page, 'home-suspended');
});

test('unsaved and refused input', async ({ app, page, server }) => {
  await app.installRegistered();
  await app.openTab('Records');
  await app.press('Add record');
  await page.getByRole('textbox', { name: 'Weight' }).fill('65');
  await app.press('Back');
  await app.getText('Leave without saving?').waitFor();
  await captureScreen(page, 'discard-input');
  await app.press('Leave');

  await app.setPhone({ isOnline: false });
  await addRecord(app, { Weight: '65' });
  // The record's date is now in the future, so the server refuses it.
  await server.setTime('2027-01-10T12:00:00+09:00');
  await app.setPhone({ isOnline: true });
  await app.openTab('Home');
  await app.press(/could not be sent/);
  await app.getText('Record saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'unsent-changes');

  await app.setPhone({ isOnline: false });
  await app.press('Try again');
  await app.getText(/^It is waiting to be sent/).waitFor();
  await captureScreen(page, 'unsent-changes-waiting');
});

test('color themes', async ({ app, page }) => {
  await app.installRegistered({ points: 520 });
  for (const themeColor of ['purple', 'green', 'red'] as const) {
    await page.evaluate(
      color => window.preview.services.preferences.update({ themeColor: color }),
      themeColor,
    );
    await captureScreen(page, `home-${themeColor}`);
  }
});
