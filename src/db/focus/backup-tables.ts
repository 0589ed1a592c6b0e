import type { AreaBackup } from '@/db/backup-table'
import type { Restriction } from '@/domain/focus/app-group'
import { z } from 'zod'
import { countSchema, createJsonSchema, dateSchema, idSchema, instantSchema, minuteOfDaySchema, nameSchema, quantitySchema, streakDateSchema, textSchema, weekdaySchema } from '@/domain/column-schemas'
import { MAX_GROUP_COUNT } from '@/domain/focus/app-group'
import { USAGE_METRICS } from '@/domain/focus/limit'

const weekdaysSchema = z.array(weekdaySchema).min(1)

const limitSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(USAGE_METRICS), weekdays: weekdaysSchema, value: countSchema.min(1) }),
  z.object({
    type: z.literal('schedule'),
    weekdays: weekdaysSchema,
    startMinute: minuteOfDaySchema,
    endMinute: minuteOfDaySchema,
  }),
])

const restrictionSchema: z.ZodType<Restriction> = z.object({
  appTokens: z.array(textSchema),
  limits: z.array(limitSchema).min(1),
  unlockMin: minuteOfDaySchema.min(1),
  isBlockedDuringWorkouts: z.boolean(),
})

export const FOCUS_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'app_groups',
      columns: {
        id: idSchema,
        name: nameSchema,
        phrase: nameSchema,
        created_at: instantSchema,
        restriction: createJsonSchema(restrictionSchema),
        pending_change: createJsonSchema(z.object({ startDate: dateSchema, restriction: restrictionSchema })).nullable(),
        past_restrictions: createJsonSchema(z.array(z.object({ replacedDate: dateSchema, restriction: restrictionSchema }))),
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
        exempt_minutes: quantitySchema,
        result: z.enum(['passed', 'failed', 'unenforced']).nullable(),
      },
    },
    { name: 'usage_totals', columns: { date: dateSchema, opens: countSchema, minutes: quantitySchema } },
    {
      name: 'focus_challenge',
      columns: { id: z.literal(1), group_id: idSchema, start_date: streakDateSchema, loosened_date: dateSchema.nullable() },
    },
  ],
}
