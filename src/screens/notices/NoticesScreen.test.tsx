import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getNoticeReads, getNotices, publishNotice } from '../../../dev/fakeBackend/routes/notices';
import { tapNotification } from '../../../dev/standIns/notifier';
import { allPermissionsGranted, type PhoneState } from '../../../dev/standIns/phone';
import { emitNoticePush, emitPush } from '../../../dev/standIns/pushGateway';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createRegisteredPhone } from '../../../dev/testing/testPhone';

const title = 'New course';
const body = [{ text: 'Call ' }, { text: '000-555-0110', url: 'tel:000-555-0110' }];

async function createPhoneWithNotice(overrides: Partial<PhoneState> = {}) {
  const testPhone = await createRegisteredPhone(overrides);
  return { testPhone, notice: publishNotice(testPhone.backend.state, title, { body }) };
}

async function openNotice() {
  await press('Notices, 1 unread');
  await press(/^Unread, New course/);
  await screen.findByRole('heading', { name: title });
}

test('says when there are no notices', async () => {
  renderApp(await createRegisteredPhone());
  await press('Notices');
  expect(await screen.findByText('No notices yet')).toBeOnTheScreen();
});

test("reading a notice clears its dot and Home's mark", async () => {
  renderApp((await createPhoneWithNotice()).testPhone);
  await openNotice();
  await press('Back');
  expect(await screen.findByRole('button', { name: /^New course/ })).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Notices' })).toBeOnTheScreen();
});

test('a notice read offline stays read after a restart, and is reported on reconnecting', async () => {
  const { testPhone, notice } = await createPhoneWithNotice();
  await testPhone.getAccount().push.catchUp();
  testPhone.phone.setState({ isOnline: false });
  renderApp(testPhone);
  await openNotice();
  await waitFor(() => expect(JSON.stringify(testPhone.diskContents)).toContain('unreadCount'));

  screen.unmount();
  await testPhone.restart();
  renderApp(testPhone);
  await press('Notices');
  expect(await screen.findByRole('button', { name: /^New course/ })).toBeOnTheScreen();

  act(() => testPhone.phone.setState({ isOnline: true }));
  await waitFor(() => expect(getNoticeReads(testPhone.getResident())).toContain(notice.id));
});

test('lists notices and offers Settings when notifications are denied', async () => {
  const permissions = { ...allPermissionsGranted, notifications: 'denied' } as const;
  renderApp((await createPhoneWithNotice({ permissions })).testPhone);
  await press('Notices, 1 unread');
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('loads older notices on request', async () => {
  const { testPhone } = await createPhoneWithNotice();
  Array.from({ length: 20 }, () => publishNotice(testPhone.backend.state, 'Newer'));
  renderApp(testPhone);
  await press('Notices, 21 unread');
  await press('Show more');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull());
});

test('tapping a scripted push opens the notice', async () => {
  const { testPhone, notice } = await createPhoneWithNotice();
  const { phone } = testPhone;
  renderApp(testPhone);
  emitNoticePush(phone, notice);
  await waitFor(() => expect(phone.getState().notifications).toHaveLength(1));
  act(() => phone.getState().notifications.forEach(shown => tapNotification(phone, shown)));
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a link opens its address', async () => {
  renderApp((await createPhoneWithNotice()).testPhone);
  await openNotice();
  await userEvent.press(screen.getByRole('link', { name: '000-555-0110' }));
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:000-555-0110'));
});

test('says when no app can open a link', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no activity found'));
  renderApp((await createPhoneWithNotice()).testPhone);
  await openNotice();
  await press(/^Call/);
  expect(await screen.findByText(/no app that can open this link/)).toBeOnTheScreen();
});

test('an open notice says so when it is withdrawn', async () => {
  const { testPhone } = await createPhoneWithNotice();
  renderApp(testPhone);
  await openNotice();
  getNotices(testPhone.backend.state).pop();
  emitPush(testPhone.phone, { type: 'notices_changed' });
  expect(await screen.findByText('This notice is no longer available')).toBeOnTheScreen();
});
