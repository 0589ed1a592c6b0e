import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { defineBackupTable } from '@/db/backup-table'
import { getLastEventDate } from '@/domain/agenda/event'
import { MAX_EVENT_DAY_COUNT } from '@/domain/agenda/event-form'
import { colorSchema, createJsonSchema, dateSchema, flagSchema, idSchema, leadMinSchema, minuteOfDaySchema, nameSchema, textSchema } from '@/domain/column-schemas'
import { FREQUENCIES } from '@/domain/recurrence'

export const AGENDA_BACKUP: AreaBackup = {
  tables: [defineBackupTable({
    name: 'events',
    columns: {
      id: idSchema,
      series_id: idSchema.nullable(),
      title: nameSchema,
      note: textSchema,
      color: colorSchema,
      is_all_day: flagSchema,
      start_date: dateSchema,
      start_minute: minuteOfDaySchema,
      end_date: dateSchema,
      end_minute: minuteOfDaySchema,
      frequency: z.enum(FREQUENCIES).nullable(),
      until_date: dateSchema.nullable(),
      excluded_dates: createJsonSchema(z.array(dateSchema)),
      reminder_lead_min: leadMinSchema,
    },
    derivedColumns: {
      last_date: ({ start_date: startDate, end_date: endDate, frequency, until_date: untilDate }) =>
        getLastEventDate({ startDate, endDate, frequency, untilDate }),
    },
    rules: {
      'the length is at most MAX_EVENT_DAY_COUNT': `julianday(end_date) - julianday(start_date) <= ${MAX_EVENT_DAY_COUNT}`,
    },
  })],
}
