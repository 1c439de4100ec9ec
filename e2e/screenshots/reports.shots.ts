import { captureConsolePage } from '../support/captureConsole';
import { test } from '../support/fixtures';

test.describe('with demo data', () => {
  test.use({ data: 'demo' });

  test('overview and reports', async ({ openConsole }) => {
    const staff = await openConsole('operatorB');
    const paths = { overview: '', report: '/reports', 'report-ended-year': '/reports?period=2025' };
    for (const [name, path] of Object.entries(paths)) {
      await staff.goto(path);
      await captureConsolePage(staff, name);
    }
  });
});

test('overview and reports before the first refresh', async ({ openConsole }) => {
  const staff = await openConsole('operatorA');
  await staff.goto('');
  await captureConsolePage(staff, 'overview-empty');
  await staff.goto('/reports');
  await captureConsolePage(staff, 'report-empty');
});
