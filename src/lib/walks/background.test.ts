import { scripts } from '../../../dev/gps/scripts';
import { createGpsFeed } from '../../../dev/standIns/gpsFeed';
import { allPermissionsGranted, type PhoneState } from '../../../dev/standIns/phone';
import { createRegisteredPhone } from '../../../dev/testing/testPhone';

const whileUsingOnly: PhoneState['permissions'] = {
  ...allPermissionsGranted,
  backgroundLocation: 'denied',
};

/** Resolves after every promise callback that is already due. */
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function setUp(permissions = allPermissionsGranted) {
  const { phone, services, getAccount } = await createRegisteredPhone({ permissions });
  await services.permissions.refresh();
  const recorder = getAccount().walkRecorder;
  async function run(action: () => unknown) {
    await action();
    await flushPromises();
  }
  return {
    phone,
    services,
    recorder,
    run,
    startWalk: () => run(() => recorder.start({ id: 'walk-1', mall: null, strideM: 0.75 })),
    leaveApp: () => run(() => phone.setState({ isForeground: false })),
  };
}

describe('with "always" location', () => {
  it('keeps recording in the background', async () => {
    const { phone, recorder, startWalk, leaveApp } = await setUp();
    await startWalk();
    await leaveApp();
    createGpsFeed(phone).walk(scripts.town.slice(0, 100));
    expect(recorder.store.getState().walk).toMatchObject({ pauseReason: null, steps: 170 });
  });

  it('runs the foreground service only while recording', async () => {
    const { phone, recorder, run, startWalk } = await setUp();
    await startWalk();
    expect(phone.getState().foregroundServiceTitle).toBe('Walk in progress');
    await run(() => recorder.pause('manual'));
    expect(phone.getState().foregroundServiceTitle).toBeNull();
  });

  it('stops the foreground service when the account closes', async () => {
    const { phone, services, run, startWalk } = await setUp();
    await startWalk();
    await run(services.session.stop);
    expect(phone.getState().foregroundServiceTitle).toBeNull();
  });

  it('pauses in the background when the service cannot start', async () => {
    const { services, recorder, startWalk, leaveApp } = await setUp();
    jest
      .spyOn(services.device.foregroundService, 'start')
      .mockRejectedValue(new Error('not allowed'));
    await startWalk();
    await leaveApp();
    expect(recorder.store.getState().walk?.pauseReason).toBe('background');
  });
});

describe('without "always" location', () => {
  it('pauses in the background', async () => {
    const { recorder, startWalk, leaveApp } = await setUp(whileUsingOnly);
    await startWalk();
    await leaveApp();
    expect(recorder.store.getState().walk?.pauseReason).toBe('background');
  });

  it('explains the pause in a notification', async () => {
    const { phone, startWalk, leaveApp } = await setUp(whileUsingOnly);
    await startWalk();
    await leaveApp();
    expect(phone.getState().notifications).toMatchObject([
      {
        title: 'Walk paused',
        body: expect.stringContaining('location'),
        target: { name: 'WalkingCourse' },
      },
    ]);
  });

  it('removes the notification on resuming', async () => {
    const { phone, recorder, run, startWalk, leaveApp } = await setUp(whileUsingOnly);
    await startWalk();
    await leaveApp();
    await run(() => phone.setState({ isForeground: true }));
    await run(recorder.resume);
    expect(phone.getState().notifications).toEqual([]);
  });
});
