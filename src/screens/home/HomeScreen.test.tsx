import { act, screen } from '@testing-library/react-native';

import { addPedometerSteps, allPermissionsGranted } from '../../../dev/standIns/phone';
import { renderApp } from '../../../dev/testing/renderApp';
import { startTime } from '../../../dev/testing/sampleData';
import { createRegisteredPhone } from '../../../dev/testing/testPhone';

const healthSamples = [{ time: startTime, steps: 7420 }];

test("shows today's distance, kcal and points", async () => {
  renderApp(await createRegisteredPhone({ healthSamples }));
  expect(await screen.findByLabelText('5.7 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('170 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 points today')).toBeOnTheScreen();
});

async function renderWithMotionSensor() {
  const testPhone = await createRegisteredPhone({
    permissions: { ...allPermissionsGranted, health: 'denied' },
  });
  renderApp(testPhone);
  return testPhone.phone;
}

test('follows the motion sensor without health consent', async () => {
  const phone = await renderWithMotionSensor();
  act(() => addPedometerSteps(phone, 120));
  expect(await screen.findByLabelText('120 steps today')).toBeOnTheScreen();
});

test('marks the step point that was just earned', async () => {
  const phone = await renderWithMotionSensor();
  act(() => addPedometerSteps(phone, 2000));
  expect(await screen.findByText('+1 point')).toBeOnTheScreen();
});

test('does not mark a point again after the app was in the background', async () => {
  const phone = await renderWithMotionSensor();
  act(() => addPedometerSteps(phone, 2000));
  await screen.findByText('+1 point');
  await act(async () => phone.setState({ isForeground: false }));
  await act(async () => phone.setState({ isForeground: true }));
  expect(screen.queryByText('+1 point')).not.toBeOnTheScreen();
});

test('warns in low-power mode', async () => {
  renderApp(await createRegisteredPhone({ isLowPower: true }));
  expect(await screen.findByText(/Power saving is on/)).toBeOnTheScreen();
});

test('says so when no source counts steps', async () => {
  renderApp(await createRegisteredPhone({ permissions: { health: 'granted', motion: 'denied' } }));
  expect(await screen.findByText('Your steps are not being counted')).toBeOnTheScreen();
});

test('warns about expiry in late March', async () => {
  const testPhone = await createRegisteredPhone();
  testPhone.setTime('2027-03-25T12:00:00+09:00');
  renderApp(testPhone);
  expect(await screen.findByText('Points expire on 31 March')).toBeOnTheScreen();
});
