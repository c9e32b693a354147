import { useCallback } from 'react';
import { hasMoreSessions, type History } from '../domain/history';
import type { Period } from '../domain/historyPeriod';
import type { AppContext } from '../stores/appContext';
import { loadHistory, loadNextSessionPage } from '../stores/historyQueries';
import { usePracticeQuery } from './usePracticeQuery';

interface HistoryQuery {
  /** The previous period's history stays until that of `period` arrives, so nothing flickers. */
  history: History | undefined;
  hasFailed: boolean;
  retryQuery: () => void;
  loadMoreSessions: () => void;
}

export function useHistory(period: Period): HistoryQuery {
  const load = useCallback(
    (app: AppContext, previous?: History) => loadHistory(app, period, previous),
    [period],
  );
  const { data, hasFailed, retryQuery, extendData } = usePracticeQuery(load);
  const history = hasFailed ? undefined : data;

  function loadMoreSessions(): void {
    if (history && hasMoreSessions(history)) extendData(loadNextSessionPage);
  }

  return { history, hasFailed, retryQuery, loadMoreSessions };
}
