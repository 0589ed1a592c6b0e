import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { defineBackupTable } from '@/db/backup-table'
import { flagSchema, idSchema, instantSchema, photoPathSchema, textSchema } from '@/domain/column-schemas'
import { NOTE_KINDS } from '@/domain/notes/note'
import { normalizeText } from '@/domain/text'

export const NOTES_BACKUP: AreaBackup = {
  tables: [
    defineBackupTable({
      name: 'notes',
      columns: { id: idSchema, kind: z.enum(NOTE_KINDS), is_pinned: flagSchema, updated_at: instantSchema, text: textSchema },
      derivedColumns: { search_text: row => normalizeText(row.text) },
    }),
    { name: 'note_photos', columns: { id: idSchema, note_id: idSchema, path: photoPathSchema }, photoColumns: ['path'] },
  ],
}
