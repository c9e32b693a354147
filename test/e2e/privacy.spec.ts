import { expect } from '@playwright/test';
import {
  endSession,
  getControl,
  openApp,
  openTab,
  pressButton,
  skipAhead,
} from '../../scripts/preview/appDriver';
import { test } from './fixtures';

test('a visit to every area requests nothing but the app’s own files', async ({ page, origin }) => {
  const requests = [];
  page
    .context()
    .on('request', (request) =>
      requests.push(`${request.method()} ${new URL(request.url()).origin}`),
    );
  page.on('websocket', (socket) => requests.push(socket.url()));

  await openApp(page, origin, { scenario: 'regular-user' });
  for (const tabName of ['Breathe', 'History', 'Favorites', 'Guided']) await openTab(page, tabName);
  await pressButton(page, /^Gratitude, 7 min/);
  await pressButton(page, 'Get Pro');
  await skipAhead(page, 90);
  await endSession(page);
  await getControl(page, 'radio', 'Great').click();
  await pressButton(page, 'Save');
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
  await getControl(page, 'switch', 'Apple Health').click();
  await pressButton(page, 'About and privacy');

  expect([...new Set(requests)]).toEqual([`GET ${origin}`]);
});
