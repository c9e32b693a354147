import { useEffect, useEffectEvent, useState } from 'react';
import type { AppContext } from '../stores/appContext';
import { useAppContext } from './useAppContext';
import { usePracticeStore } from './useStores';

export interface PracticeQuery<Data> {
  /** `undefined` until the first read resolves. It stays while a newer read is pending. */
  data: Data | undefined;
  hasFailed: boolean;
  retryQuery: () => void;
  /** Replaces `data` with the result of `extend`, unless another read has replaced it first. */
  extendData: (extend: (app: AppContext, data: Data) => Promise<Data>) => void;
}

/**
 * Reads sessions or journal entries, and reads again when they or `load` change, so `load` must be
 * a stable function. It receives the result of the previous read.
 */
export function usePracticeQuery<Data>(
  load: (app: AppContext, previous: Data | undefined) => Promise<Data>,
): PracticeQuery<Data> {
  const app = useAppContext();
  const revision = usePracticeStore((practice) => practice.revision);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });
  const getPreviousData = useEffectEvent(() => result.data);

  useEffect(() => {
    let isCurrent = true;
    load(app, getPreviousData()).then(
      (data) => isCurrent && setResult({ data, hasFailed: false }),
      () => isCurrent && setResult(({ data }) => ({ data, hasFailed: true })),
    );
    return () => {
      isCurrent = false;
    };
  }, [app, load, retryCount, revision]);

  function extendData(extend: (app: AppContext, data: Data) => Promise<Data>): void {
    if (result.data === undefined) return;
    const replaceResult = (next: typeof result): void =>
      setResult((current) => (current === result ? next : current));
    extend(app, result.data).then(
      (data) => replaceResult({ ...result, data }),
      () => replaceResult({ ...result, hasFailed: true }),
    );
  }

  return {
    data: result.data,
    hasFailed: result.hasFailed,
    retryQuery: () => setRetryCount((count) => count + 1),
    extendData,
  };
}
