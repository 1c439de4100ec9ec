import { act, screen, waitFor } from '@testing-library/react-native';

import { emitPush } from '../../../dev/standIns/pushGateway';
import { renderApp } from '../../../dev/testing/renderApp';
import { startTime } from '../../../dev/testing/sampleData';
import { createRegisteredPhone, type TestPhone } from '../../../dev/testing/testPhone';
import { queryCacheKey } from '../../lib/query/persistence';

async function openHome(testPhone: TestPhone) {
  const { queryClient, push, synchronize } = testPhone.getAccount();
  renderApp(testPhone);
  await act(async () => {
    emitPush(testPhone.phone, { type: 'ready' });
    await synchronize();
  });
  await screen.findAllByText(/recovery code/i);
  await waitFor(() => expect(testPhone.backend.requestLog.join()).toMatch(/GET \/(home|activity)/));
  await act(push.catchUp);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** Uses the app once, walks at time, and returns the requests of the next launch. */
async function listRequestsOfNextOpen(time: string, steps: number): Promise<string[]> {
  const testPhone = await createRegisteredPhone();
  await openHome(testPhone);
  await waitFor(async () =>
    expect(await testPhone.getAccount().storage.getItem(queryCacheKey)).toMatch(
      /hasRecoveryCode.*pointsPerUnit|pointsPerUnit.*hasRecoveryCode/,
    ),
  );
  screen.unmount();

  testPhone.setTime(time);
  testPhone.phone.setState({ healthSamples: [{ time, steps }] });
  testPhone.backend.requestLog.length = 0;
  await testPhone.restart();
  await openHome(testPhone);
  return testPhone.backend.requestLog.toSorted();
}

// The benchmark's morning peak (server/dev/bench/open.go) makes these requests.
test('an open with new steps loads Home and uploads them', async () => {
  expect(await listRequestsOfNextOpen(startTime, 4000)).toEqual(['GET /home', 'PUT /activity']);
});

test('the first open of a week makes no more requests', async () => {
  expect(await listRequestsOfNextOpen('2027-01-18T07:00:00+09:00', 4000)).toEqual([
    'GET /home',
    'PUT /activity',
  ]);
});

test('an open with no new steps only loads Home', async () => {
  expect(await listRequestsOfNextOpen(startTime, 0)).toEqual(['GET /home']);
});
