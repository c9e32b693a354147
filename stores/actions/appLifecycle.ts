import type { Unsubscribe } from '../../services/subscription';
import type { AppContext } from '../appContext';
import { readCalendarState } from '../calendarStore';
import { refreshProStatus } from '../proStore';
import { handleLink } from './handleLink';
import { receiveWatchSessions } from './receiveWatchSessions';

import { publishPracticeChange, syncServices } from './syncServices';

function handleMinuteChange(app: AppContext): void {
  const previous = app.calendarStore.getState();
  const current = readCalendarState(app.services.clock);
  if (current.today !== previous.today || current.timeZone !== previous.timeZone)
    void publishPracticeChange(app);
  else app.calendarStore.setState(current);
}

/** Catches up with whatever changed while the app was not in front. */
export function handleForeground(app: AppContext): void {
  void publishPracticeChange(app);
  void receiveWatchSessions(app);
  void refreshProStatus(app);
}

/** Synchronizes the services, which the first screen does not wait for, and listens to them. */
export function startBackgroundWork(app: AppContext): Unsubscribe {
  const { billing, clock, links, watchLink } = app.services;
  void syncServices(app);
  void receiveWatchSessions(app);
  void refreshProStatus(app);
  handleMinuteChange(app);

  const subscriptions = [
    billing.addStatusChangeListener(() => void refreshProStatus(app)),
    clock.addMinuteListener(() => handleMinuteChange(app)),
    links.addLinkListener((url) => void handleLink(app, url)),
    watchLink.addMessageListener(() => void receiveWatchSessions(app)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
