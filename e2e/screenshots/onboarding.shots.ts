import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { fillRegistration } from '../support/registration';

test('onboarding', async ({ app, page }) => {
  await app.install({ promptAnswer: 'denied', isOnline: false });
  await app.getButton('Get started').waitFor();
  await captureScreen(page, 'welcome');
  await app.press('Transfer from old phone');
  await captureScreen(page, 'transfer-enter');
  await app.press('Back');
  await app.press('Get started');
  await app.getText('Connection needed').waitFor();
  await captureScreen(page, 'register-offline');
  await app.setPhone({ isOnline: true });
  await page.getByRole('textbox', { name: 'Nickname' }).waitFor();
  await captureScreen(page, 'register');
  await app.press('Register');
  await captureScreen(page, 'register-invalid');
  await fillRegistration(app);
  await captureScreen(page, 'register-filled');
  await app.press('Read the terms');
  await captureScreen(page, 'register-terms');
  await app.press('Close');
  await app.press('Register');
  await app.getText('Step 1 of 5').waitFor();
  await captureScreen(page, 'permissions-step');
  await app.press('Continue');
  await app.getText('Step 2 of 5').waitFor();
  await app.setPhone({ promptAnswer: 'granted' });
  await app.press('Continue');
  await app.getText('Step 3 of 5').waitFor();
  await app.press('Not now');
  await app.press('Not now');
  await captureScreen(page, 'permissions-summary');
  await app.press('Go to Home');
  await app.getButton(/^0 points/).waitFor();
  await captureScreen(page, 'home-no-consent');
  await app.openTab('Points');
  await app.getText('No points yet this year').waitFor();
  await captureScreen(page, 'points-empty');
});

test('unsupported device', async ({ app, page }) => {
  await app.install({ isTablet: true });
  await app.getText('Unsupported device').waitFor();
  await captureScreen(page, 'unsupported-device');
});

test('session faults', async ({ app, page, server }) => {
  await app.installRegistered();
  await app.setPhone({ isSecureStorageReadable: false });
  await app.restart();
  await app.getText('Your account could not be opened').waitFor();
  await captureScreen(page, 'storage-error');
  await server.query('UPDATE profiles SET auth_uid = gen_random_uuid()');
  await app.setPhone({ isSecureStorageReadable: true });
  await app.press('Try again');
  await app.getText('We could not confirm your account').waitFor();
  await captureScreen(page, 'signed-out');
});
