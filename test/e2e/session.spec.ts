import { expect } from '@playwright/test';
import {
  endSession,
  getControl,
  openApp,
  openTab,
  pressButton,
  skipAhead,
  startTimer,
} from '../../scripts/preview/appDriver';
import { trackAudioElements } from '../../scripts/preview/audioElements';
import { getPlayingNames, test } from './fixtures';

test.beforeEach(({ page }) => trackAudioElements(page));

test('check 2: a 1-minute timer plays to its end and is in History after a reload', async ({
  page,
  origin,
}) => {
  await openApp(page, origin);
  await pressButton(page, 'Set a timer');
  const wheel = getControl(page, 'slider', 'Duration');
  await wheel.hover();
  await page.mouse.wheel(0, -2000);
  await expect(wheel).toHaveAttribute('aria-valuetext', '1 minute');
  await pressButton(page, 'Start');
  await expect.poll(() => getPlayingNames(page)).toEqual(['track']);

  await expect(page.getByText('1 minute · Silent timer')).toBeVisible({ timeout: 90_000 });
  await pressButton(page, 'Skip');
  await page.reload();
  await openTab(page, 'History');
  await expect(page.getByTestId('history.session')).toHaveCount(1);
  await expect(page.getByTestId('history.totalMinutes')).toHaveText('1');
});

test('the decoded track is loud at its bells and silent between them', async ({ page, origin }) => {
  await openApp(page, origin);
  await startTimer(page, '5 minutes');
  const isLoudBySecond = await page.evaluate(async () => {
    const bytes = await (await fetch(window.audioElements[0].src)).arrayBuffer();
    const samples = (
      await new OfflineAudioContext(1, 1, 24_000).decodeAudioData(bytes)
    ).getChannelData(0);
    return [0, 150, 299, 300].map((second) =>
      samples
        .subarray(second * 24_000, (second + 1) * 24_000)
        .some((sample) => Math.abs(sample) > 0.05),
    );
  });
  expect(isLoudBySecond).toEqual([true, false, false, true]);
});

test('a pause by the system stops every player, and Resume continues from there', async ({
  page,
  origin,
}) => {
  await openApp(page, origin);
  await pressButton(page, /^Deep focus/);
  await skipAhead(page, 180);
  await expect(page.getByTestId('player.remainingTime')).toHaveText(/^16:/);
  await page.evaluate(() => window.audioElements[0].pause());
  await expect(getControl(page, 'button', 'Resume')).toBeVisible();
  expect(await getPlayingNames(page)).toEqual([]);

  const pausedTime = await page.getByTestId('player.remainingTime').textContent();
  await pressButton(page, 'Resume');
  await expect(page.getByTestId('player.remainingTime')).not.toHaveText(pausedTime);
  await expect(page.getByTestId('player.remainingTime')).toHaveText(/^16:/);
  await expect.poll(() => getPlayingNames(page)).toEqual(['track', 'rain']);
});

test('a sound keeps playing across the join of its loop', async ({ page, origin }) => {
  await openApp(page, origin);
  await pressButton(page, /^Deep focus/);
  await expect.poll(() => getPlayingNames(page)).toContain('rain');
  await page.evaluate(
    () => (window.audioElements[1].currentTime = window.audioElements[1].duration - 0.5),
  );
  await page.waitForFunction(
    () => window.audioElements[1].currentTime > 1 && window.audioElements[1].currentTime < 30,
  );
  expect(await getPlayingNames(page)).toContain('rain');
});

test('a mood and a reflection are in the session after a reload', async ({ page, origin }) => {
  await openApp(page, origin);
  await startTimer(page);
  await skipAhead(page, 125);
  await endSession(page);
  await getControl(page, 'radio', 'Calm').click();
  await getControl(page, 'textbox', 'Reflection').fill('Quiet 🙂');
  await pressButton(page, 'Save');
  await expect(getControl(page, 'button', '2 min today')).toBeVisible();
  await page.reload();
  await openTab(page, 'History');
  await page.getByTestId('history.session').click();
  await expect(page.getByText('Quiet 🙂')).toBeVisible();
});

test('check 7: rain and ocean are selected and play after a reload', async ({ page, origin }) => {
  await openApp(page, origin, { scenario: 'pro' });
  await pressButton(page, 'Sounds');
  await getControl(page, 'switch', 'Rain').click();
  await getControl(page, 'switch', 'Ocean').click();
  await page.reload();
  await pressButton(page, 'Sounds');
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
  await expect.poll(() => getPlayingNames(page)).toEqual(['rain', 'ocean']);
});

test('the Paywall opens above the Sounds sheet, and a purchase returns to it', async ({
  page,
  origin,
}) => {
  await openApp(page, origin);
  await pressButton(page, 'Sounds');
  await getControl(page, 'switch', 'Rain').click();
  await getControl(page, 'switch', 'Ocean, needs Pro').click();
  await pressButton(page, 'Get Pro');
  await expect(getControl(page, 'switch', 'Ocean')).toBeChecked();
  await pressButton(page, 'Done');
  await expect.poll(() => getPlayingNames(page)).toEqual([]);
});

test('the setup sheet is gone after the session that it started', async ({ page, origin }) => {
  await openApp(page, origin);
  await openTab(page, 'Breathe');
  await pressButton(page, /^Box breathing,/);
  await pressButton(page, 'Start');
  await endSession(page);
  await pressButton(page, 'Done');
  await expect(getControl(page, 'button', /^Calming breath,/)).toBeVisible();
  await expect(getControl(page, 'button', 'Start')).toHaveCount(0);
});
