import type { Page } from '@playwright/test';
import { failDatabase, getControl, openTab, pressButton } from './appDriver';
import { chooseFile, createInsightTimerLog, openImportScreen } from './importDriver';
import type { ScreenState } from './screenState';

const REGULAR_USER = { scenario: 'regular-user' };

async function openHistory(page: Page, viewName: string): Promise<void> {
  await openTab(page, 'History');
  await getControl(page, 'radio', viewName).click();
}

async function openSession(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'History');
  await getControl(page, 'button', name).first().click();
}

async function openSettingsRow(page: Page, name: string | RegExp): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, name);
}

async function previewImport(page: Page, text = createInsightTimerLog(1240)): Promise<void> {
  await openImportScreen(page);
  await chooseFile(page, 'InsightTimerLogs.csv', text);
}

export const RECORD_STATES: ScreenState[] = [
  { name: 'history-empty', reach: (page) => openTab(page, 'History') },
  {
    name: 'history-error',
    async reach(page) {
      await failDatabase(page);
      await openTab(page, 'History');
    },
  },
  { name: 'history-day', query: REGULAR_USER, reach: (page) => openHistory(page, 'Day') },
  { name: 'history-week', query: REGULAR_USER, reach: (page) => openHistory(page, 'Week') },
  {
    name: 'history-month',
    query: { scenario: 'ten-year-history', sessions: '6000' },
    reach: (page) => openHistory(page, 'Month'),
  },
  {
    name: 'history-empty-period',
    query: { scenario: 'two-day-streak' },
    reach: (page) => openHistory(page, 'Day'),
  },
  {
    name: 'history-month-picker',
    query: { scenario: 'ten-year-history', sessions: '1500' },
    async reach(page) {
      await openTab(page, 'History');
      await pressButton(page, /choose a month$/);
    },
  },
  { name: 'session-detail', query: REGULAR_USER, reach: (page) => openSession(page, /mood Great/) },
  {
    name: 'session-detail-no-entry',
    query: REGULAR_USER,
    reach: (page) => openSession(page, /[AP]M, \d+ minutes(, Watch)?$/),
  },
  {
    name: 'session-delete-dialog',
    query: REGULAR_USER,
    async reach(page) {
      await openSession(page, /mood Great/);
      await pressButton(page, 'Delete session');
    },
  },
  { name: 'settings', reach: (page) => pressButton(page, 'Settings') },
  {
    name: 'settings-permissions-denied',
    async reach(page) {
      await page.evaluate(() => {
        devServices.notifier.requestOutcome = 'denied';
        devServices.health.requestOutcome = 'denied';
      });
      await pressButton(page, 'Settings');
      await getControl(page, 'switch', 'Streak reminder').click();
      await getControl(page, 'switch', 'Apple Health').click();
    },
  },
  {
    name: 'settings-pro-health-unavailable',
    query: { scenario: 'pro' },
    async reach(page) {
      await page.evaluate(() => void (devServices.health.permission = 'unavailable'));
      await pressButton(page, 'Settings');
      await getControl(page, 'switch', 'Apple Health').click();
    },
  },
  {
    name: 'paywall-already-pro',
    query: { scenario: 'pro' },
    reach: (page) => openSettingsRow(page, /^Pro plan/),
  },
  { name: 'settings-lead-in', reach: (page) => openSettingsRow(page, /lead-in/i) },
  { name: 'settings-export', reach: (page) => openSettingsRow(page, 'Export') },
  { name: 'settings-erase-dialog', reach: (page) => openSettingsRow(page, 'Erase all data') },
  { name: 'about', reach: (page) => openSettingsRow(page, 'About and privacy') },
  { name: 'import-start', reach: openImportScreen },
  { name: 'import-preview', reach: (page) => previewImport(page) },
  { name: 'import-rejected', reach: (page) => previewImport(page, 'Item,Price\nTea,3') },
  {
    name: 'import-write-failed',
    async reach(page) {
      await previewImport(page);
      await page.getByTestId('import.preview').waitFor();
      await failDatabase(page);
      await pressButton(page, /^Import \d/);
    },
  },
  {
    name: 'import-reading',
    async reach(page) {
      await page.evaluate('File.prototype.text = () => new Promise(() => {}), null');
      await previewImport(page);
    },
  },
  {
    name: 'import-result',
    async reach(page) {
      await previewImport(page);
      await pressButton(page, /^Import \d/);
    },
  },
];
