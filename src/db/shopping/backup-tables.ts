import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { deriveSearchText } from '@/db/backup-table'
import { countSchema, createJsonSchema, idSchema, nameSchema } from '@/domain/column-schemas'
import { DEFAULT_LIST_ID, OTHER_AISLE_ID } from '@/domain/shopping/shopping-list'

export const SHOPPING_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'shopping_lists',
      columns: { id: idSchema, name: nameSchema.nullable(), aisle_order: createJsonSchema(z.array(idSchema)) },
      hasDefaultRows: true,
    },
    {
      name: 'aisles',
      columns: { id: idSchema, name: nameSchema },
      rules: {
        'an aisle has OTHER_AISLE_ID': `'${OTHER_AISLE_ID}' IN (SELECT id FROM aisles)`,
        'a list has DEFAULT_LIST_ID': `'${DEFAULT_LIST_ID}' IN (SELECT id FROM shopping_lists)`,
      },
      hasDefaultRows: true,
    },
    {
      name: 'shopping_items',
      columns: {
        id: idSchema,
        list_id: idSchema,
        aisle_id: idSchema,
        name: nameSchema,
        quantity: nameSchema,
        state: z.enum(['unchecked', 'checked', 'cleared']),
        added_count: countSchema,
      },
      derivedColumns: { search_text: deriveSearchText('name') },
    },
  ],
}
