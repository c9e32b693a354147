import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { getControl, openApp, pressButton } from '../../scripts/preview/appDriver';
import { chooseFile } from '../../scripts/preview/importDriver';
import { test } from './fixtures';

test('a downloaded backup restores the history after an erase', async ({ page, origin }) => {
  await openApp(page, origin, { scenario: 'regular-user' });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Full backup'),
  ]);
  await pressButton(page, 'Erase all data');
  await pressButton(page, 'Erase everything');

  await pressButton(page, 'Import');
  await chooseFile(page, download.suggestedFilename(), readFileSync(await download.path(), 'utf8'));
  await pressButton(page, /^Import \d+ sessions/);
  await expect(page.getByTestId('import.result')).toBeVisible();
  await openApp(page, origin);
  await expect(getControl(page, 'button', '6-day streak')).toBeVisible();
});
