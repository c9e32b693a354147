import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { createAudio } from './services/phone/audio';
import { createAudioFocus } from './services/phone/audioFocus';
import { createBilling } from './services/phone/billing';
import { createClock } from './services/phone/clock';
import { createDevice } from './services/phone/device';
import { createDocuments } from './services/phone/documents';
import { createHealth } from './services/phone/health';
import { createLinks } from './services/phone/links';
import { createNotifier } from './services/phone/notifier';
import { openSqlConnection } from './services/phone/sqlConnection';
import { createTrackStorage } from './services/phone/trackStorage';
import { createWatchLink } from './services/phone/watchLink';
import { createWidgetBridge } from './services/phone/widgetBridge';
import type { Services } from './services/services';

const clock = createClock();
const services: Services = {
  audio: createAudio(),
  audioFocus: createAudioFocus(),
  billing: createBilling(),
  clock,
  device: createDevice(),
  documents: createDocuments(),
  health: createHealth(),
  keyValueStorage: AsyncStorage,
  links: createLinks(),
  notifier: createNotifier(clock),
  openSqlConnection,
  trackStorage: createTrackStorage(),
  watchLink: createWatchLink(),
  widgetBridge: createWidgetBridge(),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
