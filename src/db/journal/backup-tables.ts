import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { deriveSearchText } from '@/db/backup-table'
import { createJsonSchema, dateSchema, idSchema, minuteOfDaySchema, nameSchema, photoPathSchema, textSchema } from '@/domain/column-schemas'
import { MOODS } from '@/domain/journal/journal-entry'
import { DEFAULT_TAG_IDS } from '@/domain/journal/journal-tag'

const entryColumns = { date: dateSchema, minute_of_day: minuteOfDaySchema, mood: z.literal(MOODS), text: textSchema }

export const JOURNAL_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'journal_entries',
      columns: { id: idSchema, ...entryColumns },
      derivedColumns: { search_text: deriveSearchText('text') },
    },
    {
      name: 'journal_drafts',
      columns: {
        entry_id: idSchema.nullable(),
        ...entryColumns,
        mood: entryColumns.mood.nullable(),
        tag_ids: createJsonSchema(z.array(idSchema)),
      },
    },
    {
      name: 'journal_tags',
      columns: { id: idSchema, name: nameSchema.nullable() },
      rules: { 'only a default tag can lack a name': `name IS NOT NULL OR id IN ('${DEFAULT_TAG_IDS.join(`', '`)}')` },
      hasDefaultRows: true,
    },
    { name: 'journal_entry_tags', columns: { entry_id: idSchema, tag_id: idSchema } },
    {
      name: 'journal_photos',
      columns: { id: idSchema, entry_id: idSchema.nullable(), path: photoPathSchema },
      photoColumns: ['path'],
    },
  ],
}
