import type { Schemas } from '../../src/api/types';
import { createServices } from '../../src/lib/createServices';
import { registerAccount } from '../../src/lib/session/registration';
import { startFakeBackend } from '../fakeBackend/server';
import { createStandInDevice } from '../standIns/device';
import { allPermissionsGranted, createPhone, type PhoneState } from '../standIns/phone';
import { createObjectStorage } from '../standIns/storage';
import { addCleanup } from './cleanup';
import { createRegistration, startTime } from './sampleData';

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

function requireValue<Value>(value: Value | undefined, name: string): Value {
  if (value === undefined) {
    throw new Error(`the test phone has no ${name}`);
  }
  return value;
}

/** The app's services on a simulated phone with its own fake backend. No account exists yet. */
export async function createTestPhone(overrides: Partial<PhoneState> = {}) {
  const backend = await startFakeBackend();
  const phone = createPhone(overrides);
  const diskContents: Record<string, string> = {};
  const launch = () =>
    createServices(createStandInDevice(phone, createObjectStorage(diskContents), backend.url));

  const testPhone = {
    backend,
    phone,
    diskContents,
    services: launch(),
    getAccount: () => requireValue(testPhone.services.session.getAccount(), 'signed-in account'),
    /** The first resident as the fake backend stores it. */
    getResident: () => requireValue(backend.state.residents[0], 'registered resident'),
    /** Sets the clocks of both the phone and the backend. */
    setTime(time: string) {
      backend.state.clockOffsetMs = Date.parse(time) - Date.now();
      phone.setState({ clockOffsetMs: backend.state.clockOffsetMs });
    },
    register: (municipality?: Schemas['MunicipalityCode']): Promise<void> =>
      registerAccount(testPhone.services, createRegistration(municipality)),
    /** Simulates process death: new services on the same disk. */
    async restart() {
      // stop also erases what a sign-out would, which process death does not.
      const contentsBeforeStop = { ...diskContents };
      testPhone.services.session.stop();
      Object.assign(diskContents, contentsBeforeStop);
      testPhone.services = launch();
      await testPhone.services.start();
    },
  };
  testPhone.setTime(startTime);
  addCleanup(() => {
    testPhone.services.session.stop();
    backend.close();
  });
  await testPhone.services.start();
  return testPhone;
}

/** A test phone whose resident has registered in municipality A and allowed every permission. */
export async function createRegisteredPhone(
  overrides: Partial<PhoneState> = {},
): Promise<TestPhone> {
  const testPhone = await createTestPhone({ permissions: allPermissionsGranted, ...overrides });
  await testPhone.services.preferences.update({ hasSeenPermissions: true });
  await testPhone.register();
  await testPhone.getAccount().synchronize();
  return testPhone;
}
