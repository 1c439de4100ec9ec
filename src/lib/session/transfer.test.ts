import { loseResponses } from '../../../dev/testing/lostResponse';
import { issueCodeOnOldPhone } from '../../../dev/testing/oldPhone';
import {
  createRegisteredPhone,
  createTestPhone,
  type TestPhone,
} from '../../../dev/testing/testPhone';
import { waitFor } from '../../../dev/testing/waitFor';
import { issueTransferCode } from '../../api/account';
import { getProfile } from '../../api/profile';

const getSessionState = (testPhone: TestPhone) => testPhone.services.session.store.getState();

async function redeemWithLostResponse() {
  const testPhone = await createTestPhone();
  const { profileId, redemption } = await issueCodeOnOldPhone(testPhone);
  loseResponses(testPhone.backend, 'POST /transfer/redeem');
  await expect(testPhone.services.transfer.redeem(redemption)).rejects.toMatchObject({
    code: 'no_response',
  });
  testPhone.backend.intercept(undefined);
  return { testPhone, redemption, expectedState: { status: 'signedIn', profileId } };
}

/** Runs task once, between the storing of the next token and the opening of its account. */
function runAfterTokenIsStored({ services }: TestPhone, task: () => Promise<unknown>): void {
  const { secureStorage } = services.device;
  const { setItem } = secureStorage;
  const spy = jest.spyOn(secureStorage, 'setItem').mockImplementation(async (key, value) => {
    await setItem(key, value);
    if (key === 'credentials') {
      spy.mockRestore();
      await task();
    }
  });
}

test('a retry after a lost response keeps the account', async () => {
  const { testPhone, redemption, expectedState } = await redeemWithLostResponse();
  await testPhone.services.transfer.redeem(redemption);
  expect(getSessionState(testPhone)).toEqual(expectedState);
});

test('a transfer with a lost response finishes at the next launch', async () => {
  const { testPhone, expectedState } = await redeemWithLostResponse();
  await testPhone.restart();
  await waitFor(() => expect(getSessionState(testPhone)).toEqual(expectedState));
});

test('a transfer with a lost response finishes when the phone reconnects', async () => {
  const { testPhone, expectedState } = await redeemWithLostResponse();
  testPhone.phone.setState({ isOnline: false });
  testPhone.phone.setState({ isOnline: true });
  await waitFor(() => expect(getSessionState(testPhone)).toEqual(expectedState));
});

test('a transfer with a lost response finishes when the app returns to the foreground', async () => {
  const { testPhone, expectedState } = await redeemWithLostResponse();
  testPhone.phone.setState({ isForeground: false });
  testPhone.phone.setState({ isForeground: true });
  await waitFor(() => expect(getSessionState(testPhone)).toEqual(expectedState));
});

test('registering after a lost response opens the transferred account', async () => {
  const { testPhone, expectedState } = await redeemWithLostResponse();
  await testPhone.register();
  expect(getSessionState(testPhone)).toEqual(expectedState);
});

test('a registration that waited for a transfer does not replace its account', async () => {
  const { testPhone, expectedState } = await redeemWithLostResponse();
  await Promise.all([testPhone.services.transfer.resume(), testPhone.register()]);
  expect(getSessionState(testPhone)).toEqual(expectedState);
});

test("a token reissued to the previous account does not replace the new account's", async () => {
  const testPhone = await createRegisteredPhone();
  const previousAccount = testPhone.getAccount();
  const { profileId, redemption } = await issueCodeOnOldPhone(testPhone);
  testPhone.backend.intercept((request, response, respond) => {
    if (request.headers.authorization === `Bearer ${testPhone.getResident().token}`) {
      response.setHeader('X-Session-Token', 'reissued');
    }
    void respond();
  });
  runAfterTokenIsStored(testPhone, () => getProfile(previousAccount.api));

  await testPhone.services.transfer.redeem(redemption);
  await testPhone.restart();
  expect(getSessionState(testPhone)).toEqual({ status: 'signedIn', profileId });
});

test('a code that was entered offline is not sent later', async () => {
  const testPhone = await createTestPhone();
  const { redemption } = await issueCodeOnOldPhone(testPhone);
  testPhone.phone.setState({ isOnline: false });
  await expect(testPhone.services.transfer.redeem(redemption)).rejects.toMatchObject({
    code: 'offline',
  });
  testPhone.phone.setState({ isOnline: true });
  await testPhone.services.transfer.resume();
  expect(testPhone.backend.requestLog).not.toContain('POST /transfer/redeem');
});

test("entering this phone's own code keeps the new token although the old one gets a 401", async () => {
  const testPhone = await createRegisteredPhone();
  const { api, profileId } = testPhone.getAccount();
  const { code } = await issueTransferCode(api);
  runAfterTokenIsStored(testPhone, () =>
    expect(getProfile(api)).rejects.toMatchObject({ code: 'session_revoked' }),
  );

  await testPhone.services.transfer.redeem({ code, birthYear: 1958 });
  await testPhone.restart();
  expect(getSessionState(testPhone)).toEqual({ status: 'signedIn', profileId });
});
