import type { PreviewApp } from './previewApp';

export async function openMoreRow(app: PreviewApp, name: string | RegExp): Promise<void> {
  await app.openTab('More');
  await app.press(name);
}

/** Reads the transfer or recovery code on the screen, as a screen reader spells it. */
export async function readCode({ page }: PreviewApp): Promise<string> {
  const label = await page
    .getByRole('group', { name: /^Your \w+ code: / })
    .getAttribute('aria-label');
  return label?.split(': ')[1] ?? '';
}

export async function issueTransferCode(app: PreviewApp): Promise<string> {
  await openMoreRow(app, /^Issue transfer code/);
  await app.press('Issue transfer code');
  return readCode(app);
}

export async function submitCode(app: PreviewApp, code: string, birthYear = 1958): Promise<void> {
  await app.page.getByRole('textbox', { name: 'Code' }).fill(code);
  await app.page.getByRole('combobox', { name: 'Birth year' }).selectOption(String(birthYear));
  await app.press('Transfer to this phone');
}
