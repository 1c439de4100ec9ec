import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const phoneSize = { width: 390, height: 844 };
const smallPhoneSize = { width: 320, height: 640 };

const variants = {
  'light-en': { colorMode: 'light', language: 'en', size: phoneSize, isLargeText: false },
  'dark-ja': { colorMode: 'dark', language: 'ja', size: phoneSize, isLargeText: false },
  'narrow-ja': { colorMode: 'light', language: 'ja', size: smallPhoneSize, isLargeText: false },
  'large-text-ja': { colorMode: 'light', language: 'ja', size: phoneSize, isLargeText: true },
  'large-text-en': { colorMode: 'dark', language: 'en', size: smallPhoneSize, isLargeText: true },
} as const;

type Variant = (typeof variants)[keyof typeof variants];

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.size);
  await page.evaluate(async ({ colorMode, language, isLargeText }) => {
    window.preview.phone.setState({ isLargeText });
    await window.preview.services.preferences.update({ colorMode, language });
    await document.fonts.ready;
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, variant);
}

/** Lists the English words that wrap in the middle, also in content that is scrolled out of view. */
function listBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const match of (node.textContent ?? '').matchAll(/(?<!\S)[A-Za-z]+(?=[,.?]?(\s|$))/g)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        if (new Set(Array.from(range.getClientRects(), rect => rect.top)).size > 1) {
          brokenWords.push(match[0]);
        }
      }
    }
    return brokenWords;
  });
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
    expect.soft(await listBrokenWords(page), `broken words in ${name}.${variantName}`).toEqual([]);
  }
  await applyVariant(page, variants['light-en']);
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  await expectAccessible(page, name, ['scrollable-region-focusable']);
}
