import type { NavigationContainerRef, Route } from '@react-navigation/native';
import type { Unsubscribe } from '../services/subscription';
import type { AppContext } from '../stores/appContext';
import { closeDialog } from '../stores/dialogStore';
import { hasSessionStarted, takeSessionResult } from '../stores/session/sessionStore';
import type { RootStackParamList } from './routes';

type Navigator = NavigationContainerRef<RootStackParamList>;

/** Screens that have done their job once a session starts or ends. Others may hold typed text. */
const TRANSIENT_SCREENS = ['TimerSetup', 'Paywall', 'Player'];

function openSessionScreen(
  app: AppContext,
  navigator: Navigator,
  route: Omit<Route<'Player' | 'PostSession'>, 'key'>,
): void {
  closeDialog(app, false);
  const state = navigator.getRootState();
  if (!state) return;
  const routes = [
    ...state.routes.filter(({ name }) => !TRANSIENT_SCREENS.includes(name)),
    { ...route, key: `${route.name}-${app.sessionStore.getState().activeSession?.id}` },
  ];
  navigator.resetRoot({ ...state, routes, index: routes.length - 1 });
}

function openPostSession(app: AppContext, navigator: Navigator): void {
  const result = takeSessionResult(app);
  if (result) openSessionScreen(app, navigator, { name: 'PostSession', params: result });
}

/**
 * Opens the Player, Post-session and the Paywall when the stores call for them, so that a tap, a
 * voice shortcut and a session that ends on a locked phone all navigate the same way.
 */
export function followStores(app: AppContext, navigator: Navigator): Unsubscribe {
  // The stores can be ahead of a new navigator: after a cold start by shortcut, after the error
  // screen, and when Android has re-created the activity.
  const initialStatus = app.sessionStore.getState().status;
  if (initialStatus !== 'idle' && initialStatus !== 'starting')
    openSessionScreen(app, navigator, { name: 'Player' });
  openPostSession(app, navigator);
  if (app.proStore.getState().paywallRequest) navigator.navigate('Paywall');

  const subscriptions = [
    app.sessionStore.subscribe((state, previous) => {
      if (hasSessionStarted(state, previous)) openSessionScreen(app, navigator, { name: 'Player' });
      openPostSession(app, navigator);
    }),
    app.proStore.subscribe(({ paywallRequest }, previous) => {
      if (paywallRequest && paywallRequest !== previous.paywallRequest)
        navigator.navigate('Paywall');
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
