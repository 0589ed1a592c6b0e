import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { defineBackupTable } from '@/db/backup-table'
import { dateSchema, idSchema, minuteOfDaySchema, textSchema } from '@/domain/column-schemas'
import { MOODS } from '@/domain/journal/journal-entry'
import { normalizeText } from '@/domain/text'

const entryColumns = { date: dateSchema, minute_of_day: minuteOfDaySchema, mood: z.literal(MOODS), text: textSchema }

export const JOURNAL_BACKUP: AreaBackup = {
  tables: [
    defineBackupTable({
      name: 'journal_entries',
      columns: { id: idSchema, ...entryColumns },
      derivedColumns: { search_text: row => normalizeText(row.text) },
    }),
    { name: 'journal_drafts', columns: { entry_id: idSchema.nullable(), ...entryColumns, mood: entryColumns.mood.nullable() } },
  ],
}
