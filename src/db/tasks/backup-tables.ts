import type { AreaBackup } from '@/db/backup-table'
import { REPEAT_COLUMN_SCHEMAS } from '@/db/agenda/backup-tables'
import { deriveSearchText } from '@/db/backup-table'
import { dateSchema, idSchema, instantSchema, leadMinSchema, minuteOfDaySchema, nameSchema } from '@/domain/column-schemas'

export const TASKS_BACKUP: AreaBackup = {
  tables: [{
    name: 'tasks',
    columns: {
      ...REPEAT_COLUMN_SCHEMAS,
      id: idSchema,
      series_id: idSchema.nullable(),
      title: nameSchema,
      due_date: dateSchema.nullable(),
      due_minute: minuteOfDaySchema.nullable(),
      reminder_lead_min: leadMinSchema,
      done_at: instantSchema.nullable(),
    },
    derivedColumns: { search_text: deriveSearchText('title') },
  }],
}
