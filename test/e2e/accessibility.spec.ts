import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { ALL_SCREEN_STATES } from '../../scripts/preview/allScreenStates';
import { showScreenState } from '../../scripts/preview/screenState';
import { test } from './fixtures';

// Text that is fading in has no stable contrast.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** A toast fades on a timer even with Reduce Motion, so it is held fully visible or fully hidden. */
const STEADY_TOAST_STYLE =
  '[data-testid="toastAnimatedContainer"] { opacity: 1 !important } [data-testid="toastAnimatedContainer"] [aria-hidden="true"] { display: none }';

async function listSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${colorScheme} ${id}: ${node.failureSummary} ${node.html}`),
    );
}

for (const state of ALL_SCREEN_STATES) {
  test(`${state.name} has no serious or critical violation`, async ({ page, origin }) => {
    await showScreenState(page, origin, state);
    await page.addStyleTag({ content: STEADY_TOAST_STYLE });
    expect([
      ...(await listSeriousViolations(page, 'light')),
      ...(await listSeriousViolations(page, 'dark')),
    ]).toEqual([]);
  });
}
