import type { Locator, Page } from '@playwright/test';

import { allPermissionsGranted, type PhoneState } from '../../dev/standIns/phone';
import { createRegistration, startTime } from '../../dev/testing/sampleData';
import type { Schemas } from '../../src/api/types';
import type { TestServer } from './testServer';

/** One simulated phone that runs the app against a TestServer. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {}

  /** Opens a fresh install. storedValues are put on the phone's disk first. */
  async install(
    phone: Partial<PhoneState> = {},
    storedValues: Record<string, unknown> = {},
  ): Promise<void> {
    const values = {
      phone: { clockOffsetMs: Date.parse(startTime) - Date.now(), ...phone },
      ...storedValues,
    };
    await this.page.addInitScript(initialValues => {
      if (location.pathname === '/phone.html' && localStorage.length === 0) {
        Object.entries(initialValues).forEach(([key, value]) =>
          localStorage.setItem(key, JSON.stringify(value)),
        );
      }
    }, values);
    await this.page.goto(`${process.env.PREVIEW_URL}phone.html?server=${this.server.url}`);
  }

  /** Opens the app on Home, signed in and with every permission allowed. */
  async installSignedIn(
    { token, profile }: Schemas['Session'],
    phone: Partial<PhoneState> = {},
  ): Promise<void> {
    await this.install(
      { permissions: allPermissionsGranted, ...phone },
      {
        'secure/credentials': { token, profileId: profile.id },
        'app/last-account': { profileId: profile.id, isRevoked: false },
        'app/preferences': { hasSeenPermissions: true },
      },
    );
    await this.page.getByRole('tablist').waitFor();
  }

  /** Registers a resident through the API with a balance of `points`, and opens the app on Home. */
  async installRegistered(
    options: {
      municipality?: Schemas['MunicipalityCode'];
      points?: number;
      phone?: Partial<PhoneState>;
    } = {},
  ): Promise<Schemas['Session']> {
    const session = await this.server.send<Schemas['Session']>('POST', '/register', {
      body: createRegistration(options.municipality),
    });
    if (options.points) {
      await this.server.grantPoints(session.profile.id, options.points);
    }
    await this.installSignedIn(session, options.phone);
    return session;
  }

  /** Opens the app as a test login. The server needs the demo data. */
  async installDemo(
    municipality: Schemas['MunicipalityCode'] = 'A',
    phone: Partial<PhoneState> = {},
  ): Promise<Schemas['Session']> {
    const { token } = await this.server.send<{ token: string }>(
      'POST',
      `/dev/sessions/${municipality}`,
    );
    const session = {
      token,
      profile: await this.server.send<Schemas['Profile']>('GET', '/profile', { token }),
    };
    await this.installSignedIn(session, {
      healthSamples: [{ time: startTime, steps: 7420 }],
      ...phone,
    });
    return session;
  }

  setPhone(changes: Partial<PhoneState>): Promise<void> {
    return this.page.evaluate(state => window.preview.phone.setState(state), changes);
  }

  getPhone(): Promise<PhoneState> {
    return this.page.evaluate(() => window.preview.phone.getState());
  }

  /** Sets the clocks of both the server and the phone. */
  async setTime(time: string): Promise<void> {
    await this.server.setTime(time);
    await this.setPhone({ clockOffsetMs: Date.parse(time) - Date.now() });
  }

  /** Simulates process death and a new launch. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches only visible text: screens below the top one stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  press(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }
}
