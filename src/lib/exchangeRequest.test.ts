import { getExchanges, getRewardOptions } from '../../dev/fakeBackend/routes/exchanges';
import { createPointLine } from '../../dev/fakeBackend/routes/points';
import { moveToOtherPhone } from '../../dev/testing/oldPhone';
import { createRegisteredPhone } from '../../dev/testing/testPhone';
import { waitFor } from '../../dev/testing/waitFor';
import { issueRecoveryCode } from '../api/account';

/** A resident with 1,200 points has confirmed an exchange, whose request never arrived. */
async function setUpLostRequest() {
  const testPhone = await createRegisteredPhone();
  const { backend } = testPhone;
  const resident = testPhone.getResident();
  resident.pointLines.push(createPointLine({ date: '2027-01-10', kind: 'event', amount: 1200 }));
  const body = { optionId: getRewardOptions(backend.state).A[0]?.id ?? '', units: 1 };
  backend.intercept((_request, response) => response.destroy());
  await expect(testPhone.getAccount().exchangeRequest.submit(body)).rejects.toMatchObject({
    code: 'no_response',
  });
  backend.intercept(undefined);
  return { testPhone, resident, body };
}

test('an unconfirmed exchange is sent by the next synchronization', async () => {
  const { testPhone, resident } = await setUpLostRequest();
  await testPhone.restart();
  await testPhone.getAccount().synchronize();
  expect(getExchanges(resident)).toHaveLength(1);
});

test('a resident who has not seen that result is not charged again for a second try', async () => {
  const { testPhone, resident, body } = await setUpLostRequest();
  await testPhone.getAccount().synchronize();
  await testPhone.getAccount().exchangeRequest.submit(body);
  expect(getExchanges(resident)).toHaveLength(1);
});

test('an accepted exchange is not sent by later synchronizations', async () => {
  const { testPhone } = await setUpLostRequest();
  await testPhone.getAccount().synchronize();
  testPhone.backend.requestLog.length = 0;
  await testPhone.getAccount().synchronize();
  expect(testPhone.backend.requestLog).not.toContain('POST /exchanges');
});

test('an unconfirmed exchange is dropped when the account leaves the phone', async () => {
  const { testPhone, resident } = await setUpLostRequest();
  const { session, transfer } = testPhone.services;
  const { code } = await issueRecoveryCode(testPhone.getAccount().api);
  moveToOtherPhone(testPhone);
  await testPhone.getAccount().synchronize();
  await waitFor(() => expect(session.store.getState().status).toBe('signedOut'));

  await transfer.redeem({ code, birthYear: resident.profile.birthYear });
  await testPhone.getAccount().synchronize();
  expect(getExchanges(resident)).toEqual([]);
});
