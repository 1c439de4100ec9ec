import { act, screen } from '@testing-library/react-native';

import { createPointLine } from '../../../dev/fakeBackend/routes/points';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createRegisteredPhone } from '../../../dev/testing/testPhone';

test.each([
  ['pending', 'Pending'],
  ['void', 'Cancelled'],
] as const)('a %s entry is marked "%s" and is not in the balance', async (status, label) => {
  const testPhone = await createRegisteredPhone();
  testPhone
    .getResident()
    .pointLines.push(createPointLine({ date: '2027-01-14', kind: 'checkup', amount: 50, status }));
  renderApp(testPhone);
  await press('Points', 'tab');
  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance, fiscal year 2026: 0 points')).toBeOnTheScreen();
});

test('offline with nothing cached, it asks for a connection', async () => {
  const testPhone = await createRegisteredPhone();
  testPhone.phone.setState({ isOnline: false });
  renderApp(testPhone);
  await press('Points', 'tab');
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
});

/** Loads one confirmed entry, and then takes the phone offline. */
async function openPointsThenGoOffline() {
  const testPhone = await createRegisteredPhone();
  testPhone
    .getResident()
    .pointLines.push(createPointLine({ date: '2027-01-14', kind: 'checkup', amount: 50 }));
  renderApp(testPhone);
  await press('Points', 'tab');
  await screen.findByLabelText('Balance, fiscal year 2026: 50 points');
  await screen.findByText('+50');
  act(() => testPhone.phone.setState({ isOnline: false }));
  return testPhone;
}

test("offline, it dates the cached balance by the program's clock", async () => {
  await openPointsThenGoOffline();
  expect(await screen.findByText(/saved on 15 January, 12:0\d/)).toBeOnTheScreen();
});

test('offline on 1 April, a cached entry is marked as expired', async () => {
  const testPhone = await openPointsThenGoOffline();
  act(() => testPhone.phone.setState({ isForeground: false }));
  testPhone.setTime('2027-04-01T09:00:00+09:00');
  act(() => testPhone.phone.setState({ isForeground: true }));
  await press(/2026/, 'radio');
  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});
