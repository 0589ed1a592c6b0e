import type { AreaBackup } from '@/db/backup-table'
import { idSchema, nameSchema, photoPathSchema } from '@/domain/column-schemas'

export const ALBUMS_BACKUP: AreaBackup = {
  tables: [
    { name: 'albums', columns: { id: idSchema, name: nameSchema } },
    { name: 'album_photos', columns: { id: idSchema, album_id: idSchema, path: photoPathSchema }, photoColumns: ['path'] },
  ],
}
