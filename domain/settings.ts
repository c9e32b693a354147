import { z } from 'zod';
import {
  bellChoiceSchema,
  cueModeSchema,
  durationMinSchema,
  intervalMinSchema,
  leadInSecSchema,
} from './sessionPlan';

/** What the user chose. A missing or invalid stored value reads as its default. */
export const preferencesSchema = z.object({
  defaultBell: bellChoiceSchema.catch('singing-bowl'),
  leadInSec: leadInSecSchema.catch(0),
  timerDurationMin: durationMinSchema.catch(10),
  timerIntervalMin: intervalMinSchema.catch(null),
  /** The bell last chosen in Timer setup; `null` follows `defaultBell`. */
  timerBell: bellChoiceSchema.nullable().catch(null),
  breathUnit: z.enum(['cycles', 'minutes']).catch('minutes'),
  breathCycleCount: z.int().min(1).catch(12),
  breathDurationMin: durationMinSchema.catch(3),
  breathCueMode: cueModeSchema.catch('tones'),
  breathVibrationOn: z.boolean().catch(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** The preferences, plus the state that depends on this device's permissions and store account. */
export const settingsSchema = preferencesSchema.extend({
  reminderOn: z.boolean().catch(false),
  healthOn: z.boolean().catch(false),
  hasOfferedNotifications: z.boolean().catch(false),
  isPro: z.boolean().catch(false),
  proCheckedAt: z.number().nullable().catch(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
