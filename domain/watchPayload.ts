import { z } from 'zod';
import { patternNameSchema } from './breathPattern';
import { TIMER_TITLE } from './planFactories';
import { MIN_RECORDED_SEC, type Session } from './session';
import { MAX_DURATION_MIN } from './sessionPlan';

const HOUR_MS = 3_600_000;
/** An earlier start means that the watch's clock was not set. */
const MIN_STARTED_AT_MS = Date.UTC(2020, 0, 1);
const MAX_CLOCK_SKEW_MS = HOUR_MS;
/** Time zones span UTC-12 to UTC+14. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
/** A breath session rounds up to a whole cycle, and no built-in cycle lasts a minute. */
const MAX_PLANNED_SEC = (MAX_DURATION_MIN + 1) * 60;

const commonFields = {
  version: z.literal(1),
  id: z.uuid(),
  startedAt: z.int().min(MIN_STARTED_AT_MS),
  localDate: z.iso.date(),
  localTime: z.iso.time({ precision: -1 }),
  plannedSec: z.int().max(MAX_PLANNED_SEC),
  actualSec: z.int().min(MIN_RECORDED_SEC),
  healthSynced: z.boolean(),
};

/** Mirrors `SessionPayload` of the watch app; `test/fixtures/watch-session.json` pins both. */
const watchPayloadSchema = z
  .discriminatedUnion('kind', [
    z.object({ ...commonFields, kind: z.literal('timer') }),
    z.object({
      ...commonFields,
      kind: z.literal('breath'),
      patternId: z.string().min(1),
      patternName: patternNameSchema,
    }),
  ])
  .refine(({ actualSec, plannedSec }) => actualSec <= plannedSec);
type WatchPayload = z.infer<typeof watchPayloadSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function hasPlausibleTime(payload: WatchPayload, nowMs: number): boolean {
  const { startedAt, actualSec, localDate, localTime } = payload;
  const startMinuteMs = Math.floor(startedAt / 60_000) * 60_000;
  const utcOffsetMs = Date.parse(`${localDate}T${localTime}Z`) - startMinuteMs;
  const endedAt = startedAt + actualSec * 1000;
  return Math.abs(utcOffsetMs) <= MAX_UTC_OFFSET_MS && endedAt <= nowMs + MAX_CLOCK_SKEW_MS;
}

/** Returns the session that the watch sent, or `null` when `payload` is not a recordable session. */
export function parseWatchPayload(payload: string, nowMs: number): Session | null {
  const { data } = watchPayloadSchema.safeParse(parseJson(payload));
  if (!data || !hasPlausibleTime(data, nowMs)) return null;
  return {
    id: data.id,
    kind: data.kind,
    refId: data.kind === 'breath' ? data.patternId : null,
    title: data.kind === 'breath' ? data.patternName : TIMER_TITLE,
    startedAt: data.startedAt,
    endedAt: data.startedAt + data.actualSec * 1000,
    localDate: data.localDate,
    localTime: data.localTime,
    plannedSec: data.plannedSec,
    actualSec: data.actualSec,
    completed: data.actualSec === data.plannedSec,
    source: 'watch',
    soundIds: [],
    healthSynced: data.healthSynced,
    healthSampleId: null,
    plan: null,
  };
}
