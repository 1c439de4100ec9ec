import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';

test.use({ data: 'demo' });

test('ranking', async ({ app, page, server }) => {
  const choose = (name: string) => page.getByRole('radio', { name }).click();
  await app.installDemo();
  await app.openTab('Ranking');
  await choose('Age band');
  await app.getText('In their 60s').waitFor();
  await captureScreen(page, 'ranking');
  await choose('District');
  await page.getByLabel(/^Rank \d+, you/).evaluate(row => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'ranking-own-row');

  await choose('Age band');
  await app.setPhone({ isOnline: false });
  await captureScreen(page, 'ranking-offline');
  await choose('This month');
  await app.getText('Connection needed').waitFor();
  await captureScreen(page, 'ranking-connection-needed');

  await app.setTime('2027-01-16T00:01:00+09:00');
  await app.setPhone({ isOnline: true });
  await choose('Today');
  await app.getText('The ranking is being prepared').waitFor();
  await captureScreen(page, 'ranking-preparing');

  const { token } = await server.send<{ token: string }>('POST', '/dev/sessions/B');
  const days = [{ date: '2027-01-16', steps: 320, source: 'health' }];
  await server.send('PUT', '/activity', { token, body: { days } });
  await server.runJob('rebuild-ranking');
  await choose('Overall');
  await app.getText('You are not ranked yet').waitFor();
  await captureScreen(page, 'ranking-unranked');
});
