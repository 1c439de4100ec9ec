import { writeFile } from 'node:fs/promises';

import { captureScreen } from '../support/capture';
import { captureConsolePage } from '../support/captureConsole';
import { readQrPayload } from '../support/events';
import { test } from '../support/fixtures';

test.describe('with demo data', () => {
  test.use({ data: 'demo' });

  test('events and check-in', async ({ app, page, openConsole }) => {
    const staff = await openConsole('operatorA');
    await staff.goto('/events');
    await staff.follow('Park walking month');
    await staff.follow('Open poster');
    const qrPayloadInView = await readQrPayload(staff);

    await app.installDemo();
    await app.press('Events');
    await app.getText('Coming up').waitFor();
    await captureScreen(page, 'events');
    await app.press(/Park walking month/);
    await page.getByRole('img', { name: 'Park walking month' }).first().waitFor();
    await captureScreen(page, 'event');
    await app.press('Check in');
    await captureScreen(page, 'checkin-scan');

    await page.getByRole('radio', { name: 'Type code' }).click();
    await app.press('Check in');
    await captureScreen(page, 'checkin-type');
    await page.getByLabel('Check-in code').fill('000000');
    await app.press('Check in');
    await app.getText('That code did not work').waitFor();
    await captureScreen(page, 'checkin-invalid-code');
    await app.press('Try again');

    await page.getByRole('radio', { name: 'Scan QR code' }).click();
    await app.setPhone({ qrPayloadInView });
    await app.getText('You are checked in').waitFor();
    await captureScreen(page, 'checkin-success');
  });

  test('event and checkup pages', async ({ openConsole, server }) => {
    const staff = await openConsole('operatorA');
    await staff.goto('/events');
    await captureConsolePage(staff, 'events-list');
    await staff.follow('Park walking month');
    await captureConsolePage(staff, 'events-detail');
    await staff.follow('Edit');
    await captureConsolePage(staff, 'events-edit');
    await staff.page.goBack();
    await staff.follow('Open poster');
    await captureConsolePage(staff, 'events-poster');
    await staff.goto('/events');
    await staff.follow('Morning stretch class');
    await staff.follow('Open display');
    await readQrPayload(staff);
    await captureConsolePage(staff, 'events-display');
    for (const path of ['/events/new', '/checkups', '/checkups/new', '/checkups/import']) {
      await staff.goto(path);
      await captureConsolePage(staff, path.slice(1).replace('/', '-'));
    }
    const [participant] = await server.query<{ number: string }>(
      "SELECT participant_number AS number FROM profiles WHERE nickname = 'Sunflower'",
    );
    // A file on disk, unlike a buffer, is sent again when the page reloads.
    const csvPath = test.info().outputPath('checkups.csv');
    await writeFile(
      csvPath,
      `participant_number,kind,date\n${participant?.number},checkup,2027-01-15\n`,
    );
    await staff.page.getByLabel('CSV file').setInputFiles(csvPath);
    await staff.press('Preview');
    await captureConsolePage(staff, 'checkups-preview');
  });
});

test('no events, no camera and no connection', async ({ app, page }) => {
  await app.installRegistered({ phone: { permissions: { health: 'granted', camera: 'denied' } } });
  await app.press('Events');
  await app.getText('No events are planned yet').waitFor();
  await captureScreen(page, 'events-empty');
  await app.press('Check in');
  await captureScreen(page, 'checkin-camera-denied');
  await app.setPhone({ isOnline: false });
  await captureScreen(page, 'checkin-offline');
  await app.press(/Show your member card/);
  await captureScreen(page, 'member-card');
});
