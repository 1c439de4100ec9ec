import { expect, test } from './support/fixtures';
import { openRankingWithSteps } from './support/ranking';

test('the cached ranking and its time survive an offline restart', async ({
  app,
  page,
  server,
}) => {
  await openRankingWithSteps(app, server);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('participantCount'));

  await app.setPhone({ isOnline: false });
  await app.restart();
  await app.openTab('Ranking');

  await expect(page.getByLabel('Your rank: 1 of 1, with 9,000 steps')).toBeVisible();
  await expect(app.getText('Updated 12:15')).toBeVisible();
});
