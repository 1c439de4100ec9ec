import { act, screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../dev/testing/renderApp';
import { startTime } from '../../../dev/testing/sampleData';
import { createRegisteredPhone, type TestPhone } from '../../../dev/testing/testPhone';

const healthSamples = [{ time: startTime, steps: 8000 }];

async function openRanking(testPhone: TestPhone): Promise<TestPhone> {
  renderApp(testPhone);
  await press('Ranking', 'tab');
  return testPhone;
}

test('shows the same shared rank in the list and in the pinned row', async () => {
  await openRanking(await createRegisteredPhone({ healthSamples }));
  expect(await screen.findByLabelText('Rank 3, you, 8,000 steps')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your rank: 3 of 5, with 8,000 steps')).toBeOnTheScreen();
});

test.each([
  ['Age band', 'In their 60s'],
  ['Gender', 'Female'],
  ['Municipality', 'Aoba City'],
  ['District', 'Central'],
])('names the group of the scope %s', async (scope, title) => {
  await openRanking(await createRegisteredPhone());
  await press(scope, 'radio');
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('sums only the chosen period', async () => {
  const yesterday = { time: '2027-01-14T12:00:00+09:00', steps: 2000 };
  await openRanking(await createRegisteredPhone({ healthSamples: [yesterday, ...healthSamples] }));
  await screen.findByLabelText('Your rank: 1 of 5, with 10,000 steps');
  await press('Today', 'radio');
  expect(await screen.findByLabelText('Your rank: 3 of 5, with 8,000 steps')).toBeOnTheScreen();
});

test('tells a resident without steps that they are unranked', async () => {
  await openRanking(await createRegisteredPhone());
  expect(await screen.findByText('You are not ranked yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Your rank/)).not.toBeOnTheScreen();
});

test('explains the gender scope to a resident who gave no gender', async () => {
  const testPhone = await createRegisteredPhone();
  testPhone.getResident().profile.gender = 'unanswered';
  await openRanking(testPhone);
  await press('Gender', 'radio');
  expect(await screen.findByText('You are not in a gender ranking')).toBeOnTheScreen();
});

test('needs a connection when nothing is cached, and loads on reconnection', async () => {
  const testPhone = await createRegisteredPhone();
  testPhone.phone.setState({ isOnline: false });
  await openRanking(testPhone);
  await screen.findByText('Connection needed');
  act(() => testPhone.phone.setState({ isOnline: true }));
  expect(await screen.findByText('Riverside')).toBeOnTheScreen();
});

test("does not present yesterday's cached list as today's", async () => {
  const testPhone = await openRanking(await createRegisteredPhone());
  await press('Today', 'radio');
  await screen.findByText('Riverside');
  act(() => testPhone.phone.setState({ isOnline: false, isForeground: false }));
  testPhone.setTime('2027-01-16T00:01:00+09:00');
  act(() => testPhone.phone.setState({ isForeground: true }));
  expect(await screen.findByText('This ranking is for 15 January, not today.')).toBeOnTheScreen();
  expect(screen.getByText('Updated 15 January, 12:00')).toBeOnTheScreen();
});
