import type { Page } from '@playwright/test';
import { pressButton } from './appDriver';

const ROW_SPACING_MS = 3 * 3_600_000;

/** Returns an Insight Timer log of `rowCount` sessions that ends in December 2026. */
export function createInsightTimerLog(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const isoText = new Date(Date.UTC(2026, 11, 30, 7) - index * ROW_SPACING_MS).toISOString();
    const startedAt = isoText.replace(/^(\d+)-(\d+)-(\d+)T([\d:]+).*/, '$2/$3/$1 $4');
    return `${startedAt},0:${5 + (index % 40)}:0,,Meditation`;
  });
  return ['Started At,Duration,Preset,Activity', ...rows].join('\n');
}

export async function openImportScreen(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Import');
}

export async function chooseFile(page: Page, name: string, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
