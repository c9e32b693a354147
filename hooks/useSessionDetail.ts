import { useCallback } from 'react';
import type { AppContext } from '../stores/appContext';
import { loadSessionDetail, type SessionDetail } from '../stores/historyQueries';
import { usePracticeQuery, type PracticeQuery } from './usePracticeQuery';

/** The data is `null` for an unknown id. A deleted session stays, so its screen can slide away. */
export function useSessionDetail(sessionId: string): PracticeQuery<SessionDetail | null> {
  const load = useCallback(
    async (app: AppContext, previous?: SessionDetail | null) =>
      (await loadSessionDetail(app, sessionId)) ??
      (previous?.session.id === sessionId ? previous : null),
    [sessionId],
  );
  return usePracticeQuery(load);
}
