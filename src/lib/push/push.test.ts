import { getExchanges } from '../../../dev/fakeBackend/routes/exchanges';
import { getPushTokens, publishNotice } from '../../../dev/fakeBackend/routes/notices';
import { createPointLine } from '../../../dev/fakeBackend/routes/points';
import { emitNoticePush, emitPush } from '../../../dev/standIns/pushGateway';
import { startTime } from '../../../dev/testing/sampleData';
import { createRegisteredPhone, type TestPhone } from '../../../dev/testing/testPhone';
import { waitFor } from '../../../dev/testing/waitFor';
import { createExchange } from '../../api/exchanges';
import { runBackgroundTask } from '../backgroundTask';
import { queryRoots } from '../query/roots';

const anHourLater = '2027-01-15T13:00:00+09:00';
const waitOptions = { timeout: 15_000 };

const listTitles = ({ phone }: TestPhone) =>
  phone.getState().notifications.map(({ title }) => title);

/** Publishes notices an hour after installation, while the app has no socket. */
async function createPhoneWithMissedNotices(...titles: string[]) {
  const testPhone = await createRegisteredPhone();
  testPhone.setTime(anHourLater);
  const notices = titles.map(title => publishNotice(testPhone.backend.state, title));
  return { testPhone, notices };
}

afterEach(() => jest.restoreAllMocks());

test('a new connection announces the notices that were missed', async () => {
  const { testPhone } = await createPhoneWithMissedNotices('New course');
  emitPush(testPhone.phone, { type: 'ready' });
  await waitFor(() => expect(listTitles(testPhone)).toEqual(['New course']), waitOptions);
});

test('announces only the three newest of many missed notices', async () => {
  const { testPhone } = await createPhoneWithMissedNotices('1', '2', '3', '4', '5');
  await testPhone.getAccount().push.catchUp();
  await testPhone.getAccount().push.catchUp();
  expect(listTitles(testPhone)).toEqual(['5', '4', '3']);
});

test('does not announce a notice from before the installation', async () => {
  const testPhone = await createRegisteredPhone();
  publishNotice(testPhone.backend.state, 'Old', { publishedAt: '2027-01-10T00:00:00Z' });
  await testPhone.getAccount().push.catchUp();
  expect(listTitles(testPhone)).toEqual([]);
});

test('a dismissed notification does not return after a restart', async () => {
  const { testPhone, notices } = await createPhoneWithMissedNotices('New course');
  notices.forEach(notice => emitNoticePush(testPhone.phone, notice));
  await waitFor(() => expect(listTitles(testPhone)).toHaveLength(1), waitOptions);
  testPhone.phone.setState({ notifications: [] });

  await testPhone.restart();
  await testPhone.getAccount().push.catchUp();

  expect(listTitles(testPhone)).toEqual([]);
});

test('a broadcast notifies at once and delays its refetch', async () => {
  const testPhone = await createRegisteredPhone();
  const invalidate = jest.spyOn(testPhone.getAccount().queryClient, 'invalidateQueries');
  jest.spyOn(Math, 'random').mockReturnValue(0.5);

  const notification = { title: 'New course', body: 'Open now' };
  emitPush(testPhone.phone, {
    type: 'notice_published',
    id: 'id',
    notification,
    refetchWindowMs: 600_000,
  });

  await waitFor(() => expect(listTitles(testPhone)).toEqual(['New course']), waitOptions);
  expect(invalidate).not.toHaveBeenCalled();
});

test.each([
  ['notices_changed', 'notices'],
  ['exchange_fulfilled', 'exchanges'],
  ['exchange_rejected', 'points'],
  ['exchange_changed', 'exchanges'],
  ['points_changed', 'points'],
  ['events_changed', 'events'],
  ['malls_changed', 'malls'],
  ['profile_changed', 'rewardOptions'],
  ['program_changed', 'program'],
] as const)('%s makes the %s queries stale', async (type, root) => {
  const testPhone = await createRegisteredPhone();
  const { queryClient } = testPhone.getAccount();
  const queryKey = [...queryRoots[root], 'sample'];
  queryClient.setQueryData(queryKey, 'cached');

  emitPush(testPhone.phone, { type });

  await waitFor(
    () => expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true),
    waitOptions,
  );
});

test('a revocation signs the app out and clears its notifications', async () => {
  const { testPhone } = await createPhoneWithMissedNotices('New course');
  await testPhone.getAccount().push.catchUp();
  const { state } = testPhone.backend;
  state.residents.splice(0).forEach(({ token }) => state.revokedTokens.add(token));

  emitPush(testPhone.phone, { type: 'session_revoked' });

  await waitFor(
    () => expect(testPhone.services.session.store.getState().status).toBe('signedOut'),
    waitOptions,
  );
  expect(listTitles(testPhone)).toEqual([]);
});

test('sends the push token once', async () => {
  const testPhone = await createRegisteredPhone();
  await testPhone.getAccount().push.catchUp();
  await testPhone.getAccount().push.catchUp();
  expect(getPushTokens(testPhone.getResident())).toEqual([
    { token: 'fake-installation', platform: 'android' },
  ]);
});

test('a background fetch shows new notices', async () => {
  const { testPhone } = await createPhoneWithMissedNotices('New course');
  await runBackgroundTask(testPhone.services);
  expect(listTitles(testPhone)).toEqual(['New course']);
});

test('a background fetch announces a fulfilled exchange', async () => {
  const testPhone = await createRegisteredPhone();
  const resident = testPhone.getResident();
  resident.pointLines.push(createPointLine({ date: '2027-01-10', kind: 'event', amount: 500 }));
  await createExchange(testPhone.getAccount().api, { optionId: 'a-cashless', units: 1 }, 'key');
  getExchanges(resident).forEach(exchange =>
    Object.assign(exchange, { status: 'fulfilled', resolvedAt: anHourLater }),
  );

  await runBackgroundTask(testPhone.services);

  expect(listTitles(testPhone)).toEqual(['Your reward is ready']);
});

test('a background fetch uploads new steps', async () => {
  const testPhone = await createRegisteredPhone({ isForeground: false });
  testPhone.phone.setState({ healthSamples: [{ time: startTime, steps: 4200 }] });
  await runBackgroundTask(testPhone.services);
  expect(testPhone.getResident().days).toMatchObject([{ steps: 4200 }]);
});

test('a catch-up lists no exchanges once none is waiting', async () => {
  const testPhone = await createRegisteredPhone();
  await testPhone.getAccount().push.catchUp();
  testPhone.backend.requestLog.length = 0;
  await testPhone.getAccount().push.catchUp();
  expect(testPhone.backend.requestLog).not.toContain('GET /exchanges');
});
