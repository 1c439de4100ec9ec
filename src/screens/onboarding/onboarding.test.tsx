import { fireEvent, screen, within } from '@testing-library/react-native';

import { press, renderApp } from '../../../dev/testing/renderApp';
import { createTestPhone } from '../../../dev/testing/testPhone';

async function openRegisterScreen() {
  const testPhone = await createTestPhone();
  renderApp(testPhone);
  await press('Get started');
  await screen.findByLabelText('Nickname');
  return testPhone;
}

test('an invalid height is explained and nothing is sent', async () => {
  const { backend } = await openRegisterScreen();
  fireEvent.changeText(screen.getByLabelText('Height'), '17');
  await press('Register');
  expect(await screen.findByText('Enter a height from 50 to 250 cm.')).toBeOnTheScreen();
  expect(backend.requestLog).not.toContain('POST /register');
});

test('the terms can be read before agreeing', async () => {
  await openRegisterScreen();
  await press('Minato Town', 'radio');
  await press('Read the terms');
  expect(await screen.findByText('Points expire every 31 March.')).toBeOnTheScreen();
});

test('going back with typed input asks first', async () => {
  await openRegisterScreen();
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Walker');
  await press('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a denied permission gets a card that opens Settings', async () => {
  const testPhone = await createTestPhone({
    permissions: {
      health: 'granted',
      motion: 'granted',
      location: 'denied',
      notifications: 'granted',
    },
  });
  await testPhone.register();
  renderApp(testPhone);
  fireEvent.press(
    within(await screen.findByLabelText('Location')).getByRole('button', { name: 'Open Settings' }),
  );
  await screen.findByRole('button', { name: 'Open Settings', busy: false });
  expect(testPhone.phone.getState().settingsOpenCount).toBe(1);
});

test('a tablet shows the unsupported-device screen', async () => {
  renderApp(await createTestPhone({ isTablet: true }));
  expect(await screen.findByText('Unsupported device')).toBeOnTheScreen();
});
