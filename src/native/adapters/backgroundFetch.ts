import BackgroundFetch from 'react-native-background-fetch';

// Neither system runs it more often.
const minimumIntervalMinutes = 15;

/** Asks the system to run task now and then. Call it before the app's component is registered. */
export async function registerBackgroundFetch(task: () => Promise<void>): Promise<void> {
  // An app that does not finish its task is given fewer runs.
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);
  async function runTask(taskId: string) {
    await Promise.allSettled([task()]);
    finish(taskId);
  }

  // Android starts this without any screen after the app was closed or the phone restarted.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : runTask(taskId),
  );
  const configuration = {
    minimumFetchInterval: minimumIntervalMinutes,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    // Steps are read offline too, and wait in the outbox.
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
  };
  // It rejects when Background App Refresh is off. The app then synchronizes only while open.
  await Promise.allSettled([BackgroundFetch.configure(configuration, runTask, finish)]);
}
