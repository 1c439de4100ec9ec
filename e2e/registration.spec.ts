import { expect, test } from './support/fixtures';
import { fillRegistration } from './support/registration';

const permissionQuestions = [
  'Count your steps automatically',
  'Use the motion sensor',
  'Draw your route on the map',
  'Keep recording in your pocket (optional)',
  'Hear from your municipality',
];

test(
  'a new resident registers, answers the permissions in order and sees an empty Home',
  { tag: '@acceptance-1' },
  async ({ app, server }) => {
    await app.install();
    await app.press('Get started');
    await fillRegistration(app);
    await app.press('Register');
    for (const question of permissionQuestions) {
      await expect(app.getText(question)).toBeVisible();
      await app.press('Continue');
    }
    await app.press('Go to Home');

    await expect(app.page.getByRole('img', { name: '0 steps today', exact: true })).toBeVisible();
    await expect(app.getButton(/^0 points/)).toBeVisible();
    expect(await server.query('SELECT municipality, district_id, height_cm FROM profiles')).toEqual(
      [{ municipality: 'B', district_id: 'b-harbor', height_cm: 158.5 }],
    );
  },
);

test('a registration whose response is lost creates one account when retried', async ({
  app,
  server,
}) => {
  await app.install();
  await app.press('Get started');
  await fillRegistration(app);
  await app.page.route('**/register', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await app.press('Register');
  await expect(app.getText('Connection needed')).toBeVisible();
  await app.press('Register');

  await expect(app.getText('Count your steps automatically')).toBeVisible();
  expect(await server.query('SELECT id FROM profiles')).toHaveLength(1);
});
