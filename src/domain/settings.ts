import { z } from 'zod';
import { LANGUAGES } from './language';
import { REGION_CODES, STATE_CODES } from './region';

/** Each field has its own fallback, so that one invalid value does not reset the others. */
export const settingsSchema = z.object({
  homeState: z.enum(REGION_CODES).nullable().catch(null),
  noticesAccepted: z.boolean().catch(false),
  usageStatsOn: z.boolean().catch(true),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  theme: z.enum(['dark', 'light', 'system']).catch('dark'),
  /** Null follows the home state. */
  examState: z.enum(STATE_CODES).nullable().catch(null),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
  backupReminderDismissedAt: z.iso.datetime().nullable().catch(null),
});

export type Settings = z.output<typeof settingsSchema>;
