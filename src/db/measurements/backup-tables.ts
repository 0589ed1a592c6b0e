import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { dateSchema, idSchema, quantitySchema } from '@/domain/column-schemas'
import { MEASUREMENT_KINDS } from '@/domain/measurements/measurement'

export const MEASUREMENTS_BACKUP: AreaBackup = {
  tables: [
    { name: 'measurements', columns: { id: idSchema, kind: z.enum(MEASUREMENT_KINDS), date: dateSchema, value: quantitySchema } },
  ],
}
