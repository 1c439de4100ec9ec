import type { Locator } from '@playwright/test';

import type { PreviewApp } from './previewApp';
import type { TestServer } from './testServer';

export function getGraph({ page }: PreviewApp, name: string): Locator {
  return page.getByRole('slider', { name: new RegExp(`^${name} graph`) });
}

export function chooseGraph({ page }: PreviewApp, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Types into the open form, by field label, and presses Save. */
export async function saveFields(app: PreviewApp, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) {
    await app.page.getByRole('textbox', { name }).fill(text);
  }
  await app.press('Save');
}

export async function addRecord(app: PreviewApp, fields: Record<string, string>): Promise<void> {
  await app.openTab('Records');
  await app.press('Add record');
  await saveFields(app, fields);
}

/** Resolves when the app has nothing left to send. */
export async function waitUntilSent({ page }: PreviewApp): Promise<void> {
  await page.waitForFunction(
    () =>
      window.preview.services.session.getAccount()?.outbox.store.getState().entries.length === 0,
  );
}

export function listStoredRecords(server: TestServer) {
  return server.query('SELECT weight_kg, bmi FROM health_records ORDER BY sequence_number');
}
