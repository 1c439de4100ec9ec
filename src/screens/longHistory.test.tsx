import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getHealthRecords } from '../../dev/fakeBackend/routes/healthRecords';
import { emitPush } from '../../dev/standIns/pushGateway';
import { press, renderApp } from '../../dev/testing/renderApp';
import { createRegisteredPhone, type TestPhone } from '../../dev/testing/testPhone';
import { createActivityQuery } from '../lib/query/activityQuery';
import { queryRoots } from '../lib/query/roots';
import { addDays, listDates } from '../models/dates';

const today = '2027-01-15';
const threeYearsInDays = 1096;

/** A resident with steps, step points and a weight record on each of the last dayCount days. */
async function createPhoneWithHistory(dayCount: number): Promise<TestPhone> {
  const testPhone = await createRegisteredPhone();
  const resident = testPhone.getResident();
  for (const date of listDates(addDays(today, 1 - dayCount), today)) {
    const id = randomUUID();
    resident.days.push({ date, steps: 8000, distanceM: 6120, kcal: 184, source: 'health' });
    getHealthRecords(resident).set(id, { id, date, revision: 1, weightKg: 65 });
  }
  return testPhone;
}

function waitForFetches({ getAccount }: TestPhone) {
  return waitFor(() => expect(getAccount().queryClient.isFetching()).toBe(0));
}

async function openTabs(testPhone: TestPhone) {
  renderApp(testPhone);
  await screen.findByRole('tab', { name: 'Home' });
  emitPush(testPhone.phone, { type: 'ready' });
  await press('Records', 'tab');
  await press('Points', 'tab');
  await screen.findByRole('button', { name: 'Show more' });
  await waitForFetches(testPhone);
}

/** Counts the days, records and history lines in memory. All of them are stored and may be drawn. */
function countCachedRows({ getAccount }: TestPhone): number {
  const data = [queryRoots.activity, queryRoots.healthRecords, queryRoots.points].map(queryKey =>
    getAccount().queryClient.getQueriesData({ queryKey }),
  );
  return JSON.stringify(data).split('"date":').length - 1;
}

async function restartOnceCacheIsStored(testPhone: TestPhone, storedText: string) {
  await waitFor(() => expect(JSON.stringify(testPhone.diskContents)).toContain(storedText));
  await testPhone.restart();
}

test('Home, Records and Points load as many rows after three years as after two months', async () => {
  const rowCounts: number[] = [];
  for (const dayCount of [61, threeYearsInDays]) {
    const testPhone = await createPhoneWithHistory(dayCount);
    await openTabs(testPhone);
    rowCounts.push(countCachedRows(testPhone));
    screen.unmount();
  }
  // 5 days of the week, 15 days and 15 records of the month, the latest record, the balance, 30 lines.
  expect(rowCounts).toEqual([67, 67]);
});

test("three years of Home's weeks do not pile up in the cache", async () => {
  const testPhone = await createRegisteredPhone();
  const { api, queryClient } = testPhone.getAccount();
  for (let dayCount = 0; dayCount < threeYearsInDays; dayCount += 7) {
    const monday = addDays('2027-01-11', -dayCount);
    const { queryKey } = createActivityQuery(api, monday, addDays(monday, 6));
    queryClient.setQueryData(queryKey, { days: [] });
  }
  await restartOnceCacheIsStored(testPhone, '2024-01-15');

  expect(
    testPhone.getAccount().queryClient.getQueriesData({ queryKey: queryRoots.activity }),
  ).toHaveLength(1);
});

test('after scrolling through the history, the next launch fetches one page', async () => {
  const testPhone = await createPhoneWithHistory(threeYearsInDays);
  await openTabs(testPhone);
  await press('Show more');
  await waitForFetches(testPhone);
  screen.unmount();
  await restartOnceCacheIsStored(testPhone, '2026-11-20');
  testPhone.backend.requestLog.length = 0;

  await openTabs(testPhone);
  await waitFor(() => expect(testPhone.backend.requestLog).toContain('GET /points/history'));
  await waitForFetches(testPhone);

  expect(testPhone.backend.requestLog.filter(line => line === 'GET /points/history')).toHaveLength(
    1,
  );
});
