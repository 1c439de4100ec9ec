import { expect, test } from './support/fixtures';

test(
  'an entry confirmed on 31 March has expired on 1 April',
  { tag: '@acceptance-8' },
  async ({ app, server }) => {
    const { profile } = await app.installRegistered();
    await server.grantPoints(profile.id, 30, '2027-03-31');
    await app.setTime('2027-03-31T23:00:00+09:00');
    await app.restart();
    await expect(app.getButton(/^30 points/)).toBeVisible();

    await app.setTime('2027-04-01T00:01:00+09:00');
    await app.restart();
    await app.openTab('Points');
    await expect(
      app.page.getByRole('group', { name: 'Balance, fiscal year 2027: 0 points' }),
    ).toBeVisible();
    await app.page.getByRole('radio', { name: 'Fiscal year 2026' }).click();

    await expect(app.getText('Park walk')).toBeVisible();
    await expect(app.getText('Expired')).toBeVisible();
  },
);
