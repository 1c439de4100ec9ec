import type { PreviewApp } from './previewApp';
import type { TestServer } from './testServer';

/** Opens the Ranking tab of a resident whose 9,000 steps are in the snapshot of 12:15. */
export async function openRankingWithSteps(app: PreviewApp, server: TestServer): Promise<void> {
  const { token } = await app.installRegistered();
  const days = [{ date: '2027-01-15', steps: 9000, source: 'health' }];
  await server.send('PUT', '/activity', { token, body: { days } });
  await server.setTime('2027-01-15T12:15:00+09:00');
  await server.runJob('rebuild-ranking');
  await app.openTab('Ranking');
}
