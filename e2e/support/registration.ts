import type { PreviewApp } from './previewApp';

/** Fills the open Register screen for a resident of municipality B. */
export async function fillRegistration({ page }: PreviewApp): Promise<void> {
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Riverside');
  await page.getByRole('combobox', { name: 'Birth year' }).selectOption('1958');
  await page.getByRole('textbox', { name: 'Height' }).fill('１５８．５');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('radio', { name: 'Minato Town' }).click();
  await page.getByRole('combobox', { name: 'District' }).selectOption({ label: 'Harbor' });
  await page.getByRole('checkbox', { name: 'I agree to the terms' }).click();
}
