import { FakeProblem } from '../../../dev/fakeBackend/routeTypes';
import { sendProblem } from '../../../dev/fakeBackend/server';
import { loseResponses } from '../../../dev/testing/lostResponse';
import { startTime } from '../../../dev/testing/sampleData';
import {
  createRegisteredPhone,
  createTestPhone,
  type TestPhone,
} from '../../../dev/testing/testPhone';
import { getProfile } from '../../api/profile';

const getState = (testPhone: TestPhone) => testPhone.services.session.store.getState();

/** Makes the server answer an upload of new steps with 401, and waits for the sign-out. */
async function signOutDuringUpload(
  code: 'session_invalid' | 'session_revoked',
): Promise<TestPhone> {
  const testPhone = await createRegisteredPhone();
  const signedOut = new Promise(resolve => testPhone.services.session.store.subscribe(resolve));
  testPhone.backend.intercept((_request, response) =>
    sendProblem(response, new FakeProblem(401, code)),
  );
  testPhone.phone.setState({ healthSamples: [{ time: startTime, steps: 5000 }] });
  await testPhone.getAccount().synchronize();
  await signedOut;
  testPhone.backend.intercept(undefined);
  testPhone.phone.setState({ healthSamples: [] });
  return testPhone;
}

test('a wrong signing key costs neither the account nor a queued write', async () => {
  const testPhone = await signOutDuringUpload('session_invalid');
  expect(getState(testPhone)).toEqual({ status: 'signedOut', reason: 'rejected', unsentCount: 1 });

  await testPhone.services.session.restore();
  await testPhone.getAccount().synchronize();

  expect(testPhone.getResident().days).toMatchObject([{ steps: 5000 }]);
});

test('a revoked session erases the token', async () => {
  const testPhone = await signOutDuringUpload('session_revoked');
  expect(JSON.stringify(testPhone.diskContents)).not.toContain(testPhone.getResident().token);
});

test('a revoked session is still explained after a restart', async () => {
  const testPhone = await signOutDuringUpload('session_revoked');
  await testPhone.restart();
  expect(getState(testPhone)).toEqual({ status: 'signedOut', reason: 'revoked', unsentCount: 1 });
});

test("one profile's queued writes are not sent under another", async () => {
  const testPhone = await signOutDuringUpload('session_revoked');
  await testPhone.register();
  await testPhone.getAccount().synchronize();
  expect(testPhone.backend.state.residents.flatMap(resident => resident.days)).toEqual([]);
});

test('the account opens once secure storage is readable again', async () => {
  const testPhone = await createRegisteredPhone();
  testPhone.phone.setState({ isSecureStorageReadable: false });
  await testPhone.restart();
  expect(getState(testPhone).status).toBe('storageUnreadable');

  testPhone.phone.setState({ isSecureStorageReadable: true });
  await testPhone.services.start();

  expect(getState(testPhone).status).toBe('signedIn');
});

test('a registration that is cut off by process death creates one account', async () => {
  const testPhone = await createTestPhone();
  loseResponses(testPhone.backend, 'POST /register');
  await expect(testPhone.register()).rejects.toMatchObject({ code: 'no_response' });
  testPhone.backend.intercept(undefined);

  await testPhone.restart();
  await testPhone.register();

  expect(testPhone.backend.state.residents).toHaveLength(1);
});

test('a reissued token replaces the stored one', async () => {
  const testPhone = await createRegisteredPhone();
  testPhone.backend.intercept((_request, response, respond) => {
    response.setHeader('X-Session-Token', 'reissued');
    void respond();
  });
  await getProfile(testPhone.getAccount().api);
  expect(testPhone.diskContents['secure/credentials']).toContain('reissued');
});
