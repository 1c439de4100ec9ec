import { createPointLine } from '../../../dev/fakeBackend/routes/points';
import { createRegisteredPhone, type TestPhone } from '../../../dev/testing/testPhone';
import { waitFor } from '../../../dev/testing/waitFor';
import { createPointsQuery } from '../query/pointsQuery';

const waitOptions = { timeout: 15_000 };

const listTitles = ({ phone }: TestPhone) =>
  phone.getState().scheduledNotifications.map(({ title }) => title);

/** Changes the balance and refetches it, as a screen does. */
async function addPoints(testPhone: TestPhone, amount: number) {
  testPhone
    .getResident()
    .pointLines.push(createPointLine({ date: '2027-01-10', kind: 'correction', amount }));
  const { api, queryClient } = testPhone.getAccount();
  await queryClient.fetchQuery({ ...createPointsQuery(api), staleTime: 0 });
}

async function createPhoneWithReminders() {
  const testPhone = await createRegisteredPhone();
  await addPoints(testPhone, 520);
  const expectedTitles = ['Your points expire in 30 days', 'Your points expire in 7 days'];
  await waitFor(() => expect(listTitles(testPhone)).toEqual(expectedTitles), waitOptions);
  return testPhone;
}

test('a reminder names the last day and opens Exchange', async () => {
  const { phone } = await createPhoneWithReminders();
  expect(phone.getState().scheduledNotifications[0]).toMatchObject({
    body: expect.stringContaining('31 March'),
    target: { name: 'Exchange' },
  });
});

test('spending the points cancels the reminders', async () => {
  const testPhone = await createPhoneWithReminders();
  await addPoints(testPhone, -500);
  await testPhone.getAccount().push.catchUp();
  expect(listTitles(testPhone)).toEqual([]);
});

test('a background fetch leaves a reminder that is showing', async () => {
  const testPhone = await createPhoneWithReminders();
  const { phone } = testPhone;
  testPhone.setTime('2027-03-01T10:15:00+09:00');
  phone.setState({ notifications: phone.getState().scheduledNotifications.slice(0, 1) });
  await testPhone.getAccount().push.catchUp();
  expect(phone.getState().notifications).toHaveLength(1);
});

test('reminders follow a change of language', async () => {
  const testPhone = await createPhoneWithReminders();
  await testPhone.services.preferences.update({ language: 'ja' });
  await waitFor(
    () => expect(listTitles(testPhone)).toContain('ポイントの有効期限まであと7日です'),
    waitOptions,
  );
});
