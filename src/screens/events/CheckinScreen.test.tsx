import { act, screen, userEvent } from '@testing-library/react-native';

import { addFakeEvent, fakeCheckinCode } from '../../../dev/fakeBackend/routes/events';
import { FakeProblem } from '../../../dev/fakeBackend/routeTypes';
import { sendProblem } from '../../../dev/fakeBackend/server';
import { allPermissionsGranted, type PhoneState } from '../../../dev/standIns/phone';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createRegisteredPhone } from '../../../dev/testing/testPhone';

async function openCheckin(overrides: Partial<PhoneState> = {}) {
  const testPhone = await createRegisteredPhone(overrides);
  const event = addFakeEvent(testPhone.backend.state);
  renderApp(testPhone);
  await press('Events');
  await screen.findByText(event.title);
  await press('Check in');
  const pointCamera = (qrPayloadInView = `sanpoint:checkin:${event.id}:${fakeCheckinCode}`) =>
    testPhone.phone.setState({ qrPayloadInView });
  const countCheckinRequests = () =>
    testPhone.backend.requestLog.filter(line => line.endsWith('/checkin')).length;
  return { ...testPhone, pointCamera, countCheckinRequests };
}

async function typeCode(code: string) {
  await press('Type code', 'radio');
  await userEvent.paste(await screen.findByLabelText('Check-in code'), code);
  await press('Check in');
}

test('a code that stays in view is sent once', async () => {
  const { pointCamera, countCheckinRequests } = await openCheckin();
  pointCamera();
  expect(await screen.findByText('You now have 30 points.')).toBeOnTheScreen();
  expect(countCheckinRequests()).toBe(1);
});

test('the list shows the check-in afterwards', async () => {
  (await openCheckin()).pointCamera();
  await press('Done');
  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

test.each([
  ['already_checked_in', 'Already checked in'],
  ['event_not_started', 'This event has not started'],
  ['event_ended', 'This event has ended'],
  ['event_cancelled', 'This event was cancelled'],
  ['other_municipality', 'This event is for another municipality'],
  ['invalid_code', 'That code did not work'],
  ['rate_limited', 'Too many tries'],
] as const)('explains %s', async (code, expectedTitle) => {
  const { backend, pointCamera } = await openCheckin();
  backend.intercept((_request, response) => sendProblem(response, new FakeProblem(409, code)));
  pointCamera();
  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('another kind of QR code is not sent', async () => {
  const { pointCamera, countCheckinRequests } = await openCheckin();
  pointCamera('https://example.com/');
  expect(await screen.findByText(/not a Sanpoint check-in code/)).toBeOnTheScreen();
  expect(countCheckinRequests()).toBe(0);
});

test('a typed code checks in without a camera', async () => {
  await openCheckin({ hasCamera: false });
  await screen.findByText('The camera cannot be used');
  await typeCode('１２３ ４５６');
  expect(await screen.findByText('You are checked in')).toBeOnTheScreen();
});

test('a refused typed code stays for correction', async () => {
  await openCheckin();
  await typeCode('123457');
  await press('Try again');
  expect(screen.getByLabelText('Check-in code')).toHaveDisplayValue('123457');
});

test('the camera permission is requested at the first scan', async () => {
  await openCheckin({ permissions: { ...allPermissionsGranted, camera: 'undetermined' } });
  await press('Allow');
  expect(await screen.findByText(/Point the camera/)).toBeOnTheScreen();
});

test('a denied camera offers Settings', async () => {
  const { phone } = await openCheckin({
    permissions: { ...allPermissionsGranted, camera: 'denied' },
  });
  await press('Open Settings');
  expect(phone.getState().settingsOpenCount).toBe(1);
});

test('scanning needs a connection', async () => {
  const { phone } = await openCheckin();
  act(() => phone.setState({ isOnline: false }));
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
});
