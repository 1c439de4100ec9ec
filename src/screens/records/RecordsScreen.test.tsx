import { act, fireEvent, screen } from '@testing-library/react-native';

import { openRecords } from '../../../dev/testing/healthRecords';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createRegisteredPhone } from '../../../dev/testing/testPhone';
import { listDates } from '../../models/dates';

const januaryWeights = [
  { date: '2027-01-04', weightKg: 66 },
  { date: '2027-01-12', weightKg: 64.8 },
];

const findGraph = (name: string) =>
  screen.findByRole('adjustable', { name: new RegExp(`^${name}`) });

test('an empty month says so', async () => {
  await openRecords();
  expect(await screen.findByText('No data this month')).toBeOnTheScreen();
});

test("the steps graph has the month's average and total", async () => {
  const healthSamples = [
    { time: '2027-01-13T10:00:00+09:00', steps: 6000 },
    { time: '2027-01-14T10:00:00+09:00', steps: 9000 },
  ];
  renderApp(await createRegisteredPhone({ healthSamples }));
  await press('Records', 'tab');
  expect(await screen.findByLabelText('7,500 daily average')).toBeOnTheScreen();
  expect(screen.getByLabelText('15,000 total')).toBeOnTheScreen();
});

test("the weight graph has the month's change", async () => {
  await openRecords(januaryWeights);
  await press('Weight', 'radio');
  expect(await screen.findByLabelText('−1.2 change in the month')).toBeOnTheScreen();
});

test('a screen reader gets a summary of the graph', async () => {
  await openRecords(januaryWeights);
  await press('Weight', 'radio');
  expect(await findGraph('Weight')).toHaveAccessibleName(
    'Weight graph, January 2027. 2 days recorded. Average 65.4 kg. Highest 66.0 kg. Lowest 64.8 kg.',
  );
});

test('a screen reader steps through the recorded days', async () => {
  await openRecords(januaryWeights);
  await press('Weight', 'radio');
  const graph = await findGraph('Weight');
  fireEvent(graph, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(graph).toHaveAccessibilityValue({ text: 'Monday 4 January: 66.0 kg' });
});

test('no month after the current one can be opened', async () => {
  await openRecords();
  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('a month that was viewed has its other graphs offline', async () => {
  const { phone } = await openRecords([{ date: '2026-12-20', weightKg: 66 }]);
  await press('Previous month');
  await screen.findByText('No data this month');
  await press('Next month');
  act(() => phone.setState({ isOnline: false }));

  await press('Previous month');
  await press('Weight', 'radio');

  expect(await findGraph('Weight graph, December 2026')).toBeOnTheScreen();
});

test('a month that was never viewed needs a connection', async () => {
  const { phone } = await openRecords();
  act(() => phone.setState({ isOnline: false }));
  await press('Previous month');
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
});

test('a month three years back loads without the months between', async () => {
  const dates = listDates('2024-01-01', '2027-01-15');
  const { backend } = await openRecords(dates.map(date => ({ date, weightKg: 65 })));
  await press('Weight', 'radio');
  await press(/Choose a month/);
  for (let count = 0; count < 3; count += 1) {
    await press('Previous year');
  }
  await press('Feb');

  expect(await findGraph('Weight graph, February 2024. 29 days')).toBeOnTheScreen();
  expect(backend.requestLog.filter(request => request === 'GET /health-records')).toHaveLength(2);
});
