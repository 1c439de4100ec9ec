import type { Fix } from '../../src/models/walk/fix';
import type { PreviewApp } from './previewApp';

/** Plays fixes with their steps at once, and moves the phone's clock a second for each. */
export function playFixes({ page }: PreviewApp, fixes: Fix[]): Promise<void> {
  return page.evaluate(playedFixes => {
    const { phone, gpsFeed } = window.preview;
    for (const fix of playedFixes) {
      phone.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + 1000 }));
      gpsFeed.walk([fix]);
    }
  }, fixes);
}
