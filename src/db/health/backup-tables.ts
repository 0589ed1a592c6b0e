import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { countSchema, idSchema, quantitySchema } from '@/domain/column-schemas'

export const HEALTH_BACKUP: AreaBackup = {
  tables: [{
    name: 'health_records',
    columns: {
      workout_id: idSchema,
      sync_state: z.enum(['pending', 'synced', 'skipped']),
      writer: z.enum(['phone', 'watch']),
      version: quantitySchema,
      avg_heart_rate_bpm: countSchema.nullable(),
      active_kcal: countSchema.nullable(),
    },
  }],
}
