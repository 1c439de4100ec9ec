import BackgroundFetch from 'react-native-background-fetch';

import { registerBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const library = jest.mocked(BackgroundFetch);
const runHeadlessTask = (timeout: boolean) =>
  library.registerHeadlessTask.mock.lastCall?.[0]({ taskId: 'fetch', timeout });

beforeEach(() => jest.clearAllMocks());

test('finishes a fetch whose task failed', async () => {
  await registerBackgroundFetch(() => Promise.reject(new Error('storage is unreadable')));
  await library.configure.mock.lastCall?.[1]('fetch');
  expect(library.finish).toHaveBeenCalledWith('fetch');
});

test('runs the task headless', async () => {
  const task = jest.fn();
  await registerBackgroundFetch(task);
  await runHeadlessTask(false);
  expect(task).toHaveBeenCalledTimes(1);
});

test('only finishes on a headless timeout', async () => {
  const task = jest.fn();
  await registerBackgroundFetch(task);
  await runHeadlessTask(true);
  expect(task).not.toHaveBeenCalled();
  expect(library.finish).toHaveBeenCalledWith('fetch');
});

test('tolerates Background App Refresh being off', async () => {
  library.configure.mockRejectedValueOnce(new Error('1'));
  await expect(registerBackgroundFetch(jest.fn())).resolves.toBeUndefined();
});
