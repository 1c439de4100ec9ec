import { expect, test } from './support/fixtures';
import {
  draftNotice,
  installConnected,
  publishNotice,
  tapNotification,
  waitForNotification,
} from './support/push';
import { StaffConsole } from './support/staffConsole';
import { TestServer } from './support/testServer';

const title = 'A new walking course';

test(
  'a published notice is pushed, and a tap opens it as read',
  { tag: '@acceptance-12' },
  async ({ app, openConsole }) => {
    const { messageTypes } = await installConnected(app);
    const staff = await openConsole('operatorA');

    await publishNotice(staff, title);
    await expect(app.getButton('Notices, 1 unread')).toBeVisible();
    expect(messageTypes).toContain('notice_published');
    await tapNotification(app, title);

    await expect(app.page.getByRole('heading', { name: title })).toBeVisible();
    await app.press('Back');
    await expect(app.getButton('Notices')).toBeVisible();
    await expect(async () => {
      await staff.page.reload();
      expect(await staff.page.getByText('1 resident').count()).toBe(1);
    }).toPass();
  },
);

test('a notice shows the image that staff uploaded', async ({ app, openConsole }) => {
  await installConnected(app);
  const image = await app.page.screenshot({ clip: { x: 0, y: 0, width: 300, height: 150 } });
  await publishNotice(await openConsole('operatorA'), title, image);
  await tapNotification(app, title);

  const picture = app.page.getByAltText('Picture for this notice');
  await expect(picture).toHaveJSProperty('naturalWidth', 300);
});

test('a notice published on another replica reaches the phone', async ({
  app,
  server,
  openConsole,
}) => {
  const { messageTypes } = await installConnected(app);
  const { page } = await openConsole('operatorA');
  const replica = await new TestServer(server.databaseName).start();
  try {
    await publishNotice(new StaffConsole(page, replica.url), title);
  } finally {
    await replica.stop();
  }

  await waitForNotification(app, title);
  expect(messageTypes).toContain('notice_published');
});

test('a scheduled notice is pushed when it is due', async ({ app, server, openConsole }) => {
  await installConnected(app);
  const staff = await openConsole('operatorA');
  await draftNotice(staff, title);
  await staff.page.getByLabel('Or publish at a set time').fill('2027-01-16T09:00');
  await staff.press('Schedule');
  await expect(staff.getFlash()).toHaveText('The notice is scheduled.');

  await server.setTime('2027-01-16T09:00:30+09:00');
  await server.runJob('publish-due-notices');

  await waitForNotification(app, title);
});

test('a phone that was offline catches up', async ({ app, server, openConsole }) => {
  const { messageTypes } = await installConnected(app);
  await app.setPhone({ isOnline: false });
  await server.setTime('2027-01-15T12:10:00+09:00');
  await publishNotice(await openConsole('operatorA'), title);

  await app.setPhone({ isOnline: true });

  await waitForNotification(app, title);
  expect(messageTypes).not.toContain('notice_published');
});

test('the app reconnects after the server loses its LISTEN connection', async ({
  app,
  server,
  openConsole,
}) => {
  const { messageTypes } = await installConnected(app);
  const staff = await openConsole('operatorA');

  await server.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'sanpoint-live'",
  );
  await expect.poll(() => messageTypes.filter(type => type === 'ready').length).toBe(2);
  await publishNotice(staff, title);

  await waitForNotification(app, title);
});

test('a tap on a closed app opens the notice', async ({ app, openConsole }) => {
  await installConnected(app);
  await publishNotice(await openConsole('operatorA'), title);
  const notification = await waitForNotification(app, title);

  await app.page.addInitScript(tappedTarget => {
    localStorage.phone = JSON.stringify({ ...JSON.parse(localStorage.phone), tappedTarget });
  }, notification?.target);
  await app.restart();

  await expect(app.page.getByRole('heading', { name: title })).toBeVisible();
});

test('a withdrawn notice leaves the open list', async ({ app, openConsole }) => {
  await installConnected(app);
  const staff = await openConsole('operatorA');
  await publishNotice(staff, title);
  await app.press('Notices, 1 unread');
  await expect(app.getText(title)).toBeVisible();

  await staff.pressAndConfirm('Withdraw');

  await expect(app.getText('No notices yet')).toBeVisible();
});
