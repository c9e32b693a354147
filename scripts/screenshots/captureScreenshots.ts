import { chromium, type Browser } from '@playwright/test';
import { ALL_SCREEN_STATES } from '../preview/allScreenStates';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from '../preview/browser';
import { startPreviewServer } from '../preview/previewServer';
import { showScreenState, type ScreenState } from '../preview/screenState';

// Usage: npm run screenshots [-- <pattern>]. The pattern selects files, as in "390x844-dark/home".

const OUTPUT_DIRECTORY = 'screenshots';

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

async function captureState(
  browser: Browser,
  origin: string,
  phone: (typeof PHONES)[number],
  state: ScreenState,
  fileFilter: RegExp,
): Promise<void> {
  const { viewport, insets } = phone;
  const outputs = COLOR_SCHEMES.map((colorScheme) => ({
    colorScheme,
    path: `${OUTPUT_DIRECTORY}/${viewport.width}x${viewport.height}-${colorScheme}/${state.name}.png`,
  })).filter(({ path }) => fileFilter.test(path));
  if (outputs.length === 0) return;

  const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, viewport });
  try {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await showScreenState(page, origin, state);
    for (const { colorScheme, path } of outputs) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(300);
      await page.screenshot({ path });
    }
  } catch (error) {
    process.exitCode = 1;
    console.error(`State "${state.name}" failed at width ${viewport.width}:`, error);
  } finally {
    await page.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const fileFilter = new RegExp(process.argv[2] ?? '');
  const server = await startPreviewServer();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  await Promise.all(
    PHONES.map(async (phone) => {
      for (const state of ALL_SCREEN_STATES)
        await captureState(browser, server.origin, phone, state, fileFilter);
    }),
  );
  await browser.close();
  server.stop();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}/`);
}

void captureScreenshots();
