import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** A Saturday morning, so that the scene and the week do not depend on when a run happens. */
export const DEFAULT_NOW = '2027-01-16T09:30:00Z';

/** Loads the preview with the dev options in `query`, without waiting for a screen. */
export async function loadApp(
  page: Page,
  origin: string,
  query: Record<string, string> = {},
): Promise<void> {
  await page.goto(
    `${origin}/?${new URLSearchParams({ panel: 'off', now: DEFAULT_NOW, ...query })}`,
  );
}

export async function openApp(
  page: Page,
  origin: string,
  query: Record<string, string> = {},
): Promise<void> {
  await loadApp(page, origin, query);
  await getControl(page, 'button', 'Set a timer').waitFor({ timeout: 120_000 });
}

/** Finds a control as a screen reader does: by its role and its whole name, or a pattern. */
export function getControl(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getControl(page, 'button', name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return getControl(page, 'tab', name).click();
}

/** Moves the playing session ahead by `offsetSec`. */
export async function skipAhead(page: Page, offsetSec: number): Promise<void> {
  await getControl(page, 'button', 'Pause').waitFor();
  await page.evaluate((seconds) => devServices.audio.skipAhead(seconds), offsetSec);
}

export async function startTimer(page: Page, durationLabel = '10 minutes'): Promise<void> {
  await pressButton(page, 'Set a timer');
  await getControl(page, 'radio', durationLabel).click();
  await pressButton(page, 'Start');
  await getControl(page, 'button', 'Pause').waitFor();
}

export async function endSession(page: Page): Promise<void> {
  await pressButton(page, 'End');
  await pressButton(page, 'End session');
}

export function failDatabase(page: Page): Promise<void> {
  return page.evaluate(() => void (devServices.databaseFaults.isFailing = true));
}
