import { addPedometerSteps, allPermissionsGranted } from '../../../dev/standIns/phone';
import { startTime } from '../../../dev/testing/sampleData';
import { createRegisteredPhone, type TestPhone } from '../../../dev/testing/testPhone';
import { waitFor } from '../../../dev/testing/waitFor';
import { getProfile } from '../../api/profile';
import { addDays, listDates, msPerDay } from '../../models/dates';
import { runBackgroundTask } from '../backgroundTask';
import { queryCacheKey } from '../query/persistence';

const withoutHealthConsent = {
  permissions: { ...allPermissionsGranted, health: 'denied' as const },
};

async function syncAndGetServerSteps(testPhone: TestPhone): Promise<Record<string, number>> {
  await testPhone.getAccount().synchronize();
  return Object.fromEntries(testPhone.getResident().days.map(day => [day.date, day.steps]));
}

function createNoonSamples(from: string, to: string) {
  return listDates(from, to).map(date => ({ time: `${date}T12:00:00+09:00`, steps: 1000 }));
}

describe('health store', () => {
  test('a new account uploads the last 7 days', async () => {
    const testPhone = await createRegisteredPhone({
      healthSamples: createNoonSamples('2027-01-01', '2027-01-15'),
    });
    expect(Object.keys(await syncAndGetServerSteps(testPhone))).toEqual(
      listDates('2027-01-09', '2027-01-15'),
    );
  });

  test('after a long absence the last 30 days are uploaded', async () => {
    const testPhone = await createRegisteredPhone({
      healthSamples: [{ time: startTime, steps: 1 }],
    });
    testPhone.setTime('2027-03-10T13:00:00+09:00');
    testPhone.phone.setState({ healthSamples: createNoonSamples('2027-01-16', '2027-03-10') });
    expect(Object.keys(await syncAndGetServerSteps(testPhone))).toEqual([
      '2027-01-15',
      ...listDates(addDays('2027-03-10', -29), '2027-03-10'),
    ]);
  });

  test('steps at 00:51 program time all belong to that date', async () => {
    const testPhone = await createRegisteredPhone({
      healthSamples: [{ time: '2027-01-15T00:51:00+09:00', steps: 5000 }],
    });
    expect(await syncAndGetServerSteps(testPhone)).toEqual({ '2027-01-15': 5000 });
  });

  test('opening the app with no new steps uploads nothing', async () => {
    const testPhone = await createRegisteredPhone({
      healthSamples: [{ time: startTime, steps: 5000 }],
    });
    testPhone.backend.requestLog.length = 0;
    await testPhone.restart();
    await testPhone.getAccount().synchronize();
    expect(testPhone.backend.requestLog).not.toContain('PUT /activity');
  });

  test('a failed read is not taken for an empty store', async () => {
    const testPhone = await createRegisteredPhone({ isHealthStoreReadable: false });
    expect(testPhone.getAccount().stepSync.log.getState().isHealthStoreEmpty).toBe(false);
  });

  test('a day over the limit is capped, so that it keeps its points', async () => {
    const testPhone = await createRegisteredPhone({
      healthSamples: [{ time: startTime, steps: 120_000 }],
    });
    expect(await syncAndGetServerSteps(testPhone)).toEqual({ '2027-01-15': 100_000 });
  });

  test('days counted offline wait as one upload', async () => {
    const testPhone = await createRegisteredPhone();
    testPhone.phone.setState({ isOnline: false });
    for (const lastDate of ['2027-01-13', '2027-01-14', '2027-01-15']) {
      testPhone.phone.setState({ healthSamples: createNoonSamples('2027-01-13', lastDate) });
      await testPhone.getAccount().synchronize();
    }
    expect(testPhone.getAccount().outbox.store.getState().entries).toMatchObject([
      { write: { days: { length: 3 } } },
    ]);
  });
});

describe('pedometer', () => {
  test('the larger source wins, and the two are never added', async () => {
    const testPhone = await createRegisteredPhone({
      healthSamples: [{ time: startTime, steps: 3000 }],
    });
    addPedometerSteps(testPhone.phone, 4000);
    expect(await syncAndGetServerSteps(testPhone)).toEqual({ '2027-01-15': 4000 });
  });

  test('an open app divides steps at midnight', async () => {
    const testPhone = await createRegisteredPhone(withoutHealthConsent);
    testPhone.setTime('2027-01-15T23:50:00+09:00');
    addPedometerSteps(testPhone.phone, 10_100);
    testPhone.setTime('2027-01-16T00:10:00+09:00');
    addPedometerSteps(testPhone.phone, 50);
    expect(await syncAndGetServerSteps(testPhone)).toEqual({
      '2027-01-15': 10_100,
      '2027-01-16': 50,
    });
  });

  test('a reboot keeps the steps before it', async () => {
    const testPhone = await createRegisteredPhone(withoutHealthConsent);
    addPedometerSteps(testPhone.phone, 4120);
    await testPhone.getAccount().synchronize();
    testPhone.services.session.stop();
    testPhone.phone.setState({ pedometer: { totalSteps: 300, counterId: 'boot-2' } });
    await testPhone.restart();
    expect(await syncAndGetServerSteps(testPhone)).toEqual({ '2027-01-15': 4420 });
  });

  test('steps from before the first reading are not counted', async () => {
    const testPhone = await createRegisteredPhone({
      ...withoutHealthConsent,
      pedometer: { totalSteps: 90_000, counterId: 'boot-1' },
    });
    expect(await syncAndGetServerSteps(testPhone)).toEqual({});
  });

  test('steps taken while closed over midnight are divided by elapsed time', async () => {
    const testPhone = await createRegisteredPhone(withoutHealthConsent);
    testPhone.services.session.stop();
    testPhone.setTime('2027-01-16T12:00:00+09:00');
    addPedometerSteps(testPhone.phone, 600);
    await testPhone.restart();
    expect(await syncAndGetServerSteps(testPhone)).toEqual({
      '2027-01-15': 300,
      '2027-01-16': 300,
    });
  });

  test("yesterday's steps in the health store are not counted again as this morning's", async () => {
    const testPhone = await createRegisteredPhone();
    testPhone.services.session.stop();
    testPhone.phone.setState({ healthSamples: [{ time: startTime, steps: 12_000 }] });
    addPedometerSteps(testPhone.phone, 12_000);
    testPhone.setTime('2027-01-16T06:00:00+09:00');
    await testPhone.restart();
    expect(await syncAndGetServerSteps(testPhone)).toEqual({ '2027-01-15': 12_000 });
  });

  test('steps taken while closed count when the health store is empty', async () => {
    const testPhone = await createRegisteredPhone();
    testPhone.services.session.stop();
    addPedometerSteps(testPhone.phone, 6);
    testPhone.setTime('2027-01-16T12:00:00+09:00');
    await testPhone.restart();
    expect(await syncAndGetServerSteps(testPhone)).toEqual({ '2027-01-15': 3, '2027-01-16': 3 });
  });

  test.each([7, -3650])(
    'a phone clock moved by %i days while offline loses no steps',
    async dayCount => {
      const testPhone = await createRegisteredPhone(withoutHealthConsent);
      testPhone.phone.setState(({ clockOffsetMs }) => ({
        clockOffsetMs: clockOffsetMs + dayCount * msPerDay,
      }));
      addPedometerSteps(testPhone.phone, 700);
      await getProfile(testPhone.getAccount().api);
      expect(await syncAndGetServerSteps(testPhone)).toEqual({ '2027-01-15': 700 });
    },
  );
});

describe('after a database restore', () => {
  async function runBackgroundFetches(testPhone: TestPhone) {
    await testPhone.restart();
    // The first fetch loads the profile, and the second acts on it.
    await runBackgroundTask(testPhone.services);
    await runBackgroundTask(testPhone.services);
  }

  /** The server has lost two uploaded days, and asks for them. */
  async function createPhoneAfterRestore() {
    const testPhone = await createRegisteredPhone({
      healthSamples: createNoonSamples('2027-01-13', '2027-01-14'),
    });
    await waitFor(async () =>
      expect(await testPhone.getAccount().storage.getItem(queryCacheKey)).toContain('nickname'),
    );
    const resident = testPhone.getResident();
    resident.days = [];
    resident.profile.stepResendRequestedAt = startTime;
    return testPhone;
  }

  test('the days that were already sent are sent again', async () => {
    const testPhone = await createPhoneAfterRestore();
    await runBackgroundFetches(testPhone);
    expect(testPhone.getResident().days).toMatchObject([
      { date: '2027-01-13', steps: 1000 },
      { date: '2027-01-14', steps: 1000 },
    ]);
  });

  test('they are sent again only once', async () => {
    const testPhone = await createPhoneAfterRestore();
    await runBackgroundFetches(testPhone);
    testPhone.backend.requestLog.length = 0;
    await runBackgroundFetches(testPhone);
    expect(testPhone.backend.requestLog).not.toContain('PUT /activity');
  });
});
