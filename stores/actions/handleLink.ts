import { findGuidedMeditation, FIRST_FREE_MEDITATION } from '../../constants/guidedCatalog';
import { MORNING_PRESET } from '../../constants/presetCatalog';
import { findLastGuidedId } from '../../db/sessionRepository';
import { createGuidedPlan, createPresetPlan, createTimerPlan } from '../../domain/planFactories';
import type { SessionPlan } from '../../domain/sessionPlan';
import { parseShortcutLink, type Shortcut } from '../../domain/shortcutLink';
import type { AppContext } from '../appContext';
import { runOrNotify, showNotice } from '../noticeStore';
import { startSession } from '../session/sessionActions';
import { getRunningSession } from '../session/sessionStore';

async function getShortcutPlan(app: AppContext, shortcut: Shortcut): Promise<SessionPlan> {
  switch (shortcut) {
    case 'meditation':
      return createTimerPlan(app.settingsStore.getState());
    case 'morning':
      return createPresetPlan(MORNING_PRESET, app.settingsStore.getState());
    case 'guided': {
      const guidedId = await app.database.read(findLastGuidedId);
      return createGuidedPlan(findGuidedMeditation(guidedId) ?? FIRST_FREE_MEDITATION);
    }
  }
}

/** Resolves every voice shortcut, launcher shortcut and deep link. */
export async function handleLink(app: AppContext, url: string): Promise<void> {
  const shortcut = parseShortcutLink(url);
  if (!shortcut) return;
  if (getRunningSession(app.sessionStore.getState()))
    return showNotice(app, 'A session is already running.');
  await runOrNotify(app, 'That shortcut couldn’t be started. Please try again.', async () =>
    startSession(app, await getShortcutPlan(app, shortcut)),
  );
}
