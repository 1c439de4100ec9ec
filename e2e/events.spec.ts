import { publishEvent, readQrPayload, scanMemberCard } from './support/events';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/previewApp';

async function openScanner(app: PreviewApp, qrPayloadInView: string): Promise<void> {
  await app.installRegistered({ phone: { qrPayloadInView } });
  await app.press('Events');
  await app.press('Check in');
}

test(
  'a second scan of an event is already checked in',
  { tag: '@acceptance-9' },
  async ({ app, openConsole }) => {
    const staff = await openConsole('operatorA');
    await publishEvent(staff, 'Printed poster');
    await staff.follow('Open poster');

    await openScanner(app, await readQrPayload(staff));
    await expect(app.getText('You are checked in')).toBeVisible();
    await expect(app.getText('+30')).toBeVisible();
    await app.press('Done');

    await app.press('Check in');
    await expect(app.getText('Already checked in')).toBeVisible();
    await app.press('Close');
    await app.press('Back');
    await expect(app.getButton(/^30 points/)).toBeVisible();
  },
);

test('a photo of a reissued poster is refused', async ({ app, openConsole }) => {
  const staff = await openConsole('operatorA');
  await publishEvent(staff, 'Printed poster');
  await staff.follow('Open poster');
  const photographedPayload = await readQrPayload(staff);
  await staff.page.goBack();
  await staff.pressAndConfirm('Reissue code');
  await expect(staff.getFlash()).toContainText('reissued');

  await openScanner(app, photographedPayload);
  await expect(app.getText('That code did not work')).toBeVisible();
});

test('the display keeps rotating after staff sign out', async ({ openConsole, server }) => {
  const staff = await openConsole('operatorA');
  const { page } = staff;
  await publishEvent(staff, 'Screen');
  await page.clock.install();
  await staff.follow('Open display');
  const firstPayload = await readQrPayload(staff);
  const signOutButton = page.getByRole('button', { name: 'Sign out and keep displaying' });
  await signOutButton.click();
  await expect(signOutButton).toBeHidden();

  await server.setTime('2027-01-15T13:00:00+09:00');
  await page.clock.fastForward(30_000);
  await expect.poll(() => readQrPayload(staff)).not.toBe(firstPayload);
  expect(await server.query('SELECT FROM staff_sessions')).toHaveLength(0);
});

test('the member card opens after a restart in airplane mode', async ({ app, page }) => {
  const { profile } = await app.installRegistered();
  await page.waitForFunction(
    number => JSON.stringify(localStorage).includes(number),
    profile.participantNumber,
  );
  await app.setPhone({ isOnline: false });
  await app.restart();
  await app.press('Member card');

  await expect(app.getText(profile.participantNumber.replace(/^\d{4}/, '$&-'))).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code of your participant number' })).toBeVisible();
});

test('a desk check-in reaches the running app', async ({ app, openConsole }) => {
  const { profile } = await app.installRegistered();
  const staff = await openConsole('operatorA');
  await publishEvent(staff, 'Printed poster');
  await scanMemberCard(staff, profile.participantNumber);

  await expect(staff.getFlash()).toContainText('is checked in');
  await expect(app.getButton(/^30 points/)).toBeVisible();
});
