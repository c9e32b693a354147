import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

function findChromium(): string {
  const path = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!path) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return path;
}

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  // A phone plays audio without a tap, as after a voice shortcut.
  args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
};

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;
