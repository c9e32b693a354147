import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createAudio } from '../services/phone/audio';
import { createAudioFocus } from '../services/phone/audioFocus';
import { createClock } from '../services/phone/clock';
import { createDevice } from '../services/phone/device';
import { createDocuments } from '../services/phone/documents';
import { openSqlConnection } from '../services/phone/sqlConnection';
import { createTrackStorage } from '../services/phone/trackStorage';
import type { Services } from '../services/services';
import { createFakeNotifier, type FakeNotifier } from '../test/fakes/notifier';
import { addDatabaseFaults, type DatabaseFaults } from './addDatabaseFaults';
import { createBrowserDocuments } from './browser/documents';
import { createBrowserTrackStorage } from './browser/trackStorage';
import { createControllableAudio, type ControllableAudio } from './createControllableAudio';
import { createShiftableClock, type ShiftableClock } from './createShiftableClock';
import type { DevOptions } from './devOptions';
import { createFakeBilling, type FakeBilling } from './fakes/billing';
import { createFakeHealth, type FakeHealth } from './fakes/health';
import { createFakeLinks, type FakeLinks } from './fakes/links';
import { createFakeWatchLink, type FakeWatchLink } from './fakes/watchLink';
import { createFakeWidgetBridge, type FakeWidgetBridge } from './fakes/widgetBridge';
import { addScenarios } from './scenarios';

export interface DevServices extends Services {
  audio: ControllableAudio;
  billing: FakeBilling;
  clock: ShiftableClock;
  databaseFaults: DatabaseFaults;
  health: FakeHealth;
  links: FakeLinks;
  notifier: FakeNotifier;
  watchLink: FakeWatchLink;
  widgetBridge: FakeWidgetBridge;
}

/** Real SQLite and audio, with fakes for whatever needs an account, a permission or another device. */
export function createDevServices(options: DevOptions): DevServices {
  const isBrowser = Platform.OS === 'web';
  const billing = createFakeBilling();
  const databaseFaults = { isFailing: false };
  const notifier = createFakeNotifier();
  const clock = createShiftableClock(createClock());
  if (options.nowMs !== null) clock.shiftTime(options.nowMs - clock.getNow());
  clock.addMinuteListener(() => notifier.deliverDueNotifications(clock.getNow()));

  return {
    audio: createControllableAudio(createAudio()),
    audioFocus: createAudioFocus(),
    billing,
    clock,
    databaseFaults,
    device: isBrowser
      ? { ...createDevice(), addBackButtonListener: () => () => undefined }
      : createDevice(),
    documents: isBrowser ? createBrowserDocuments() : createDocuments(),
    health: createFakeHealth(Platform.OS === 'android' ? 'Health Connect' : 'Apple Health'),
    keyValueStorage: AsyncStorage,
    links: createFakeLinks(),
    notifier,
    openSqlConnection: addDatabaseFaults(
      addScenarios(openSqlConnection, options, clock, billing),
      options.databaseFault,
      databaseFaults,
    ),
    trackStorage: isBrowser ? createBrowserTrackStorage() : createTrackStorage(),
    watchLink: createFakeWatchLink(),
    widgetBridge: createFakeWidgetBridge(),
  };
}
