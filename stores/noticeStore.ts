import type { AppContext } from './appContext';

export interface Notice {
  message: string;
  type: 'info' | 'success' | 'error';
}

export interface NoticeState {
  notice: Notice | null;
}

export const INITIAL_NOTICE_STATE: NoticeState = { notice: null };

export function showNotice(app: AppContext, message: string, type: Notice['type'] = 'info'): void {
  app.noticeStore.setState({ notice: { message, type } });
}

/** Runs `operation` and resolves to whether it succeeded. A failure shows `failureMessage`. */
export async function runOrNotify(
  app: AppContext,
  failureMessage: string,
  operation: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch {
    showNotice(app, failureMessage, 'error');
    return false;
  }
}
