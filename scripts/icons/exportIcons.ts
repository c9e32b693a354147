// Renders every PNG that the native builds use from assets/art. Run it with `npm run icons:export`.
import { chromium } from '@playwright/test';
import which from 'which';
import { createIconCatalog } from './iconCatalog';

async function exportIcons(): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    for (const { outputPath, widthPx, viewBox, markup } of createIconCatalog()) {
      const [, , viewBoxWidth, viewBoxHeight] = viewBox;
      const heightPx = Math.round((widthPx * viewBoxHeight) / viewBoxWidth);
      await page.setViewportSize({ width: widthPx, height: heightPx });
      await page.setContent(
        `<svg viewBox="${viewBox.join(' ')}" style="position: fixed; inset: 0">${markup}</svg>`,
      );
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`${outputPath} ${widthPx}x${heightPx}`);
    }
  } finally {
    await browser.close();
  }
}

exportIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
