import { act, screen } from '@testing-library/react-native';

import { getExchanges, getRewardOptions } from '../../../dev/fakeBackend/routes/exchanges';
import { createPointLine } from '../../../dev/fakeBackend/routes/points';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createRegisteredPhone, type TestPhone } from '../../../dev/testing/testPhone';

async function createPhoneWithPoints(amount: number): Promise<TestPhone> {
  const testPhone = await createRegisteredPhone();
  testPhone
    .getResident()
    .pointLines.push(createPointLine({ date: '2027-01-10', kind: 'event', amount }));
  return testPhone;
}

async function openExchange(testPhone: TestPhone): Promise<void> {
  renderApp(testPhone);
  await press('Points', 'tab');
  await press('Exchange');
  await screen.findByText('Choose a reward');
}

async function confirmExchange(points = '500'): Promise<void> {
  await press(`Exchange ${points} points`);
  await press('Confirm exchange');
}

/** The backend stores each exchange, but the connection drops before the response. */
function dropExchangeResponses({ backend }: TestPhone): void {
  backend.intercept((request, response, respond) => {
    if (request.method === 'POST' && request.url === '/exchanges') {
      jest.spyOn(response, 'end').mockImplementation(() => response.destroy());
    }
    void respond();
  });
}

test('exchanges the chosen number of units', async () => {
  const testPhone = await createPhoneWithPoints(1200);
  await openExchange(testPhone);
  await press('One more');
  await confirmExchange('1,000');

  expect(await screen.findByRole('heading', { name: 'Being prepared' })).toBeOnTheScreen();
  expect(getExchanges(testPhone.getResident())).toMatchObject([{ units: 2 }]);
});

test('offers no more units than the balance pays for', async () => {
  await openExchange(await createPhoneWithPoints(999));
  expect(screen.getByRole('button', { name: 'One more' })).toBeDisabled();
});

test('needs a connection', async () => {
  const testPhone = await createPhoneWithPoints(520);
  await openExchange(testPhone);
  act(() => testPhone.phone.setState({ isOnline: false }));

  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Exchange 500 points' })).toBeDisabled();
});

test('explains a balance that has dropped meanwhile', async () => {
  const testPhone = await createPhoneWithPoints(520);
  await openExchange(testPhone);
  testPhone.getResident().pointLines = [];
  await confirmExchange();

  expect(await screen.findByText(/Your balance has changed/)).toBeOnTheScreen();
});

test('says so when the only reward was withdrawn meanwhile', async () => {
  const testPhone = await createPhoneWithPoints(520);
  await openExchange(testPhone);
  getRewardOptions(testPhone.backend.state).A = [];
  await confirmExchange();

  expect(await screen.findByText('No rewards right now')).toBeOnTheScreen();
});

test('checking again after a lost response deducts once', async () => {
  const testPhone = await createPhoneWithPoints(1200);
  await openExchange(testPhone);
  dropExchangeResponses(testPhone);
  await confirmExchange();
  await screen.findByText(/We could not confirm your last exchange/);

  testPhone.backend.intercept(undefined);
  await press('Check again');
  expect(await screen.findByRole('heading', { name: 'Being prepared' })).toBeOnTheScreen();
  expect(getExchanges(testPhone.getResident())).toHaveLength(1);
});

test('an unconfirmed exchange is resolved after process death', async () => {
  const testPhone = await createPhoneWithPoints(1200);
  await openExchange(testPhone);
  dropExchangeResponses(testPhone);
  await confirmExchange();
  await screen.findByText(/We could not confirm your last exchange/);

  screen.unmount();
  testPhone.backend.intercept(undefined);
  await testPhone.restart();
  renderApp(testPhone);
  await press('Points', 'tab');
  await press('Exchange');
  expect(await screen.findByRole('heading', { name: 'Being prepared' })).toBeOnTheScreen();
  expect(getExchanges(testPhone.getResident())).toHaveLength(1);
});
