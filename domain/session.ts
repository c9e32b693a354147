import type { LocalDate, LocalTime } from './localDate';
import {
  getElapsedSec,
  getEndPositionSec,
  getLeadInSec,
  getPlanDurationSec,
  getPlanRefId,
  type SessionPlan,
} from './sessionPlan';
import type { SoundId } from './sounds';
import { getLocalDateTime } from './zonedTime';

export const MIN_RECORDED_SEC = 60;

export const SESSION_KINDS = ['timer', 'breath', 'guided'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export const SESSION_SOURCES = ['phone', 'watch', 'import'] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

export interface Session {
  id: string;
  kind: SessionKind;
  refId: string | null;
  /** Copied from the plan, so that it outlives a renamed or deleted pattern. */
  title: string;
  /** Milliseconds since the epoch. */
  startedAt: number;
  /** Always `startedAt + actualSec`, so that a health sample never counts a pause. */
  endedAt: number;
  /** The wall clock at the start. It is stored, so that travel never moves a past session. */
  localDate: LocalDate;
  localTime: LocalTime;
  plannedSec: number;
  actualSec: number;
  completed: boolean;
  source: SessionSource;
  soundIds: SoundId[];
  healthSynced: boolean;
  healthSampleId: string | null;
  /** The settings that "Continue" starts again; `null` for a session from another app or the watch. */
  plan: SessionPlan | null;
}

/** A session between Start and its end. */
export interface ActiveSession {
  id: string;
  plan: SessionPlan;
  /** The instant of the tap on Start, before the lead-in. */
  requestedAt: number;
  timeZone: string;
  soundIds: SoundId[];
}

export function getWholeMinutes(durationSec: number): number {
  return Math.floor(durationSec / 60);
}

export function isRecordable(session: Pick<Session, 'actualSec'>): boolean {
  return session.actualSec >= MIN_RECORDED_SEC;
}

/** Returns the session to record if `activeSession` ended with its track at `positionSec`. */
export function createSessionRecord(activeSession: ActiveSession, positionSec: number): Session {
  const { id, plan, requestedAt, timeZone, soundIds } = activeSession;
  const startedAt = requestedAt + getLeadInSec(plan) * 1000;
  const actualSec = Math.floor(getElapsedSec(plan, positionSec));
  return {
    id,
    kind: plan.kind,
    refId: getPlanRefId(plan),
    title: plan.title,
    startedAt,
    endedAt: startedAt + actualSec * 1000,
    ...getLocalDateTime(startedAt, timeZone),
    plannedSec: Math.floor(getPlanDurationSec(plan)),
    actualSec,
    completed: positionSec >= getEndPositionSec(plan),
    source: 'phone',
    soundIds,
    healthSynced: false,
    healthSampleId: null,
    plan,
  };
}
