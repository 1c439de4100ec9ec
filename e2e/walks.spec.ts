import { generateTrack } from '../dev/gps/generateTrack';
import type { Schemas } from '../src/api/types';
import { expect, test } from './support/fixtures';
import { playFixes } from './support/gps';

function generateLine(fromM: number, toM: number) {
  return generateTrack({
    waypoints: [
      { x: fromM, y: 0 },
      { x: toM, y: 0 },
    ],
  });
}

test('a walk recorded offline across a restart reaches the server', async ({
  app,
  server,
  page,
}) => {
  const { token } = await app.installRegistered();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(
      key => key.endsWith('query-cache') && localStorage[key].includes('heightCm'),
    ),
  );
  await app.setPhone({ isOnline: false });
  await app.press('Start a walk');
  await app.press('Start walking');
  await playFixes(app, generateLine(0, 800));

  await app.restart();
  await app.press(/^Walk paused\s*0\.80 km/);
  await app.press('Resume');
  await playFixes(app, generateLine(800, 1000));
  await app.press('Stop');
  await app.press('Finish and save');
  await expect(app.getText(/^Saved on this phone/)).toBeVisible();
  expect(await server.query('SELECT id FROM walks')).toEqual([]);

  await app.setPhone({ isOnline: true });
  const listWalks = async () =>
    (await server.send<Schemas['WalkPage']>('GET', '/walks', { token })).walks;
  await expect.poll(listWalks).toHaveLength(1);
  const [summary] = await listWalks();
  const walk = await server.send<Schemas['Walk']>('GET', `/walks/${summary?.id}`, { token });
  expect(walk.distanceM).toBeCloseTo(1000, -1);
  expect(walk.path?.coordinates.length).toBeGreaterThan(100);
  expect(walk.gapIndexes).toHaveLength(1);
});
