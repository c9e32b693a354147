import { NativeModule } from 'expo';
import { Linking, Platform } from 'react-native';
import { requireShortcutLinkModule } from '../../modules/shortcut-link';
import { createLinks } from './links';

jest.mock('../../modules/shortcut-link');

const MORNING_URL = 'stillspring://start/morning';
const GUIDED_URL = 'stillspring://start/guided';

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

function setUp({ launchShortcutUrl = null, launchUrl = null, isFromRecents = false } = {}) {
  let pendingUrl = launchShortcutUrl;
  const native = Object.assign(new NativeModule(), {
    takePendingLink() {
      const url = pendingUrl;
      pendingUrl = null;
      return url;
    },
    wasLaunchedFromRecents: () => isFromRecents,
  });
  requireShortcutLinkModule.mockReturnValue(native);
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const links = createLinks();
  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;
  const receivedUrls = [];
  return {
    receivedUrls,
    subscribe: () => links.addLinkListener((url) => receivedUrls.push(url)),
    openUrl: (url) => handleUrlEvent({ url }),
    emitPendingLink: () => native.emit('onPendingLink'),
    runShortcut(url) {
      pendingUrl = url;
      native.emit('onPendingLink');
    },
  };
}

test('delivers nothing after a launch from the app icon', async () => {
  const { receivedUrls, subscribe } = setUp();
  subscribe();
  await flushPromises();
  expect(receivedUrls).toEqual([]);
});

test('delivers the shortcut that launched the app', () => {
  const { receivedUrls, subscribe } = setUp({ launchShortcutUrl: MORNING_URL });
  subscribe();
  expect(receivedUrls).toEqual([MORNING_URL]);
});

test('delivers a launch shortcut once when its event also arrives', () => {
  const { receivedUrls, subscribe, emitPendingLink } = setUp({ launchShortcutUrl: MORNING_URL });
  subscribe();
  emitPendingLink();
  expect(receivedUrls).toEqual([MORNING_URL]);
});

test('delivers the launch URL to a listener that is added late', async () => {
  const { receivedUrls, subscribe } = setUp({ launchUrl: GUIDED_URL });
  await flushPromises();
  subscribe();
  expect(receivedUrls).toEqual([GUIDED_URL]);
});

test('does not repeat the launch URL for a second subscription', async () => {
  const { receivedUrls, subscribe } = setUp({ launchUrl: GUIDED_URL });
  const unsubscribe = subscribe();
  await flushPromises();
  unsubscribe();
  subscribe();
  await flushPromises();
  expect(receivedUrls).toEqual([GUIDED_URL]);
});

test('ignores the launch URL that Android repeats from Recents', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const { receivedUrls, subscribe } = setUp({ launchUrl: GUIDED_URL, isFromRecents: true });
  subscribe();
  await flushPromises();
  platform.restore();
  expect(receivedUrls).toEqual([]);
});

test('delivers each run of the same shortcut', () => {
  const { receivedUrls, subscribe, runShortcut } = setUp();
  subscribe();
  runShortcut(MORNING_URL);
  runShortcut(MORNING_URL);
  expect(receivedUrls).toEqual([MORNING_URL, MORNING_URL]);
});

test('delivers a URL that is opened while the app runs', () => {
  const { receivedUrls, subscribe, openUrl } = setUp();
  subscribe();
  openUrl(GUIDED_URL);
  expect(receivedUrls).toEqual([GUIDED_URL]);
});

test('keeps only the latest link that arrives without a listener', () => {
  const { receivedUrls, subscribe, runShortcut } = setUp();
  const unsubscribe = subscribe();
  unsubscribe();
  runShortcut(MORNING_URL);
  runShortcut(GUIDED_URL);
  subscribe();
  expect(receivedUrls).toEqual([GUIDED_URL]);
});
