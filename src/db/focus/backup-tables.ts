import type { AreaBackup } from '@/db/backup-table'
import type { Restriction } from '@/domain/focus/app-group'
import { z } from 'zod'
import { countSchema, createJsonSchema, dateSchema, idSchema, instantSchema, minuteOfDaySchema, nameSchema, quantitySchema, streakDateSchema, textSchema, weekdaySchema } from '@/domain/column-schemas'
import { MAX_GROUP_COUNT, USAGE_METRICS } from '@/domain/focus/app-group'

const scheduleSchema = z.object({
  weekdays: z.array(weekdaySchema).min(1),
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
})

const restrictionSchema: z.ZodType<Restriction> = z.object({
  appTokens: z.array(textSchema),
  limit: z.discriminatedUnion('type', [
    z.object({ type: z.enum(USAGE_METRICS), value: countSchema.min(1) }),
    z.object({ type: z.literal('schedule'), schedule: scheduleSchema }),
  ]),
  unlockMin: minuteOfDaySchema.min(1),
})

export const FOCUS_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'app_groups',
      columns: {
        id: idSchema,
        name: nameSchema,
        created_at: instantSchema,
        restriction: createJsonSchema(restrictionSchema),
        pending_change: createJsonSchema(z.object({ startDate: dateSchema, restriction: restrictionSchema })).nullable(),
        unlocked_until: instantSchema.nullable(),
        ignored_until: instantSchema.nullable(),
        first_unevaluated_date: streakDateSchema,
        streak: countSchema,
        best_streak: countSchema,
      },
      rules: { 'the group count is at most MAX_GROUP_COUNT': `rowid <= ${MAX_GROUP_COUNT}` },
    },
    {
      name: 'usage_days',
      columns: {
        group_id: idSchema,
        date: dateSchema,
        opens: countSchema,
        minutes: quantitySchema,
        result: z.enum(['passed', 'failed', 'unenforced']).nullable(),
      },
    },
    { name: 'focus_challenge', columns: { id: z.literal(1), group_id: idSchema, start_date: streakDateSchema } },
  ],
}
