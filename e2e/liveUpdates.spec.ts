import { randomUUID } from 'node:crypto';

import type { Schemas } from '../src/api/types';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/previewApp';
import { installConnected, tapNotification, waitForNotification } from './support/push';
import type { StaffConsole } from './support/staffConsole';
import type { TestServer } from './support/testServer';

/** Posts a console form directly, as these tests are about the phone. Returns the path that it leads to. */
async function submitForm(
  { page, serverUrl }: StaffConsole,
  path: string,
  form: Record<string, string> = {},
) {
  const response = await page.request.post(`${serverUrl}/console${path}`, {
    form,
    maxRedirects: 0,
  });
  expect(response.status(), `status of POST ${path}`).toBe(303);
  return response.headers().location?.replace('/console', '');
}

/** Leaves the app on Points with one requested exchange, whose ID it returns. */
async function openPointsWithExchange(app: PreviewApp, server: TestServer): Promise<string> {
  const { token } = await installConnected(app, { points: 520 });
  const { id } = await server.send<Schemas['Exchange']>('POST', '/exchanges', {
    token,
    body: { optionId: 'a-cashless', units: 1 },
  });
  await app.openTab('Points');
  await expect(app.getText(/Being prepared/)).toBeVisible();
  return id;
}

test('a fulfilment notifies the resident, and the tap shows the code', async ({
  app,
  server,
  openConsole,
}) => {
  const exchangeId = await openPointsWithExchange(app, server);

  await submitForm(await openConsole('operatorA'), '/exchanges/typed-codes', {
    ids: exchangeId,
    [`codes.${exchangeId}.0`]: 'GIFT2027',
  });

  await expect(app.getText(/Code ready/)).toBeVisible();
  await tapNotification(app, 'Your reward is ready');
  await expect(app.getText(/GIFT.?2027/)).toBeVisible();
});

test('a rejection notifies the resident and shows the refund', async ({
  app,
  server,
  openConsole,
}) => {
  const exchangeId = await openPointsWithExchange(app, server);

  await submitForm(await openConsole('operatorA'), `/exchanges/${exchangeId}/reject`, {
    reason: 'Out of stock',
  });

  await expect(app.getText(/Points returned/)).toBeVisible();
  await waitForNotification(app, 'Your exchange was not accepted');
});

test('a checkup appears as pending and then adds its points', async ({ app, openConsole }) => {
  const { profile } = await installConnected(app);
  await app.openTab('Points');
  await expect(app.getText('No points yet this year')).toBeVisible();
  const staff = await openConsole('operatorA');

  await submitForm(staff, '/checkups/new', {
    participantNumber: profile.participantNumber,
    kind: 'checkup',
    takenOn: '2027-01-15',
  });
  await expect(app.getText('Pending')).toBeVisible();
  await submitForm(staff, '/checkups/confirm-all', { listedAt: '2027-01-15T13:00:00+09:00' });

  await expect(app.page.getByRole('group', { name: /^Balance.*: 50 points/ })).toBeVisible();
});

test("a correction changes Home's balance", async ({ app, openConsole }) => {
  const { profile } = await installConnected(app, { points: 100 });
  await expect(app.getButton(/^100 points/)).toBeVisible();

  await submitForm(await openConsole('managerA'), `/participants/${profile.id}/correct`, {
    amount: '-30',
    reason: 'Counted twice',
    correctionKey: randomUUID(),
  });

  await expect(app.getButton(/^70 points/)).toBeVisible();
});

test('a new and an edited event reach the open list', async ({ app, openConsole }) => {
  await installConnected(app);
  await app.press('Events');
  const staff = await openConsole('operatorA');
  const form = {
    title: 'Stretch class',
    venue: 'Gym',
    points: '20',
    codeMode: 'poster',
    startsAt: '2027-01-20T10:00',
    endsAt: '2027-01-20T15:00',
  };

  const path = await submitForm(staff, '/events/new', form);
  await expect(app.getText('Stretch class')).toBeVisible();
  await submitForm(staff, `${path}/edit`, { ...form, title: 'Yoga class' });

  await expect(app.getText('Yoga class')).toBeVisible();
});

test("a resident who was moved gets the new municipality's notices", async ({
  app,
  openConsole,
}) => {
  const { profile } = await installConnected(app);
  const staff = await openConsole('admin');
  await submitForm(staff, `/participants/${profile.id}/move`, { districtId: 'b-harbor' });

  const path = await submitForm(staff, '/notices/new', {
    municipality: 'B',
    title: 'Harbor walk',
    body: 'On Sunday',
  });
  await submitForm(staff, `${path}/publish`);

  await waitForNotification(app, 'Harbor walk');
});
