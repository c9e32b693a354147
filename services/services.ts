import type { Audio } from './audio';
import type { AudioFocus } from './audioFocus';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Device } from './device';
import type { Documents } from './documents';
import type { Health } from './health';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { Notifier } from './notifier';
import type { OpenSqlConnection } from './sqlConnection';
import type { TrackStorage } from './trackStorage';
import type { WatchLink } from './watchLink';
import type { WidgetBridge } from './widgetBridge';

/** Every device capability. An entry point creates this object and hands it to the app. */
export interface Services {
  audio: Audio;
  audioFocus: AudioFocus;
  billing: Billing;
  clock: Clock;
  device: Device;
  documents: Documents;
  health: Health;
  keyValueStorage: KeyValueStorage;
  links: Links;
  notifier: Notifier;
  openSqlConnection: OpenSqlConnection;
  trackStorage: TrackStorage;
  watchLink: WatchLink;
  widgetBridge: WidgetBridge;
}
