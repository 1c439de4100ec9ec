import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';

import { createRegistration } from '../dev/testing/sampleData';
import type { Schemas } from '../src/api/types';
import { ProductionServer } from './support/productionServer';
import { desktopViewport, StaffConsole } from './support/staffConsole';

const test = base.extend<{ production: ProductionServer }>({
  production: async ({}, provide) => {
    const production = await new ProductionServer().install();
    await provide(production);
    await production.uninstall();
  },
});

test.use({ viewport: desktopViewport });

async function completeChecklist(admin: StaffConsole): Promise<void> {
  await admin.follow('Continue setup');
  await admin.fillLocalized('Municipality name', 'English', 'Wakaba City');
  await admin.page.getByLabel('Phone number').fill('000-555-0100');
  await admin.press('Save');

  await admin.follow('To do: Add districts');
  await admin.fillLocalized('New district', 'English', 'Lakeside');
  await admin.press('Add district');

  await admin.follow('To do: Add a reward');
  await admin.follow('Add reward');
  await admin.fillLocalized('Reward name', 'English', 'City gift code');
  await admin.fillLocalized('How to use or collect it', 'English', 'Enter it in the payment app.');
  await admin.press('Save');

  await admin.follow('To do: Publish the terms');
  await admin.fillLocalized('Terms of use', 'English', 'One account each.');
  await admin.pressAndConfirm('Publish');
  await expect(admin.getFlash()).toHaveText('Published version 1 of the terms.');
  await expect(admin.page.getByText('Get ready for residents')).toBeHidden();
}

test('the production binary gets from an empty database to a fulfilled exchange', async ({
  production,
  page,
  request,
}) => {
  const admin = new StaffConsole(page, production.url);
  let token = '';
  async function callApi<Body>(method: string, path: string, data?: unknown): Promise<Body> {
    const headers = { Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID() };
    const response = await request.fetch(production.url + path, {
      method,
      headers,
      data,
      failOnStatusCode: true,
    });
    return response.json();
  }

  await test.step('the operator migrates and creates the first admin', async () => {
    await production.run('migrate');
    const output = await production.run(
      'create-admin',
      '-email',
      'admin@wakaba.example',
      '-name',
      'First Admin',
    );
    await production.serve();
    await admin.setPassword(/^http\S+$/m.exec(output)![0], 'a long first password');
  });

  await test.step('the admin sets up the program', () => completeChecklist(admin));

  await test.step('a resident registers', async () => {
    const { municipalities } = await callApi<Schemas['Program']>('GET', '/program');
    expect(municipalities.map(({ name }) => name.en)).toEqual(['Wakaba City']);
    const registration = {
      ...createRegistration(),
      districtId: municipalities[0]!.districts[0]!.id,
    };
    ({ token } = await callApi<Schemas['Session']>('POST', '/register', registration));
  });

  await test.step('the admin awards points', async () => {
    await admin.goto('/participants');
    await admin.follow(/Walker/);
    await page.getByLabel('Points to add').fill('520');
    await page.getByLabel('Reason', { exact: true }).fill('Carried over from the paper card');
    await admin.pressAndConfirm('Save correction');
    await expect(admin.getFlash()).toBeVisible();
  });

  const exchange = await test.step('the resident requests an exchange', async () => {
    const { options } = await callApi<Schemas['RewardOptionList']>('GET', '/reward-options');
    return callApi<Schemas['Exchange']>('POST', '/exchanges', {
      optionId: options[0]!.id,
      units: 1,
    });
  });

  await test.step('the admin fulfils it', async () => {
    await admin.goto('/exchanges');
    await admin.follow('Review');
    await admin.follow('Type codes');
    await page.getByRole('textbox', { name: 'Gift code' }).fill('FIRST-CODE-0001');
    await admin.pressAndConfirm('Fulfil');
    await expect(admin.getFlash()).toHaveText('Fulfilled 1 exchange.');
  });

  expect(await callApi('GET', `/exchanges/${exchange.id}`)).toMatchObject({
    status: 'fulfilled',
    giftCodes: [{ code: 'FIRST-CODE-0001' }],
  });
  expect(await callApi('GET', '/points')).toMatchObject({ balance: 20 });
});
