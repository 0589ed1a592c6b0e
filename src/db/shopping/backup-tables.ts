import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { defineBackupTable } from '@/db/backup-table'
import { countSchema, idSchema, nameSchema } from '@/domain/column-schemas'
import { OTHER_AISLE_ID } from '@/domain/shopping/shopping-list'
import { normalizeText } from '@/domain/text'

export const SHOPPING_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'aisles',
      columns: { id: idSchema, name: nameSchema, sort_index: countSchema.nullable() },
      rules: { 'an aisle has OTHER_AISLE_ID': `'${OTHER_AISLE_ID}' IN (SELECT id FROM aisles)` },
      hasDefaultRows: true,
    },
    defineBackupTable({
      name: 'shopping_items',
      columns: {
        id: idSchema,
        aisle_id: idSchema,
        name: nameSchema,
        quantity: nameSchema,
        state: z.enum(['unchecked', 'checked', 'cleared']),
        added_count: countSchema,
      },
      derivedColumns: { search_text: row => normalizeText(row.name) },
    }),
  ],
}
