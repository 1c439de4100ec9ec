import { act, screen } from '@testing-library/react-native';

import { scripts } from '../../../dev/gps/scripts';
import { createGpsFeed } from '../../../dev/standIns/gpsFeed';
import { allPermissionsGranted, type PhoneState } from '../../../dev/standIns/phone';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createRegisteredPhone } from '../../../dev/testing/testPhone';

async function openCourse(overrides: Partial<PhoneState> = {}) {
  const testPhone = await createRegisteredPhone(overrides);
  renderApp(testPhone);
  await press('Start a walk');
  return testPhone;
}

async function recordWalk(fixes = scripts.town.slice(0, 100)) {
  const testPhone = await openCourse();
  await screen.findByText('Looking for GPS');
  await press('Start walking');
  await act(async () => createGpsFeed(testPhone.phone).walk(fixes));
  return testPhone;
}

async function finishWalk() {
  await press('Stop');
  await press('Finish and save');
}

test.each<[string, Partial<PhoneState>]>([
  ['Location is needed', { permissions: { ...allPermissionsGranted, location: 'denied' } }],
  ['Precise location is needed', { isLocationPrecise: false }],
  ['Location is turned off', { isLocationEnabled: false }],
])('cannot start while it says "%s"', async (title, overrides) => {
  await openCourse(overrides);
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start walking' })).toBeDisabled();
});

test('says that steps measure the distance while the signal is weak', async () => {
  await recordWalk(scripts.townWithWeakSignal.slice(0, 100));
  expect(screen.getByText(/distance is worked out from your steps/)).toBeOnTheScreen();
  expect(screen.getByText('0.13')).toBeOnTheScreen();
});

test('shows a walk in progress on Home', async () => {
  await recordWalk();
  await press('Back');
  expect(await screen.findByRole('button', { name: /Walk in progress/ })).toBeOnTheScreen();
});

test('shows the summary on stopping', async () => {
  await recordWalk();
  await finishWalk();
  expect(await screen.findByText('Well done!')).toBeOnTheScreen();
  expect(screen.getByLabelText('170 steps')).toBeOnTheScreen();
});

test('lists a walk that was saved offline as not sent', async () => {
  const { phone } = await recordWalk();
  act(() => phone.setState({ isOnline: false }));
  await finishWalk();
  await screen.findByText('Well done!');
  await press('Back');
  await press('Past walks');
  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
});

test('removes a deleted walk from the history', async () => {
  await recordWalk();
  await finishWalk();
  await press('Delete walk');
  await press('Delete');
  await press('Past walks');
  expect(await screen.findByText('No walks yet')).toBeOnTheScreen();
});
