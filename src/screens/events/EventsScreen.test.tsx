import { act, screen } from '@testing-library/react-native';

import { addFakeEvent } from '../../../dev/fakeBackend/routes/events';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createRegisteredPhone } from '../../../dev/testing/testPhone';

const nextWeek = { startsAt: '2027-01-22T01:00:00Z', endsAt: '2027-01-22T03:00:00Z' };

async function openEvents(...events: Parameters<typeof addFakeEvent>[1][]) {
  const testPhone = await createRegisteredPhone();
  events.forEach(fields => addFakeEvent(testPhone.backend.state, fields));
  renderApp(testPhone);
  await press('Events');
  return testPhone;
}

test('says so when no event is planned', async () => {
  await openEvents();
  expect(await screen.findByText('No events are planned yet')).toBeOnTheScreen();
});

test('shows times in the program time zone', async () => {
  await openEvents(nextWeek);
  expect(await screen.findByText('Friday 22 January, 10:00–12:00')).toBeOnTheScreen();
});

test('a cancelled event offers no check-in', async () => {
  await openEvents({ cancelled: true });
  await press(/Park walk/);
  expect(await screen.findByText(/was cancelled/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in' })).not.toBeOnTheScreen();
});

test('a listed event opens offline', async () => {
  const { phone } = await openEvents(nextWeek);
  await screen.findByText('Park walk');
  act(() => phone.setState({ isOnline: false }));
  await press(/Park walk/);
  expect(await screen.findByText('A 3 km loop around the pond.')).toBeOnTheScreen();
});
