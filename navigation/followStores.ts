import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import type { Unsubscribe } from '../services/subscription';
import type { AppContext } from '../stores/appContext';
import { closeDialog } from '../stores/dialogStore';
import type { RootStackParamList } from './routes';

type Navigator = NavigationContainerRef<RootStackParamList>;

/** Screens that have done their job once a session starts or ends. Others may hold typed text. */
const TRANSIENT_SCREENS = ['TimerSetup', 'Paywall', 'Player'];

function replaceTransientScreens(
  navigator: Navigator,
  route: { name: keyof RootStackParamList; params?: object },
): void {
  navigator.dispatch((state) => {
    const routes = [...state.routes.filter(({ name }) => !TRANSIENT_SCREENS.includes(name)), route];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

/**
 * Opens the Player, Post-session and the Paywall when the stores call for them, so that a tap, a
 * voice shortcut and a session that ends on a locked phone all navigate the same way.
 */
export function followStores(app: AppContext, navigator: Navigator): Unsubscribe {
  function openSessionScreen(route: Parameters<typeof replaceTransientScreens>[1]): void {
    closeDialog(app, false);
    replaceTransientScreens(navigator, route);
  }

  // A shortcut can act before the navigator is ready, and an error screen can rebuild it mid-session.
  if (!['idle', 'starting'].includes(app.sessionStore.getState().status))
    replaceTransientScreens(navigator, { name: 'Player' });
  if (app.proStore.getState().paywallRequest) navigator.navigate('Paywall');

  const subscriptions = [
    app.sessionStore.subscribe(({ status, result }, previous) => {
      if (status === 'playing' && previous.status === 'starting')
        openSessionScreen({ name: 'Player' });
      if (result && result !== previous.result)
        openSessionScreen({ name: 'PostSession', params: result });
    }),
    app.proStore.subscribe(({ paywallRequest }, previous) => {
      if (paywallRequest && paywallRequest !== previous.paywallRequest)
        navigator.navigate('Paywall');
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
