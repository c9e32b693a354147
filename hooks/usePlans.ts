import { useEffect, useState } from 'react';
import type { Plan } from '../services/billing';
import { loadPlans } from '../stores/proStore';
import { useAppContext } from './useAppContext';

export type PlansState =
  { status: 'loading' | 'unreachable' } | { status: 'loaded'; plans: Plan[] };

/** Loads the plans and their prices from the store. */
export function usePlans(): [state: PlansState, reloadPlans: () => void] {
  const app = useAppContext();
  const [state, setState] = useState<PlansState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    loadPlans(app).then(
      (plans) =>
        setState(plans.length > 0 ? { status: 'loaded', plans } : { status: 'unreachable' }),
      () => setState({ status: 'unreachable' }),
    );
  }, [app, state]);

  return [state, () => setState({ status: 'loading' })];
}
