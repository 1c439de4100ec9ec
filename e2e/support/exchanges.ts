import { test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import type { PreviewApp } from './previewApp';
import type { StaffConsole } from './staffConsole';

export async function openExchange(app: PreviewApp): Promise<void> {
  await app.openTab('Points');
  await app.press('Exchange');
  await app.getText('Choose a reward').waitFor();
}

/** Confirms what the Exchange screen shows, and ends on the exchange's own screen. */
export async function confirmExchange(app: PreviewApp): Promise<void> {
  await app.press(/^Exchange [\d,]+ points$/);
  await app.press('Confirm exchange');
  await app.page.getByRole('heading', { name: 'Being prepared' }).waitFor();
}

export async function previewGiftCodeFile(staff: StaffConsole, content: string): Promise<void> {
  // A file on disk, unlike a buffer, is sent again when the page reloads.
  const path = test.info().outputPath('codes.csv');
  await writeFile(path, content);
  await staff.goto('/gift-codes/import');
  await staff.page.getByLabel('Batch name').fill('January order');
  await staff.page.getByLabel('CSV file').setInputFiles(path);
  await staff.press('Preview');
}
