import { expect, test } from './support/fixtures';
import { openRankingWithSteps } from './support/ranking';
import {
  addRecord,
  chooseGraph,
  getGraph,
  listStoredRecords,
  saveFields,
  waitUntilSent,
} from './support/records';

test(
  'a weight of 65 kg at 170 cm shows BMI 22.5 and a point on the graph',
  { tag: '@acceptance-4' },
  async ({ app, server }) => {
    await app.installRegistered();
    await addRecord(app, { Weight: '65' });

    await expect(app.getText('65.0 kg · BMI 22.5')).toBeVisible();
    await expect(getGraph(app, 'Weight').locator('circle')).toHaveCount(1);
    await expect.poll(() => listStoredRecords(server)).toEqual([{ weight_kg: 65, bmi: 22.5 }]);
  },
);

test(
  'systolic 80 with diastolic 90 shows an error and saves nothing',
  { tag: '@acceptance-5' },
  async ({ app, server }) => {
    await app.installRegistered();
    await addRecord(app, { Systolic: '80', Diastolic: '90' });

    await expect(app.getText('Must be higher than diastolic.')).toBeVisible();
    await expect(app.getText('No data this month')).toBeAttached();
    await waitUntilSent(app);
    expect(await listStoredRecords(server)).toEqual([]);
  },
);

test(
  'in airplane mode a record is saved, the ranking is cached, and the record is sent later',
  { tag: '@acceptance-11' },
  async ({ app, page, server }) => {
    await openRankingWithSteps(app, server);
    await app.getText('Updated 12:15').waitFor();

    await app.setPhone({ isOnline: false });
    await page.context().setOffline(true);
    await addRecord(app, { Weight: '65' });
    await expect(getGraph(app, 'Weight').locator('circle')).toHaveCount(1);
    await expect(app.getButton(/65\.0 kg.*Waiting to send/)).toBeVisible();
    await app.openTab('Ranking');
    await expect(page.getByLabel('Your rank: 1 of 1, with 9,000 steps')).toBeVisible();
    await expect(app.getText('Updated 12:15')).toBeVisible();
    expect(await listStoredRecords(server)).toEqual([]);

    await page.context().setOffline(false);
    await app.setPhone({ isOnline: true });
    await app.openTab('Records');
    await expect.poll(() => listStoredRecords(server)).toEqual([{ weight_kg: 65, bmi: 22.5 }]);
    await expect(app.getText('Waiting to send')).toHaveCount(0);
  },
);

test('a record added and edited offline survives a restart and is sent as edited', async ({
  app,
  server,
}) => {
  await app.installRegistered();
  await app.openTab('Records');
  await app.getText('No data this month').waitFor();
  await app.setPhone({ isOnline: false });
  await addRecord(app, { Weight: '65' });
  await app.press(/Latest record/);
  await app.press(/^Friday 15 January/);
  await saveFields(app, { Weight: '６４，５' });
  await app.getButton(/64\.5 kg/).waitFor();

  await app.restart();
  await app.openTab('Records');
  await expect(app.getButton(/64\.5 kg.*Waiting to send/)).toBeVisible();
  await app.setPhone({ isOnline: true });

  await waitUntilSent(app);
  expect(await listStoredRecords(server)).toEqual([{ weight_kg: 64.5, bmi: 22.3 }]);
});

test('touching a graph selects the nearest day that has a value', async ({ app, server }) => {
  const { token } = await app.installRegistered();
  for (const [date, weightKg] of [
    ['2027-01-02', 66],
    ['2027-01-14', 64],
  ] as const) {
    const body = { id: crypto.randomUUID(), date, weightKg };
    await server.send('POST', '/health-records', { token, body });
  }
  await app.openTab('Records');
  await chooseGraph(app, 'Weight');

  await getGraph(app, 'Weight').click({ position: { x: 40, y: 100 } });

  await expect(app.getText('Saturday 2 January')).toBeVisible();
  await expect(app.getText('66.0 kg')).toBeVisible();
});
