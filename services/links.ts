import type { Unsubscribe } from './subscription';

/** Deep links, whether they come from a voice shortcut, a launcher shortcut or the widget. */
export interface Links {
  /** Calls `listener` once with the link that launched the app, if any, then with each later one. */
  addLinkListener(listener: (url: string) => void): Unsubscribe;
}
