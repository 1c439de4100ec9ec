import { act, fireEvent, screen } from '@testing-library/react-native';

import { getElement } from '../../../dev/gps/getElement';
import { issueCodeOnOldPhone } from '../../../dev/testing/oldPhone';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createRegisteredPhone, createTestPhone } from '../../../dev/testing/testPhone';
import type { Schemas } from '../../api/types';

const submitLabel = 'Transfer to this phone';

async function fillForm({ code, birthYear }: Schemas['TransferRedemption']) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
  await press('Birth year');
  const picker = getElement(screen.getAllByLabelText('Birth year').reverse(), 0);
  fireEvent(picker, 'valueChange', String(birthYear));
  await press('Done');
}

async function openFromWelcome() {
  const testPhone = await createTestPhone();
  const { redemption } = await issueCodeOnOldPhone(testPhone);
  renderApp(testPhone);
  await press('Transfer from old phone');
  return { testPhone, redemption };
}

async function lockCode() {
  const { testPhone, redemption } = await openFromWelcome();
  const wrongRedemption = { ...redemption, birthYear: 1960 };
  for (let count = 0; count < 4; count += 1) {
    await expect(testPhone.services.transfer.redeem(wrongRedemption)).rejects.toMatchObject({
      code: 'invalid_code',
    });
  }
  await fillForm(wrongRedemption);
  await press(submitLabel);
  await screen.findByText('This code is locked for now');
  return testPhone;
}

test('a code of the wrong length is explained beside its field', async () => {
  await openFromWelcome();
  await fillForm({ code: 'AC34', birthYear: 1958 });
  await press(submitLabel);
  expect(await screen.findByText(/^Enter the 8 letters and numbers/)).toBeOnTheScreen();
});

test('a wrong birth year is explained', async () => {
  const { redemption } = await openFromWelcome();
  await fillForm({ ...redemption, birthYear: 1960 });
  await press(submitLabel);
  expect(await screen.findByText('The code or birth year does not match')).toBeOnTheScreen();
});

test('a locked code shows the remaining time', async () => {
  await lockCode();
  expect(screen.getByText(/Try again in 60 minutes/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: submitLabel })).toBeDisabled();
});

test('the lock does not apply to another code', async () => {
  await lockCode();
  fireEvent.changeText(screen.getByLabelText('Code'), 'XY79AC34');
  expect(screen.getByRole('button', { name: submitLabel })).toBeEnabled();
});

test('says "Connection needed" offline', async () => {
  const { testPhone, redemption } = await openFromWelcome();
  act(() => testPhone.phone.setState({ isOnline: false }));
  await fillForm(redemption);
  await press(submitLabel);
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
});

test('a resident who registered again replaces that account after a confirmation', async () => {
  const testPhone = await createRegisteredPhone();
  const { redemption } = await issueCodeOnOldPhone(testPhone);
  renderApp(testPhone);
  await press('More', 'tab');
  await press(/^Enter a code/);
  await fillForm(redemption);
  await press(submitLabel);
  await press('Replace account');
  await screen.findByText('Your account is now on this phone');
  await press('More', 'tab');
  expect(await screen.findByText('Old Phone')).toBeOnTheScreen();
});
