import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { allPermissionsGranted, type PhoneState } from '../../../dev/standIns/phone';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createRegisteredPhone } from '../../../dev/testing/testPhone';

async function openMore(overrides?: Partial<PhoneState>) {
  const testPhone = await createRegisteredPhone(overrides);
  renderApp(testPhone);
  await press('More', 'tab');
  return testPhone;
}

async function editField(label: string, text: string) {
  await press('Edit profile');
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('counts the permissions that are not allowed', async () => {
  await openMore({
    permissions: { ...allPermissionsGranted, motion: 'denied', notifications: 'denied' },
  });
  expect(await screen.findByText('2 not allowed')).toBeOnTheScreen();
});

test('shows an edited nickname after saving', async () => {
  await openMore();
  await editField('Nickname', 'Sunflower');
  await press('Save');
  expect(await screen.findByText('Sunflower')).toBeOnTheScreen();
});

test('keeps an edit that cannot be saved offline', async () => {
  const { phone } = await openMore();
  await editField('Height', '165');
  act(() => phone.setState({ isOnline: false }));
  await press('Save');
  await screen.findAllByText('Connection needed');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('165');
});

test('asks before discarding an edit', async () => {
  await openMore();
  await editField('Height', '165');
  await press('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('keeps the chosen appearance after a restart', async () => {
  const testPhone = await openMore();
  await press(/^Appearance/);
  await press('Green', 'radio');
  await press('Dark', 'radio');
  screen.unmount();
  await testPhone.restart();
  expect(testPhone.services.preferences.getState()).toMatchObject({
    themeColor: 'green',
    colorMode: 'dark',
  });
});

test('switches the language at once', async () => {
  await openMore();
  await press(/^Language/);
  await press('日本語', 'radio');
  expect(await screen.findByRole('radio', { name: 'スマホに合わせる' })).toBeOnTheScreen();
});

test("calls the resident's municipality", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openMore();
  await press('Help and contact');
  await press(/^000-555-0100/);
  expect(openUrl).toHaveBeenLastCalledWith('tel:0005550100');
});

test('copies the email address on a phone without a mail app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity found'));
  const { phone } = await openMore();
  await press('Help and contact');
  await press(/^health@town.example/);
  expect(phone.getState().clipboardText).toBe('health@town.example');
});

test('does not offer deletion without a current summary of what is lost', async () => {
  const { phone } = await openMore();
  act(() => phone.setState({ isOnline: false }));
  await press('Delete account');
  await screen.findByText('Connection needed');
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});
