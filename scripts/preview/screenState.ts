import type { Page } from '@playwright/test';
import { loadApp, openApp } from './appDriver';

/** One screen in one state, as the screenshots and the accessibility tests reach it. */
export interface ScreenState {
  name: string;
  /** The dev options to launch with. */
  query?: Record<string, string>;
  reach?: (page: Page) => Promise<unknown>;
}

/** Longer than the slowest sheet or entering animation. */
const SETTLE_MS = 900;

export async function showScreenState(
  page: Page,
  origin: string,
  state: ScreenState,
): Promise<void> {
  await (state.query?.database ? loadApp : openApp)(page, origin, state.query);
  await state.reach?.(page);
  await page.waitForTimeout(SETTLE_MS);
}
