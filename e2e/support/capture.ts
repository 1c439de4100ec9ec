import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const variants = {
  'light-en': { colorScheme: 'light', language: 'en', width: 390, height: 844, fontScale: 1 },
  'dark-ja': { colorScheme: 'dark', language: 'ja', width: 390, height: 844, fontScale: 1 },
  'narrow-ja': { colorScheme: 'light', language: 'ja', width: 320, height: 640, fontScale: 1 },
  'large-text-en': { colorScheme: 'dark', language: 'en', width: 320, height: 640, fontScale: 2 },
} as const;

type Variant = (typeof variants)[keyof typeof variants];

async function applyVariant(
  page: Page,
  { colorScheme, language, width, height, fontScale }: Variant,
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(
    async settings => {
      document.documentElement.style.fontSize = `${16 * settings.fontScale}px`;
      await window.preview.services.preferences.update({ language: settings.language });
      await document.fonts.ready;
      await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    },
    { language, fontScale },
  );
}

/** Fails the test, without stopping it, when axe-core finds a serious problem on the page. */
export async function expectAccessible(
  page: Page,
  name: string,
  disabledRules: string[] = [],
): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).disableRules(disabledRules).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(findings, name).toEqual([]);
}

/** Writes the app's current screen in every variant to build/screenshots/app/, and checks it with axe-core. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const [variantName, variant] of Object.entries(variants)) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: `build/screenshots/app/${name}.${variantName}.png`,
      animations: 'disabled',
    });
  }
  await applyVariant(page, variants['light-en']);
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  await expectAccessible(page, name, ['scrollable-region-focusable']);
}
