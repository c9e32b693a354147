import { z } from 'zod';
import { breathTimingSchema, patternNameSchema } from '../breathPattern';
import { FAVORITE_TARGET_TYPES } from '../favorite';
import { journalDraftSchema } from '../journal';
import { MIN_RECORDED_SEC, SESSION_KINDS, SESSION_SOURCES } from '../session';
import { sessionPlanSchema } from '../sessionPlan';
import { preferencesSchema } from '../settings';
import { soundIdsSchema, soundSelectionSchema } from '../sounds';
import { getSessionOffsetMs, MAX_DURATION_SEC, MAX_UTC_OFFSET_MS } from './sessionTime';

export const BACKUP_FORMAT = 'stillspring-backup';
export const BACKUP_VERSION = 1;

const idSchema = z.string().min(1);

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

/** Fields that are `null` are left out of the file, which keeps a long history importable. */
export const backupSessionSchema = z
  .object({
    id: idSchema,
    kind: z.enum(SESSION_KINDS),
    refId: z.string().nullish(),
    title: z.string().min(1),
    startedAt: z.int(),
    localDate: z.iso.date(),
    localTime: z.iso.time({ precision: -1 }),
    plannedSec: z.int().max(MAX_DURATION_SEC),
    actualSec: z.int().min(MIN_RECORDED_SEC),
    completed: z.boolean(),
    source: z.enum(SESSION_SOURCES),
    soundIds: soundIdsSchema,
    healthSynced: z.boolean(),
    healthSampleId: z.string().nullish(),
    /** An index into the backup's `plans`, which many sessions share. */
    planIndex: z.int().min(0).nullish(),
    journalEntry: journalDraftSchema
      .extend({ id: idSchema, createdAt: z.int(), updatedAt: z.int() })
      .nullish(),
  })
  .refine(({ actualSec, plannedSec }) => actualSec <= plannedSec, { path: ['actualSec'] })
  .refine((session) => Math.abs(getSessionOffsetMs(session)) <= MAX_UTC_OFFSET_MS, {
    path: ['startedAt'],
  });
export type BackupSession = z.input<typeof backupSessionSchema>;

/** Everything in a backup besides its sessions. Unknown keys, such as a Pro status, are dropped. */
export const backupExtrasSchema = z.object({
  patterns: z.array(
    breathTimingSchema.extend({ id: idSchema, name: patternNameSchema, createdAt: z.int() }),
  ),
  favorites: z.array(
    z.object({
      id: idSchema,
      targetType: z.enum(FAVORITE_TARGET_TYPES),
      targetId: idSchema,
      createdAt: z.int(),
    }),
  ),
  celebratedMilestones: z.array(z.object({ localDate: z.iso.date(), milestone: z.int().min(1) })),
  deletedWatchSessionIds: z.array(idSchema),
  preferences: preferencesSchema,
  soundSelection: soundSelectionSchema,
});
export type BackupExtras = z.infer<typeof backupExtrasSchema>;

export const backupBodySchema = backupExtrasSchema.extend({
  plans: z.array(sessionPlanSchema),
  /** Each item is checked against `backupSessionSchema` when it is read. */
  sessions: z.array(z.unknown()),
});
