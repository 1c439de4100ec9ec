import { startTime } from '../../dev/testing/sampleData';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openMoreRow, readCode, submitCode } from '../support/transfer';

test.slow();

test('settings and help', async ({ app, page }) => {
  await app.installRegistered();
  await app.getButton('No thanks').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-recovery-suggestion');
  await app.openTab('More');
  await captureScreen(page, 'more');
  await app.getButton('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'more-end');

  async function captureRow(name: string | RegExp, screenName: string) {
    await app.press(name);
    await captureScreen(page, screenName);
    await app.press('Back');
  }
  await captureRow('Edit profile', 'edit-profile');
  await captureRow(/^Appearance/, 'appearance');
  await captureRow(/^Language/, 'language');
  await captureRow('Terms', 'terms');
  await captureRow('Privacy', 'privacy');
  await app.press('Help and contact');
  await captureScreen(page, 'help');
  await captureRow('How points work', 'points-help');
  await captureRow('If steps are not counted', 'steps-help');
});

test('transfer', async ({ app, page, server }) => {
  await app.installRegistered({ points: 520 });
  await openMoreRow(app, /^Issue transfer code/);
  await app.setPhone({ isOnline: false });
  await app.press('Issue transfer code');
  await app.getText('Connection needed').waitFor();
  await captureScreen(page, 'transfer-issue-offline');
  await app.setPhone({ isOnline: true });
  await app.press('Issue transfer code');
  const code = await readCode(app);
  await captureScreen(page, 'transfer-code');

  await app.press('Back');
  await app.press(/^Enter a code/);
  await server.query('UPDATE account_codes SET failure_count = 4');
  await submitCode(app, code, 1960);
  await captureScreen(page, 'transfer-replace-account');
  await app.press('Replace account');
  await app.getText('This code is locked for now').waitFor();
  await captureScreen(page, 'transfer-locked');
});

test('recovery and deletion', async ({ app, page }) => {
  await app.installRegistered({
    points: 520,
    phone: { healthSamples: [{ time: startTime, steps: 7420 }] },
  });
  await openMoreRow(app, /^Recovery code/);
  await app.getButton('Create recovery code').waitFor();
  await captureScreen(page, 'recovery');
  await app.press('Create recovery code');
  await readCode(app);
  await captureScreen(page, 'recovery-code');
  await app.press('I have written it down');

  await app.press('Delete account');
  await page.getByRole('checkbox').waitFor();
  await captureScreen(page, 'delete-account');
  await page.getByRole('checkbox').click();
  await app.press('Delete my account');
  await captureScreen(page, 'delete-account-confirmation');
});
