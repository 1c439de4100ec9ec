import { expect } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import type { PreviewApp } from './previewApp';
import type { StaffConsole } from './staffConsole';

type InstallOptions = Parameters<PreviewApp['installRegistered']>[0];

/** Opens a new resident's app and waits for its WebSocket. messageTypes grows as frames arrive. */
export async function installConnected(app: PreviewApp, options?: InstallOptions) {
  const messageTypes: Schemas['LiveMessage']['type'][] = [];
  app.page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) =>
      messageTypes.push(JSON.parse(String(payload)).type),
    ),
  );
  const session = await app.installRegistered(options);
  await expect.poll(() => messageTypes).toContain('ready');
  return { ...session, messageTypes };
}

/** Waits until the phone's tray has a notification with this title. */
export async function waitForNotification(app: PreviewApp, title: string) {
  const find = async () =>
    (await app.getPhone()).notifications.find(shown => shown.title === title);
  await expect.poll(find).toBeDefined();
  return find();
}

export async function tapNotification(app: PreviewApp, title: string): Promise<void> {
  const notification = await waitForNotification(app, title);
  await app.setPhone({ isForeground: true, tappedTarget: notification?.target });
}

/** Leaves the console on the draft's preview. */
export async function draftNotice(
  staff: StaffConsole,
  title: string,
  image?: Buffer,
): Promise<void> {
  await staff.goto('/notices/new');
  await staff.page.getByLabel('Title').fill(title);
  await staff.page.getByLabel('Text').fill('Course map: https://aoba.example/walk');
  if (image) {
    await staff.page
      .getByLabel('Image')
      .setInputFiles({ name: 'course.png', mimeType: 'image/png', buffer: image });
  }
  await staff.press('Save and preview');
}

export async function publishNotice(
  staff: StaffConsole,
  title: string,
  image?: Buffer,
): Promise<void> {
  await draftNotice(staff, title, image);
  await staff.pressAndConfirm('Publish now');
  await expect(staff.getFlash()).toHaveText('The notice is published.');
}
