import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { hideFocusOutlines } from './browser/hideFocusOutlines';
import { isWideWindow, showPhoneFrame } from './browser/phoneFrame';
import { createDevServices, type DevServices } from './createDevServices';
import { DevApp } from './DevApp';
import { parseDevOptions } from './devOptions';

declare global {
  /** Lets browser tests, screenshots and benchmarks do what the dev panel does. */
  var devServices: DevServices;
}

const isBrowser = Platform.OS === 'web';

if (isBrowser && isWideWindow()) {
  showPhoneFrame();
} else {
  if (isBrowser) hideFocusOutlines();
  const options = parseDevOptions(
    isBrowser ? window.location.search : (process.env.EXPO_PUBLIC_DEV_OPTIONS ?? ''),
  );
  const services = createDevServices(options);
  globalThis.devServices = services;
  registerRootComponent(() => createElement(DevApp, { services, hasPanel: options.hasPanel }));
}
