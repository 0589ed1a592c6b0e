import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { colorSchema, countSchema, createJsonSchema, flagSchema, idSchema, minuteOfDaySchema, nameSchema, streakDateSchema, weekdaySchema } from '@/domain/column-schemas'
import { HABIT_KINDS, HABIT_PERIODS, LINKED_ACTIVITIES } from '@/domain/habits/habit'
import { TARGET_COUNT_RULE } from '@/domain/habits/habit-form'

export const HABITS_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'habits',
      columns: {
        id: idSchema,
        name: nameSchema,
        kind: z.enum(HABIT_KINDS),
        period: z.enum(HABIT_PERIODS),
        target_count: countSchema.max(TARGET_COUNT_RULE.max),
        weekdays: createJsonSchema(z.array(weekdaySchema).min(1)).nullable(),
        start_date: streakDateSchema,
        color: colorSchema,
        reminder_minute: minuteOfDaySchema.nullable(),
        linked_activity: z.enum(LINKED_ACTIVITIES).nullable(),
        is_archived: flagSchema,
        sort_index: countSchema.nullable(),
      },
    },
    {
      name: 'habit_logs',
      columns: {
        habit_id: idSchema,
        date: streakDateSchema,
        workout_id: idSchema.nullable(),
        study_session_id: idSchema.nullable(),
      },
    },
  ],
  // A cache of the logs, which the next read fills.
  excludedTableNames: ['habit_checkpoints'],
}
