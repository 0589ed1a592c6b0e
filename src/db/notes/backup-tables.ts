import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { deriveSearchText } from '@/db/backup-table'
import { flagSchema, idSchema, instantSchema, photoPathSchema, textSchema } from '@/domain/column-schemas'
import { NOTE_KINDS } from '@/domain/notes/note'

export const NOTES_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'notes',
      columns: { id: idSchema, kind: z.enum(NOTE_KINDS), is_pinned: flagSchema, updated_at: instantSchema, text: textSchema },
      derivedColumns: { search_text: deriveSearchText('text') },
    },
    { name: 'note_photos', columns: { id: idSchema, note_id: idSchema, path: photoPathSchema }, photoColumns: ['path'] },
  ],
}
