import { waitFor } from '@testing-library/react-native';

import { loseResponses } from '../../../dev/testing/lostResponse';
import { startTime } from '../../../dev/testing/sampleData';
import { createRegisteredPhone, type TestPhone } from '../../../dev/testing/testPhone';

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
  const { testPhone, deleteAccount } = await setUpDeletion();
  testPhone.backend.intercept((_request, response) => response.destroy());
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'no_response' });
  testPhone.backend.intercept(undefined);
  await testPhone.restart();
  await testPhone.getAccount().push.catchUp();
  expect(getStatus(testPhone)).toBe('signedIn');
});
