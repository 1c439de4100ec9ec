import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listStoredRecords, openRecords } from '../../../dev/testing/healthRecords';
import { press } from '../../../dev/testing/renderApp';
import { msPerDay } from '../../models/dates';

const storedRecord = { date: '2027-01-12', weightKg: 66, pulse: 70 };

async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function openForm() {
  const testPhone = await openRecords();
  await press('Add record');
  return testPhone;
}

async function openStoredRecord() {
  const testPhone = await openRecords([storedRecord]);
  await press(/Latest record/);
  await press(/^Tuesday 12 January/);
  return testPhone;
}

test('BMI follows the weight as it is typed', async () => {
  await openForm();
  await typeText('Weight', '６５');
  expect(screen.getByLabelText('BMI 22.5')).toBeOnTheScreen();
});

test('an empty form asks for a measurement', async () => {
  await openForm();
  await press('Save');
  expect(await screen.findByText('Enter at least one measurement.')).toBeOnTheScreen();
});

test('correcting diastolic clears the error on systolic', async () => {
  await openForm();
  await typeText('Systolic', '80');
  await typeText('Diastolic', '90');
  await press('Save');
  await screen.findByText('Must be higher than diastolic.');
  await typeText('Diastolic', '60');
  await waitFor(() => expect(screen.queryByText('Must be higher than diastolic.')).toBeNull());
});

test('saving a blood pressure opens its graph', async () => {
  await openForm();
  await typeText('Systolic', '118');
  await typeText('Diastolic', '76');
  await press('Save');
  expect(await screen.findByRole('adjustable', { name: /118\/76 mmHg/ })).toBeOnTheScreen();
});

test('going back with typed input asks first', async () => {
  await openForm();
  await typeText('Weight', '65');
  await press('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a save that the phone cannot store is reported and keeps the input', async () => {
  const { services } = await openForm();
  await typeText('Weight', '65');
  jest.spyOn(services.device.storage, 'setItem').mockRejectedValue(new Error('disk is full'));
  await press('Save');
  expect(await screen.findByText('Your phone could not finish that')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('65');
});

test('clearing a field removes that measurement', async () => {
  const testPhone = await openStoredRecord();
  await typeText('Pulse', '');
  await press('Save');
  await waitFor(() => expect(listStoredRecords(testPhone)[0]).not.toHaveProperty('pulse'));
  expect(listStoredRecords(testPhone)).toMatchObject([{ weightKg: 66 }]);
});

test('a record deleted offline leaves the list at once', async () => {
  const { phone } = await openStoredRecord();
  act(() => phone.setState({ isOnline: false }));
  await press('Delete record');
  await press('Delete');
  expect(await screen.findByText('Records that you save appear here.')).toBeOnTheScreen();
});

test('a refused record can be fixed and is then sent', async () => {
  const testPhone = await openForm();
  await typeText('Weight', '65');
  testPhone.backend.state.clockOffsetMs -= msPerDay;
  await press('Save');
  await press('Home', 'tab');
  await press(/could not be sent/);
  await press('Fix');
  await press(/^Date/);
  await typeText('YYYY-MM-DD', '2027-01-14');
  await press('OK');
  await press('Save');

  expect(await screen.findByText('Nothing needs your attention')).toBeOnTheScreen();
  await waitFor(() => expect(listStoredRecords(testPhone)).toMatchObject([{ date: '2027-01-14' }]));
});
