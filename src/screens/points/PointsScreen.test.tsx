import { screen } from '@testing-library/react-native';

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
