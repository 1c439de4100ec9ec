import { loseResponses } from '../../../dev/testing/lostResponse';
import { moveToOtherPhone } from '../../../dev/testing/oldPhone';
import { startTime } from '../../../dev/testing/sampleData';
import { createRegisteredPhone, type TestPhone } from '../../../dev/testing/testPhone';
import { waitFor } from '../../../dev/testing/waitFor';
import { getProfile } from '../../api/profile';

async function setUpDeletion() {
  const testPhone = await createRegisteredPhone({
    healthSamples: [{ time: startTime, steps: 7420 }],
  });
  const account = testPhone.getAccount();
  return {
    testPhone,
    account,
    deleteAccount: () => testPhone.services.session.deleteAccount(account),
    listKeysWithProfileId: () =>
      Object.entries(testPhone.diskContents)
        .filter(entry => entry.join().includes(account.profileId))
        .map(([key]) => key),
  };
}

async function deleteWithLostResponse() {
  const fixture = await setUpDeletion();
  loseResponses(fixture.testPhone.backend, 'DELETE /account');
  await expect(fixture.deleteAccount()).rejects.toMatchObject({ code: 'no_response' });
  fixture.testPhone.backend.intercept(undefined);
  return fixture;
}

async function deleteWithLostRequest() {
  const fixture = await setUpDeletion();
  fixture.testPhone.backend.intercept((_request, response) => response.destroy());
  await expect(fixture.deleteAccount()).rejects.toMatchObject({ code: 'no_response' });
  fixture.testPhone.backend.intercept(undefined);
  return fixture;
}

const getStatus = ({ services }: TestPhone) => services.session.store.getState().status;

test("deletion removes the account's token and data from the phone", async () => {
  const { deleteAccount, listKeysWithProfileId } = await setUpDeletion();
  expect(listKeysWithProfileId()).not.toEqual([]);
  await deleteAccount();
  expect(listKeysWithProfileId()).toEqual([]);
});

test('work that finishes after the deletion stores nothing', async () => {
  const { account, deleteAccount, listKeysWithProfileId } = await setUpDeletion();
  await deleteAccount();
  await account.stepSync.log.update({ isHealthStoreEmpty: true });
  expect(listKeysWithProfileId()).toEqual([]);
});

test('a retry after a lost response finishes the deletion', async () => {
  const { deleteAccount, listKeysWithProfileId } = await deleteWithLostResponse();
  await deleteAccount();
  expect(listKeysWithProfileId()).toEqual([]);
});

test('a deletion with a lost response finishes at the first request after a restart', async () => {
  const { testPhone, listKeysWithProfileId } = await deleteWithLostResponse();
  await testPhone.restart();
  void testPhone.services.session.getAccount()?.push.catchUp();
  await waitFor(() => expect(getStatus(testPhone)).toBe('unregistered'));
  expect(listKeysWithProfileId()).toEqual([]);
});

test('a deletion that never reached the server keeps the account', async () => {
  const { testPhone } = await deleteWithLostRequest();
  await testPhone.restart();
  await testPhone.getAccount().push.catchUp();
  expect(getStatus(testPhone)).toBe('signedIn');
});

test('a transfer after a failed deletion is not taken for the deletion', async () => {
  const { testPhone, account } = await deleteWithLostRequest();
  await account.synchronize();

  moveToOtherPhone(testPhone);
  await expect(getProfile(account.api)).rejects.toMatchObject({ code: 'session_revoked' });

  await waitFor(() => expect(getStatus(testPhone)).toBe('signedOut'));
});

test('confirming a deletion twice leaves nothing on the phone', async () => {
  const { deleteAccount, listKeysWithProfileId } = await setUpDeletion();
  await Promise.all([deleteAccount(), deleteAccount()]);
  expect(listKeysWithProfileId()).toEqual([]);
});
