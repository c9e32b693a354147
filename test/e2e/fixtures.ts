import { test as base, expect } from '@playwright/test';
import { startPreviewServer } from '../../scripts/preview/previewServer';

/** Serves the exported preview as `origin`, and fails a test during which the page throws. */
export const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.origin);
      server.stop();
    },
    { scope: 'worker' },
  ],
  async page({ page }, provide) {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    await provide(page);
    expect(errorMessages).toEqual([]);
  },
});

/** Returns the names of the bundled files that are playing; a rendered track is named "track". */
export function getPlayingNames(page) {
  return page.evaluate(() =>
    window.audioElements
      .filter((element) => !element.paused && element.currentTime > 0)
      .map(({ src }) => (src.startsWith('blob:') ? 'track' : src.split('/').at(-1).split('.')[0])),
  );
}
