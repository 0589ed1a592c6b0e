import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { deriveSearchText } from '@/db/backup-table'
import { colorSchema, countSchema, createJsonSchema, flagSchema, idSchema, minuteOfDaySchema, nameSchema, quantitySchema, streakDateSchema, textSchema, weekdaySchema } from '@/domain/column-schemas'
import { HABIT_ICONS, HABIT_KINDS, HABIT_PERIODS, LINKED_ACTIVITIES, MAX_HABIT_AMOUNT, MAX_HABIT_REMINDER_COUNT } from '@/domain/habits/habit'

const amountSchema = z.number().positive().max(MAX_HABIT_AMOUNT)
const weekdaysSchema = z.array(weekdaySchema).min(1)
const dateRangeColumns = { start_date: streakDateSchema, end_date: streakDateSchema }

const pastRulesSchema = z.array(z.object({
  period: z.enum(HABIT_PERIODS),
  targetCount: amountSchema,
  weekdays: weekdaysSchema.nullable(),
  endDate: streakDateSchema,
})).refine(
  rules => rules.every((rule, ruleIndex) => ruleIndex === 0 || rules[ruleIndex - 1]!.endDate < rule.endDate),
  'endDate must be ascending',
)

export const HABITS_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'habits',
      columns: {
        id: idSchema,
        name: nameSchema,
        kind: z.enum(HABIT_KINDS),
        period: z.enum(HABIT_PERIODS),
        target_count: amountSchema,
        weekdays: createJsonSchema(weekdaysSchema).nullable(),
        past_rules: createJsonSchema(pastRulesSchema),
        unit: nameSchema,
        step: amountSchema,
        start_date: streakDateSchema,
        color: colorSchema,
        icon: z.enum(HABIT_ICONS).nullable(),
        reminder_minutes: createJsonSchema(z.array(minuteOfDaySchema).max(MAX_HABIT_REMINDER_COUNT)),
        linked_activity: z.enum(LINKED_ACTIVITIES).nullable(),
        is_archived: flagSchema,
        sort_index: countSchema.nullable(),
      },
      derivedColumns: { search_text: deriveSearchText('name') },
    },
    {
      name: 'habit_logs',
      columns: {
        habit_id: idSchema,
        date: streakDateSchema,
        amount: quantitySchema,
        workout_id: idSchema.nullable(),
        cardio_session_id: idSchema.nullable(),
        study_session_id: idSchema.nullable(),
      },
    },
    { name: 'habit_skips', columns: { habit_id: idSchema, reason: z.enum(['skip', 'archive']), ...dateRangeColumns } },
    { name: 'habit_pauses', columns: { id: idSchema, ...dateRangeColumns } },
    { name: 'habit_notes', columns: { habit_id: idSchema, date: streakDateSchema, text: textSchema } },
  ],
  // A cache of the logs, which the next read fills.
  excludedTableNames: ['habit_checkpoints'],
}
