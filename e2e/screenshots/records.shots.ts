import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { addRecord, chooseGraph, getGraph, saveFields } from '../support/records';

test.describe('with history', () => {
  test.use({ data: 'demo' });

  test('graphs and list', async ({ app, page }) => {
    await app.installDemo();
    await app.openTab('Records');
    await getGraph(app, 'Steps').waitFor();
    await captureScreen(page, 'records-steps');
    await app.press('Previous month');
    for (const name of ['Distance', 'Weight', 'Blood pressure']) {
      await chooseGraph(app, name);
      await getGraph(app, name).click();
      await captureScreen(page, `records-${name.toLowerCase().replace(' ', '-')}`);
    }
    await app.press(/Choose a month/);
    await captureScreen(page, 'records-month-picker');
    await app.press('Nov');

    await app.press(/Latest record/);
    await app.getText('Your records').waitFor();
    await captureScreen(page, 'health-entry-list');
    await app
      .getButton(/day \d+ January/)
      .first()
      .click();
    await captureScreen(page, 'health-entry-edit');
    await app.press('Delete record');
    await captureScreen(page, 'health-entry-delete');
    await app.press('Delete');
    await app.press('Back');

    await app.setPhone({ isOnline: false });
    await addRecord(app, { 'Muscle mass': '47.55' });
    await getGraph(app, 'Muscle mass').waitFor();
    await app.getText('Record saved').waitFor({ state: 'hidden' });
    await captureScreen(page, 'records-offline');
  });
});

test('empty, invalid and unreachable', async ({ app, page }) => {
  await app.installRegistered();
  await app.openTab('Records');
  await app.getText('No data this month').waitFor();
  await captureScreen(page, 'records-empty');
  await app.setPhone({ isOnline: false });
  await app.press('Previous month');
  await app.getText('Connection needed').waitFor();
  await captureScreen(page, 'records-connection-needed');
  await app.setPhone({ isOnline: true });

  await app.press('Add record');
  await captureScreen(page, 'health-entry');
  await saveFields(app, { Weight: '65', 'Body fat': '90', Systolic: '80', Diastolic: '90' });
  await captureScreen(page, 'health-entry-errors');
});
