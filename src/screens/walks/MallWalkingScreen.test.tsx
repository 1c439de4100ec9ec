import { act, screen } from '@testing-library/react-native';

import { scripts } from '../../../dev/gps/scripts';
import { createGpsFeed } from '../../../dev/standIns/gpsFeed';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { startTime } from '../../../dev/testing/sampleData';
import { createRegisteredPhone } from '../../../dev/testing/testPhone';
import type { Fix } from '../../models/walk/fix';

const getStartButton = () => screen.getByRole('button', { name: 'Start walking' });

/** Returns a function that plays fixes. */
async function joinMall(time = startTime) {
  const testPhone = await createRegisteredPhone();
  testPhone.setTime(time);
  renderApp(testPhone);
  await press('Mall walking');
  await press('Join this program');
  await screen.findByText('Finding your location');
  const feed = createGpsFeed(testPhone.phone);
  return (fixes: Fix[]) => act(async () => feed.walk(fixes));
}

test('cannot start outside the mall', async () => {
  const play = await joinMall();
  await play(scripts.town.slice(0, 1));
  expect(screen.getByText('You can start once you are inside the mall.')).toBeOnTheScreen();
  expect(getStartButton()).toBeDisabled();
});

test('cannot start while the mall is closed', async () => {
  const play = await joinMall('2027-01-15T22:00:00+09:00');
  await play(scripts.insideMall.slice(0, 1));
  expect(screen.getByText(/You can start walking from 09:00/)).toBeOnTheScreen();
  expect(getStartButton()).toBeDisabled();
});

test('ends the walk after the resident has left the mall', async () => {
  const play = await joinMall();
  await play(scripts.insideMall.slice(0, 1));
  await press('Start walking');
  await play(scripts.leavingMall.slice(0, 200));
  expect(await screen.findByText('Your walk ended because you left the mall.')).toBeOnTheScreen();
});

test('offers to join again after leaving the program', async () => {
  await joinMall();
  await press('Leave this program');
  await press('Leave');
  expect(await screen.findByRole('button', { name: 'Join this program' })).toBeOnTheScreen();
});
