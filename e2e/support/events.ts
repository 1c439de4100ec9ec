import type { StaffConsole } from './staffConsole';

/** Publishes a 30-point event that is open at the tests' start time, and stays on its page. */
export async function publishEvent(
  staff: StaffConsole,
  codeMode: 'Printed poster' | 'Screen',
): Promise<void> {
  const { page } = staff;
  await staff.goto('/events/new');
  await page.getByLabel('Title').fill('Park walk');
  await page.getByLabel('Venue').fill('Central Park');
  await page.getByLabel('Starts').fill('2027-01-15T10:00');
  await page.getByLabel('Ends').fill('2027-01-15T15:00');
  await page.getByLabel('Points').fill('30');
  await page.getByRole('radio', { name: codeMode }).check();
  await staff.press('Publish');
  await staff.getFlash().waitFor();
}

/** Returns the content of the QR code on the open poster or display. */
export async function readQrPayload({ page }: StaffConsole): Promise<string> {
  const digits = await page.getByTestId('check-in-code').filter({ hasText: /\d/ }).innerText();
  const eventId = new URL(page.url()).pathname.split('/')[3];
  return `sanpoint:checkin:${eventId}:${digits.replace(' ', '')}`;
}

/** Types into the focused field the way a USB scanner does, and waits for the next page. */
export async function scanMemberCard(
  { page }: StaffConsole,
  participantNumber: string,
): Promise<void> {
  await page.waitForLoadState();
  await page.locator('[name=participantNumber]:focus').waitFor();
  const nextPageLoad = page.waitForEvent('load');
  await page.keyboard.type(`${participantNumber}\n`);
  await nextPageLoad;
}
