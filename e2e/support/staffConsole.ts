import type { Locator, Page } from '@playwright/test';

export const desktopViewport = { width: 1360, height: 800 };

/** The test logins that the dev server creates. */
export const staffLogins = {
  operatorA: 'operator@aoba.example',
  managerA: 'manager@aoba.example',
  operatorB: 'operator@minato.example',
  managerB: 'manager@minato.example',
  admin: 'admin@sanpoint.example',
} as const;

export type StaffLogin = keyof typeof staffLogins;

const staffPassword = 'sanpoint-demo';

/** One staff member's browser on the console of the server at serverUrl. */
export class StaffConsole {
  constructor(
    readonly page: Page,
    readonly serverUrl: string,
  ) {}

  /** path is relative to /console, such as '/events'. */
  async goto(path: string): Promise<void> {
    await this.page.goto(`${this.serverUrl}/console${path}`);
  }

  async signIn(email: string, password = staffPassword): Promise<void> {
    await this.goto('/sign-in');
    await this.page.getByLabel('Email address').fill(email);
    await this.page.getByLabel('Password').fill(password);
    await this.press('Sign in');
    await this.page.getByRole('navigation', { name: 'Menu' }).waitFor();
  }

  /** Opens an invitation or reset link, and ends signed in. */
  async setPassword(link: string, password: string): Promise<void> {
    await this.page.goto(link);
    await this.page.getByLabel('New password', { exact: true }).fill(password);
    await this.page.getByLabel('Repeat the new password').fill(password);
    await this.press('Save and sign in');
  }

  /** Fills one language of a field that has a Japanese and an English input. */
  fillLocalized(label: string, language: 'Japanese' | 'English', text: string): Promise<void> {
    return this.page.getByRole('group', { name: label }).getByLabel(language).fill(text);
  }

  follow(linkName: string | RegExp): Promise<void> {
    return this.page.getByRole('main').getByRole('link', { name: linkName }).first().click();
  }

  press(name: string): Promise<void> {
    return this.page.getByRole('main').getByRole('button', { name, exact: true }).click();
  }

  /** Presses a button that asks first, and accepts. */
  async pressAndConfirm(name: string): Promise<void> {
    await this.press(name);
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** The message that follows a successful write. */
  getFlash(): Locator {
    return this.page.locator('.alert[role=status]');
  }
}
