import { addFakeEvent, fakeCheckinCode } from '../../dev/fakeBackend/routes/events';
import { loseResponses } from '../../dev/testing/lostResponse';
import { createRegisteredPhone, type TestPhone } from '../../dev/testing/testPhone';
import { submitCheckin } from './checkin';

function addEventCode({ backend }: TestPhone) {
  return { eventId: addFakeEvent(backend.state).id, code: fakeCheckinCode };
}

async function checkInAndLoseResponse(testPhone: TestPhone) {
  const checkinCode = addEventCode(testPhone);
  loseResponses(testPhone.backend, `POST /events/${checkinCode.eventId}/checkin`);
  await expect(submitCheckin(testPhone.getAccount(), checkinCode)).rejects.toMatchObject({
    code: 'no_response',
  });
  testPhone.backend.intercept(undefined);
  return checkinCode;
}

test('a retry after a lost response and a restart reports the original success', async () => {
  const testPhone = await createRegisteredPhone();
  const checkinCode = await checkInAndLoseResponse(testPhone);
  await testPhone.restart();

  const checkin = await submitCheckin(testPhone.getAccount(), checkinCode);
  expect(checkin).toMatchObject({ points: 30, balance: 30 });
});

test('a lost response does not swallow the check-in to the next event', async () => {
  const testPhone = await createRegisteredPhone();
  await checkInAndLoseResponse(testPhone);
  const nextCode = addEventCode(testPhone);

  const checkin = await submitCheckin(testPhone.getAccount(), nextCode);
  expect(checkin).toMatchObject({ eventId: nextCode.eventId, balance: 60 });
});

test('a check-in that failed offline is not sent later', async () => {
  const testPhone = await createRegisteredPhone();
  testPhone.phone.setState({ isOnline: false });
  await expect(
    submitCheckin(testPhone.getAccount(), addEventCode(testPhone)),
  ).rejects.toMatchObject({ code: 'offline' });
  testPhone.phone.setState({ isOnline: true });

  const checkin = await submitCheckin(testPhone.getAccount(), addEventCode(testPhone));
  expect(checkin.balance).toBe(30);
});
