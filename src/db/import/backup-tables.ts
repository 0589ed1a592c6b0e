import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { countSchema, createJsonSchema, idSchema, instantSchema, textSchema } from '@/domain/column-schemas'
import { IMPORT_COUNT_NAMES, IMPORT_SOURCES } from '@/domain/import/import'
import { IMPORT_RECORD_KINDS } from './import-records'

export const IMPORT_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'imports',
      columns: {
        id: idSchema,
        source: z.enum(IMPORT_SOURCES).nullable(),
        file_name: textSchema,
        imported_at: instantSchema.nullable(),
        counts: createJsonSchema(z.partialRecord(z.enum(IMPORT_COUNT_NAMES), countSchema)),
      },
    },
    {
      name: 'import_records',
      columns: {
        import_id: idSchema,
        kind: z.enum(IMPORT_RECORD_KINDS),
        record_id: idSchema,
        source_key: textSchema,
        set_counts: createJsonSchema(z.array(z.tuple([textSchema, countSchema]))).nullable(),
      },
    },
  ],
}
