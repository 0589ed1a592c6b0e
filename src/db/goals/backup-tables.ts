import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { dateSchema, idSchema, instantSchema, nameSchema, quantitySchema } from '@/domain/column-schemas'
import { FREQUENCIES } from '@/domain/recurrence'

export const GOALS_BACKUP: AreaBackup = {
  tables: [{
    name: 'goals',
    columns: {
      id: idSchema,
      title: nameSchema,
      target: quantitySchema,
      progress: quantitySchema,
      unit: nameSchema,
      quick_add_amount: quantitySchema,
      due_date: dateSchema.nullable(),
      reminder_at: instantSchema.nullable(),
      reminder_frequency: z.enum(FREQUENCIES).nullable(),
    },
  }],
}
