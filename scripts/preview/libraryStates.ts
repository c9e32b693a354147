import type { Page } from '@playwright/test';
import { getControl, openTab, pressButton } from './appDriver';
import type { ScreenState } from './screenState';

const PRO_USER = { scenario: 'regular-user,pro' };

async function openPattern(page: Page, name: string | RegExp): Promise<void> {
  await openTab(page, 'Breathe');
  await pressButton(page, name);
}

async function openEditor(page: Page): Promise<void> {
  await openPattern(page, /^Evening wind-down,/);
  await pressButton(page, /^(Edit|View) pattern/);
}

async function openPaywall(
  page: Page,
  billing: Partial<Pick<typeof devServices.billing, 'connection' | 'purchaseOutcome'>> = {},
): Promise<void> {
  await page.evaluate((changes) => void Object.assign(devServices.billing, changes), billing);
  await openPattern(page, /^New pattern/);
}

async function selectSounds(page: Page, names: string[]): Promise<void> {
  await pressButton(page, 'Sounds');
  for (const name of names) await getControl(page, 'switch', name).click();
}

export const LIBRARY_STATES: ScreenState[] = [
  { name: 'breathe', reach: (page) => openTab(page, 'Breathe') },
  { name: 'breathe-pro', query: PRO_USER, reach: (page) => openTab(page, 'Breathe') },
  { name: 'breath-setup', reach: (page) => openPattern(page, /^4-7-8 relaxing,/) },
  {
    name: 'breath-cues',
    async reach(page) {
      await openPattern(page, /^4-7-8 relaxing,/);
      await pressButton(page, /^Cues/);
    },
  },
  { name: 'pattern-new', query: PRO_USER, reach: (page) => openPattern(page, 'New pattern') },
  {
    name: 'pattern-invalid',
    query: PRO_USER,
    async reach(page) {
      await openEditor(page);
      await getControl(page, 'textbox', 'Inhale in seconds').fill('0');
    },
  },
  {
    name: 'pattern-delete-dialog',
    query: PRO_USER,
    async reach(page) {
      await openEditor(page);
      await pressButton(page, 'Delete pattern');
    },
  },
  { name: 'pattern-lapsed', query: { scenario: 'regular-user' }, reach: openEditor },
  {
    name: 'pattern-longest-name',
    query: PRO_USER,
    async reach(page) {
      await openEditor(page);
      await getControl(page, 'textbox', 'Name').fill('Wonderfully unhurried midwinter morning!');
      await pressButton(page, 'Save');
      await pressButton(page, /^Wonderfully/);
    },
  },
  { name: 'guided', reach: (page) => openTab(page, 'Guided') },
  {
    name: 'guided-evening',
    query: { ...PRO_USER, now: '2027-01-16T19:00:00Z' },
    reach: (page) => openTab(page, 'Guided'),
  },
  {
    name: 'guided-night',
    query: { now: '2027-01-16T22:30:00Z' },
    reach: (page) => openTab(page, 'Guided'),
  },
  { name: 'sounds-free', reach: (page) => selectSounds(page, ['Rain']) },
  { name: 'sounds-mix', query: PRO_USER, reach: (page) => selectSounds(page, ['Rain', 'Ocean']) },
  {
    name: 'sounds-mix-full',
    query: PRO_USER,
    reach: (page) => selectSounds(page, ['Rain', 'Ocean', 'Campfire']),
  },
  { name: 'favorites-empty', reach: (page) => openTab(page, 'Favorites') },
  { name: 'favorites', query: PRO_USER, reach: (page) => openTab(page, 'Favorites') },
  { name: 'paywall', reach: (page) => openPaywall(page) },
  { name: 'paywall-loading', reach: (page) => openPaywall(page, { connection: 'timeout' }) },
  {
    name: 'paywall-unreachable',
    reach: (page) => openPaywall(page, { connection: 'unreachable' }),
  },
  {
    name: 'paywall-buying',
    async reach(page) {
      await openPaywall(page);
      await getControl(page, 'radio', /^Lifetime/).click();
      await page.evaluate(() => void (devServices.billing.connection = 'timeout'));
      await pressButton(page, 'Get Pro');
    },
  },
  {
    name: 'paywall-pending',
    async reach(page) {
      await openPaywall(page, { purchaseOutcome: 'pending' });
      await pressButton(page, 'Get Pro');
    },
  },
  {
    name: 'paywall-nothing-to-restore',
    async reach(page) {
      await openPaywall(page);
      await pressButton(page, 'Restore purchases');
    },
  },
];
