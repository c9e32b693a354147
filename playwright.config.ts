import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './scripts/preview/browser';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: '75%',
  // One test plays a whole minute of real audio.
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'line',
  use: { ...PHONE_CONTEXT_OPTIONS, actionTimeout: 30_000, launchOptions: LAUNCH_OPTIONS },
});
