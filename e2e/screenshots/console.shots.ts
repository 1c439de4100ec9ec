import { captureConsolePage } from '../support/captureConsole';
import { test } from '../support/fixtures';

test('console sign-in and passwords', async ({ openConsole, server }) => {
  const staff = await openConsole();
  await staff.goto('/sign-in');
  await staff.page.getByLabel('Email address').fill('operator@aoba.example');
  await staff.page.getByLabel('Password').fill('wrong');
  await staff.press('Sign in');
  await staff.page.getByRole('alert').waitFor();
  await captureConsolePage(staff, 'sign-in-refused');

  await staff.follow('Forgot your password?');
  await captureConsolePage(staff, 'forgot-password');
  await staff.page.getByLabel('Email address').fill('operator@aoba.example');
  await staff.press('Send the link');
  await staff.getFlash().waitFor();
  await server.runJob('send-staff-links');
  await staff.page.goto(await server.getLatestMailLink());
  await captureConsolePage(staff, 'set-password');
  await staff.goto('/set-password');
  await captureConsolePage(staff, 'link-expired');
});

test('console first run', async ({ openConsole, server }) => {
  await server.query('DELETE FROM terms; DELETE FROM districts; DELETE FROM reward_options');
  const staff = await openConsole('admin');
  for (const [name, path] of Object.entries({
    'first-run-districts': '/program/districts',
    'first-run-rewards': '/program/rewards',
    'audit-empty': '/audit',
    'not-found': '/missing',
  })) {
    await staff.goto(path);
    await captureConsolePage(staff, name);
  }
  await staff.goto('/program/rewards/new');
  await staff.press('Save');
  await staff.page.getByRole('alert').waitFor();
  await captureConsolePage(staff, 'reward-refused');
});

test.describe(() => {
  test.use({ data: 'demo' });

  test('console settings, staff and audit log', async ({ openConsole }) => {
    const staff = await openConsole('managerB');
    for (const path of [
      'program',
      'program/districts',
      'program/rewards',
      'malls/new',
      'notices/new',
      'program/terms',
      'audit',
      'account',
      'staff/new',
      'staff',
    ]) {
      await staff.goto(`/${path}`);
      await captureConsolePage(staff, path.replace('/', '-'));
    }
    await staff.follow('Manage Minato Operator');
    await captureConsolePage(staff, 'staff-member');
    await staff.press('Deactivate');
    await captureConsolePage(staff, 'confirmation');
    for (const name of ['district', 'reward']) {
      await staff.goto(`/program/${name}s`);
      await staff.follow(/^Edit/);
      await captureConsolePage(staff, `${name}-edit`);
    }
  });
});
