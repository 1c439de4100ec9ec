import { expect, test } from './support/fixtures';

test('the cached ranking and its time survive an offline restart', async ({
  app,
  page,
  server,
}) => {
  const { token } = await app.installRegistered();
  const days = [{ date: '2027-01-15', steps: 9000, source: 'health' }];
  await server.send('PUT', '/activity', { token, body: { days } });
  await server.setTime('2027-01-15T12:15:00+09:00');
  await server.runJob('rebuild-ranking');
  await app.openTab('Ranking');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('participantCount'));

  await app.setPhone({ isOnline: false });
  await app.restart();
  await app.openTab('Ranking');

  await expect(page.getByLabel('Your rank: 1 of 1, with 9,000 steps')).toBeVisible();
  await expect(app.getText('Updated 12:15')).toBeVisible();
});
