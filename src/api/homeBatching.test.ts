import { listActivity } from './activity';
import type { ApiClient } from './client';
import { ApiError } from './errors';
import { withHomeBatching } from './homeBatching';
import { listNotices } from './notices';
import { getPoints } from './points';
import { getProfile } from './profile';

const week = { from: '2027-01-11', to: '2027-01-17' };
const home = {
  profile: 'home profile',
  points: 'home points',
  notices: 'home notices',
  activity: 'home activity',
};

/** A separate request is answered with its own path. */
function createApi() {
  const send = jest
    .fn()
    .mockImplementation(async (_method, path) => (path === '/home' ? home : path));
  return { send, api: withHomeBatching({ send }) };
}

function readHome(api: ApiClient, noticeCursor?: string) {
  return [
    getProfile(api),
    getPoints(api),
    listNotices(api, noticeCursor),
    listActivity(api, week.from, week.to),
  ];
}

test("Home's four reads are one request for the activity's range", async () => {
  const { api, send } = createApi();
  await Promise.all(readHome(api));
  expect(send.mock.calls).toEqual([['GET', '/home', { params: week }]]);
});

test('each read gets its own part of the response', async () => {
  expect(await Promise.all(readHome(createApi().api))).toEqual(Object.values(home));
});

test('fewer reads are sent separately', async () => {
  const { api } = createApi();
  expect(await Promise.all([getProfile(api), getPoints(api)])).toEqual(['/profile', '/points']);
});

test('a later page of notices is not answered with the first', async () => {
  expect(await Promise.all(readHome(createApi().api, 'next'))).toContain('/notices');
});

test('a second range of activity is sent separately', async () => {
  const { api } = createApi();
  const reads = [...readHome(api), listActivity(api, '2027-01-01', '2027-01-31')];
  expect((await Promise.all(reads)).slice(-2)).toEqual(['home activity', '/activity']);
});

test('a read that starts after the request was sent does not get its response', async () => {
  const { api } = createApi();
  const reads = readHome(api);
  await Promise.resolve();
  expect(await getPoints(api)).toBe('/points');
  await Promise.all(reads);
});

test('a failure rejects every read', async () => {
  const { api, send } = createApi();
  const reason = new ApiError('unavailable');
  send.mockRejectedValue(reason);
  expect(await Promise.allSettled(readHome(api))).toEqual(
    Array(4).fill({ status: 'rejected', reason }),
  );
});
