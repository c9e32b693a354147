import { findGuidedMeditation } from '../../constants/guidedCatalog';
import { writeCheckpoint } from '../../db/checkpointRepository';
import { getAllowedPlan, getAllowedSoundIds, isMeditationLocked } from '../../domain/entitlements';
import { createSessionRecord, isRecordable, type ActiveSession } from '../../domain/session';
import { getEndPositionSec, type SessionPlan } from '../../domain/sessionPlan';
import { recordSession } from '../actions/recordSession';
import { syncReminders } from '../actions/syncReminders';
import type { AppContext } from '../appContext';
import { showNotice } from '../noticeStore';
import { openPaywall } from '../proStore';
import { InsufficientSpaceError, prepareTrack } from './prepareTrack';
import { SessionPlayback } from './SessionPlayback';
import { getCurrentPositionSec, INITIAL_SESSION_STATE, type PauseReason } from './sessionStore';

export function isPlanLocked(plan: SessionPlan, isPro: boolean): boolean {
  const meditation = plan.kind === 'guided' ? findGuidedMeditation(plan.guidedId) : undefined;
  return meditation !== undefined && isMeditationLocked(meditation, isPro);
}

/** Starts `plan`, unless a session is running. A locked meditation opens the Paywall first. */
export async function startSession(app: AppContext, plan: SessionPlan): Promise<void> {
  const { status, playback } = app.sessionStore.getState();
  if (status !== 'idle') return;
  const { isPro } = app.settingsStore.getState();
  if (isPlanLocked(plan, isPro)) return openPaywall(app, () => void startSession(app, plan));

  playback?.release();
  const { clock, device } = app.services;
  const activeSession: ActiveSession = {
    id: device.createUuid(),
    plan: getAllowedPlan(plan, isPro),
    requestedAt: clock.getNow(),
    timeZone: clock.getTimeZone(),
    soundIds: getAllowedSoundIds(plan.presetSoundIds ?? app.soundStore.getState().soundIds, isPro),
  };
  app.sessionStore.setState({ ...INITIAL_SESSION_STATE, status: 'starting', activeSession });
  if (await startPlayback(app, activeSession)) await syncReminders(app);
  else app.sessionStore.setState({ status: 'idle' });
}

export function pauseSession(app: AppContext, pauseReason: PauseReason = 'user'): void {
  const { status, playback } = app.sessionStore.getState();
  if (status !== 'playing' || !playback) return;
  const positionSec = playback.getPositionSec();
  playback.release();
  app.sessionStore.setState({ status: 'paused', pauseReason, positionSec, playback: null });
  void saveCheckpoint(app);
}

export async function resumeSession(app: AppContext): Promise<void> {
  const { status, activeSession } = app.sessionStore.getState();
  if (status !== 'paused' || !activeSession) return;
  app.sessionStore.setState({ status: 'resuming' });
  if (!(await startPlayback(app, activeSession))) app.sessionStore.setState({ status: 'paused' });
}

/** Ends the session at its current position, saves it and publishes the result. */
export async function endSession(app: AppContext): Promise<void> {
  const state = app.sessionStore.getState();
  const { status, activeSession, playback } = state;
  if ((status !== 'playing' && status !== 'paused') || !activeSession) return;
  app.sessionStore.setState({ status: 'saving' });

  const session = createSessionRecord(activeSession, getCurrentPositionSec(state));
  if (!session.completed) playback?.release('fade');
  const isSaved = isRecordable(session) && (await recordSession(app, session));
  app.sessionStore.setState({ status: 'idle', result: { session, isSaved } });
  void syncReminders(app);

  // The tail rings out over Post-session, and has kept a locked phone awake for the save.
  await playback?.stopped;
  playback?.release();
}

/** Makes the playing session's sounds follow its sound ids and the saved volumes. */
export function applySessionSounds(app: AppContext): void {
  const { status, activeSession, playback } = app.sessionStore.getState();
  if (status !== 'playing' || !activeSession) return;
  try {
    playback?.setSelection({
      soundIds: activeSession.soundIds,
      volumes: app.soundStore.getState().volumes,
    });
  } catch {
    showNotice(app, 'Your sounds couldn’t be played. The session continues without them.', 'error');
  }
}

/** Plays from the stored position, and resolves to whether playback started. */
async function startPlayback(app: AppContext, { plan }: ActiveSession): Promise<boolean> {
  let playback: SessionPlayback | undefined;
  try {
    await app.services.audio.activate();
    const track = await prepareTrack(app.services, plan);
    playback = new SessionPlayback(app.services, plan, track, {
      onPosition: (positionSec) => handlePosition(app, plan, positionSec),
      onCheckpoint: () => void saveCheckpoint(app),
      onUnrequestedStop: (reason) => pauseSession(app, reason),
    });
    await playback.play(app.sessionStore.getState().positionSec);
  } catch (error) {
    playback?.release();
    showNotice(app, describePlaybackError(error), 'error');
    return false;
  }
  app.sessionStore.setState({ status: 'playing', playback });
  applySessionSounds(app);
  return true;
}

function describePlaybackError(error: unknown): string {
  if (error instanceof InsufficientSpaceError) {
    const megabytes = Math.ceil(error.requiredByteCount / 1_000_000);
    return `Your phone is out of space. Free up ${megabytes} MB to play this session.`;
  }
  return 'Audio couldn’t start. If you’re on a call, try again when it ends.';
}

function handlePosition(app: AppContext, plan: SessionPlan, positionSec: number): void {
  if (app.sessionStore.getState().status !== 'playing') return;
  app.sessionStore.setState({ positionSec });
  if (positionSec >= getEndPositionSec(plan)) void endSession(app);
}

async function saveCheckpoint(app: AppContext): Promise<void> {
  const { activeSession, positionSec } = app.sessionStore.getState();
  const session = activeSession && createSessionRecord(activeSession, positionSec);
  if (!session || !isRecordable(session)) return;
  // A failure must not disturb the meditation; the save at the end reports a lasting one.
  await app.database
    .write((connection) => writeCheckpoint(connection, session))
    .catch(() => undefined);
}
