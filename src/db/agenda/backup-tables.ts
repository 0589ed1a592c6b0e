import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { defineBackupTable } from '@/db/backup-table'
import { getLastEventDate } from '@/domain/agenda/event'
import { MAX_EVENT_DAY_COUNT } from '@/domain/agenda/event-form'
import { colorSchema, countSchema, createJsonSchema, dateSchema, flagSchema, idSchema, leadMinSchema, minuteOfDaySchema, nameSchema, textSchema, weekdaySchema } from '@/domain/column-schemas'
import { FREQUENCIES, LAST_WEEK_OF_MONTH } from '@/domain/recurrence'
import { REPEAT_COUNT_RULE, REPEAT_INTERVAL_RULE } from '@/domain/repeat-rule'
import { toEventSearchText } from './events'

const weekdaysSchema = z.array(weekdaySchema).refine(list => new Set(list).size === list.length, 'weekdays must be distinct')

export const REPEAT_COLUMN_SCHEMAS = {
  frequency: z.enum(FREQUENCIES).nullable(),
  repeat_interval: countSchema.min(1).max(REPEAT_INTERVAL_RULE.max),
  weekdays: createJsonSchema(weekdaysSchema),
  week_starts_on: weekdaySchema,
  month_day: countSchema.min(1).max(31).nullable(),
  week_of_month: z.literal([1, 2, 3, 4, LAST_WEEK_OF_MONTH]).nullable(),
  until_date: dateSchema.nullable(),
  repeat_count: countSchema.min(1).max(REPEAT_COUNT_RULE.max).nullable(),
}

export const AGENDA_BACKUP: AreaBackup = {
  tables: [defineBackupTable({
    name: 'events',
    columns: {
      id: idSchema,
      series_id: idSchema.nullable(),
      title: nameSchema,
      location: nameSchema,
      note: textSchema,
      color: colorSchema,
      is_all_day: flagSchema,
      start_date: dateSchema,
      start_minute: minuteOfDaySchema,
      end_date: dateSchema,
      end_minute: minuteOfDaySchema,
      ...REPEAT_COLUMN_SCHEMAS,
      excluded_dates: createJsonSchema(z.array(dateSchema)),
      reminder_lead_min: leadMinSchema,
    },
    derivedColumns: {
      search_text: toEventSearchText,
      last_date: row => getLastEventDate({
        startDate: row.start_date,
        endDate: row.end_date,
        frequency: row.frequency,
        repeatInterval: row.repeat_interval,
        weekdays: JSON.parse(row.weekdays),
        weekStartsOn: row.week_starts_on,
        monthDay: row.month_day,
        weekOfMonth: row.week_of_month,
        untilDate: row.until_date,
        repeatCount: row.repeat_count,
      }),
    },
    rules: {
      'the length is at most MAX_EVENT_DAY_COUNT': `julianday(end_date) - julianday(start_date) <= ${MAX_EVENT_DAY_COUNT}`,
    },
  })],
}
