import type { Page } from '@playwright/test';
import {
  endSession,
  failDatabase,
  getControl,
  openTab,
  pressButton,
  skipAhead,
  startTimer,
} from './appDriver';
import type { ScreenState } from './screenState';

const PRO = { scenario: 'pro' };
const LONGEST_REFLECTION = 'The breath slowed, and so did I. 🙂\n'.repeat(58);

function waitForRemainingTime(page: Page, pattern: RegExp): Promise<void> {
  return page.getByTestId('player.remainingTime').filter({ hasText: pattern }).waitFor();
}

async function finishTimer(page: Page): Promise<void> {
  await startTimer(page);
  await skipAhead(page, 600);
  await page.getByText('How do you feel?').waitFor();
}

async function playMeditation(page: Page, name: RegExp, offsetSec: number): Promise<void> {
  await openTab(page, 'Guided');
  await pressButton(page, name);
  await skipAhead(page, offsetSec);
  await page.getByTestId('player.message').waitFor({ timeout: 60_000 });
}

async function playPreset(page: Page, name: RegExp, offsetSec: number): Promise<void> {
  await pressButton(page, name);
  await skipAhead(page, offsetSec);
}

async function openTimerRow(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, 'Set a timer');
  await pressButton(page, name);
}

export const SESSION_STATES: ScreenState[] = [
  { name: 'home-first-launch' },
  { name: 'home-morning', query: { scenario: 'regular-user' } },
  {
    name: 'home-afternoon',
    query: { scenario: 'ten-year-history', sessions: '400', now: '2027-01-16T14:00:00Z' },
  },
  {
    name: 'home-evening',
    query: { scenario: 'regular-user,pro', now: '2027-01-16T19:00:00Z' },
    reach: (page) => pressButton(page, 'Greet the capybara'),
  },
  { name: 'home-night', query: { now: '2027-01-16T22:30:00Z' } },
  {
    name: 'home-watch-milestone',
    query: { scenario: 'two-day-streak', panel: 'on' },
    async reach(page) {
      await pressButton(page, 'Open dev panel');
      await pressButton(page, 'Send session');
      await pressButton(page, 'Close dev panel');
    },
  },
  {
    name: 'home-recovered-session',
    async reach(page) {
      await startTimer(page);
      await skipAhead(page, 440);
      await waitForRemainingTime(page, /^[12]:/);
      // Nothing on screen shows when the checkpoint has been written.
      await page.waitForTimeout(2000);
      await page.reload();
      await page.getByText('Your practice is safe').waitFor();
    },
  },
  {
    name: 'launch-unreadable',
    query: { database: 'unreadable' },
    reach: (page) => getControl(page, 'button', 'Try again').waitFor(),
  },
  {
    name: 'launch-newer-version',
    query: { database: 'newer' },
    reach: (page) => getControl(page, 'button', 'Try again').waitFor(),
  },
  { name: 'launch-loading', query: { database: 'slow' } },
  { name: 'timer-setup', reach: (page) => pressButton(page, 'Set a timer') },
  { name: 'timer-bell-sheet', reach: (page) => openTimerRow(page, /^Start and end bell/) },
  {
    name: 'timer-interval-sheet',
    query: PRO,
    async reach(page) {
      await openTimerRow(page, /^Interval bells/);
      await getControl(page, 'radio', 'Every 2 minutes').click();
    },
  },
  { name: 'player-timer', query: PRO, reach: (page) => playPreset(page, /^Deep focus/, 456) },
  {
    name: 'player-timer-interrupted',
    async reach(page) {
      await playPreset(page, /^Deep focus/, 180);
      await waitForRemainingTime(page, /^16:/);
      await page.evaluate(() => devServices.audio.interruptPlayback());
    },
  },
  {
    name: 'player-end-dialog',
    async reach(page) {
      await playPreset(page, /^Deep focus/, 250);
      await pressButton(page, 'End');
    },
  },
  { name: 'player-breath-count-in', reach: (page) => pressButton(page, /^Stress relief/) },
  { name: 'player-breath', reach: (page) => playPreset(page, /^Stress relief/, 65) },
  {
    name: 'player-breath-paused',
    async reach(page) {
      await playPreset(page, /^Stress relief/, 70);
      await pressButton(page, 'Pause');
    },
  },
  {
    name: 'player-guided',
    query: PRO,
    reach: (page) => playMeditation(page, /^Focus and concentration,/, 100),
  },
  { name: 'player-guided-sleep', reach: (page) => playMeditation(page, /^Sleep,/, 30) },
  { name: 'post-session', reach: finishTimer },
  {
    name: 'post-session-milestone',
    query: { scenario: 'two-day-streak' },
    async reach(page) {
      await finishTimer(page);
      await getControl(page, 'radio', 'Calm').click();
    },
  },
  {
    name: 'post-session-longest-text',
    async reach(page) {
      await finishTimer(page);
      await getControl(page, 'textbox', 'Reflection').fill(LONGEST_REFLECTION);
    },
  },
  {
    name: 'post-session-save-failed',
    async reach(page) {
      await failDatabase(page);
      await finishTimer(page);
    },
  },
  {
    name: 'post-session-too-short',
    async reach(page) {
      await startTimer(page);
      await endSession(page);
    },
  },
];
