import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../services/services';
import { handleForeground, startBackgroundWork } from '../stores/actions/appLifecycle';
import type { AppContext } from '../stores/appContext';
import { classifyLaunchError, type LaunchFailure } from '../stores/createAppContext';
import { launchApp } from '../stores/launchApp';

type LaunchState =
  | { status: 'loading' }
  | { status: 'ready'; app: AppContext }
  | { status: 'failed'; failure: LaunchFailure };

/** Opens the app's data, and from then on keeps it in step with the device. */
export function useLaunch(services: Services): [state: LaunchState, retryLaunch: () => void] {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    launchApp(services).then(
      (app) => setState({ status: 'ready', app }),
      (error: unknown) => setState({ status: 'failed', failure: classifyLaunchError(error) }),
    );
  }, [services, state]);

  useEffect(() => {
    if (state.status !== 'ready') return;
    const stopBackgroundWork = startBackgroundWork(state.app);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground(state.app);
    });
    return () => {
      stopBackgroundWork();
      subscription.remove();
    };
  }, [state]);

  return [state, () => setState({ status: 'loading' })];
}
