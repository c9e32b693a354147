import { expect } from '@playwright/test';
import { getControl, openApp, pressButton, skipAhead } from '../../scripts/preview/appDriver';
import { trackAudioElements } from '../../scripts/preview/audioElements';
import { test } from './fixtures';

// "Stress relief" has a 3 s count-in, then 30 cycles of a 4 s inhale and a 6 s exhale.

test.beforeEach(({ page }) => trackAudioElements(page));

async function startStressRelief(page, origin) {
  await openApp(page, origin);
  await pressButton(page, /^Stress relief/);
}

function getRingAngleDeg(page) {
  return page.getByTestId('player.ringEnd').evaluate((element) => {
    const { a, b } = new DOMMatrix(getComputedStyle(element).transform);
    return ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
  });
}

/** Resolves to the mascot's scale on the next frame that is within 0.5 s of `offsetSec` in a cycle. */
async function sampleMascotScale(page, offsetSec) {
  const sample = await page.waitForFunction((expectedSec) => {
    const track = window.audioElements.find((audio) => !audio.loop && !audio.paused);
    const mascot = document.querySelector('[data-testid="player.mascot"]');
    return (
      Math.abs(((track?.currentTime - 3) % 10) - expectedSec) < 0.5 &&
      new DOMMatrix(getComputedStyle(mascot).transform).a
    );
  }, offsetSec);
  return sample.jsonValue();
}

test('with Reduce Motion the circle follows the position of a 4 s inhale', async ({
  page,
  origin,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startStressRelief(page, origin);
  const scale = await sampleMascotScale(page, 2);
  expect(scale).toBeGreaterThan(0.76);
  expect(scale).toBeLessThan(0.98);
});

test('the circle is full at the top of a breath after a jump of half a cycle', async ({
  page,
  origin,
}) => {
  await startStressRelief(page, origin);
  await skipAhead(page, 135);
  await expect.poll(() => getRingAngleDeg(page)).toBeGreaterThan(150);
  expect(await sampleMascotScale(page, 4.5)).toBeGreaterThan(0.96);
});

test('the ring shows three quarters after 225 of 300 s', async ({ page, origin }) => {
  await startStressRelief(page, origin);
  await skipAhead(page, 228);
  await expect.poll(() => getRingAngleDeg(page)).toBeGreaterThanOrEqual(270);
  expect(await getRingAngleDeg(page)).toBeLessThan(290);
});

test.describe('a paused session', () => {
  test.beforeEach(async ({ page, origin }) => {
    await startStressRelief(page, origin);
    await skipAhead(page, 78);
    await pressButton(page, 'Pause');
    await getControl(page, 'button', 'Resume').waitFor();
  });

  test('holds the ring at its position', async ({ page }) => {
    const pausedDeg = await getRingAngleDeg(page);
    await page.waitForTimeout(500);
    expect(pausedDeg).toBeGreaterThanOrEqual(90);
    expect(await getRingAngleDeg(page)).toBe(pausedDeg);
  });

  test('moves the ring on after Resume', async ({ page }) => {
    const pausedDeg = await getRingAngleDeg(page);
    await pressButton(page, 'Resume');
    await expect.poll(() => getRingAngleDeg(page)).toBeGreaterThan(pausedDeg + 1);
  });
});
