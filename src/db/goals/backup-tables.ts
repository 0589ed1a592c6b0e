import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { deriveSearchText } from '@/db/backup-table'
import { dateSchema, idSchema, instantSchema, nameSchema, quantitySchema } from '@/domain/column-schemas'
import { GOAL_SOURCES } from '@/domain/goals/goal'
import { FREQUENCIES } from '@/domain/recurrence'

export const GOALS_BACKUP: AreaBackup = {
  tables: [{
    name: 'goals',
    columns: {
      id: idSchema,
      title: nameSchema,
      start_value: quantitySchema,
      target: quantitySchema,
      progress: quantitySchema,
      initial_progress: quantitySchema,
      unit: nameSchema,
      quick_add_amount: quantitySchema,
      source: z.enum(GOAL_SOURCES).nullable(),
      source_start_date: dateSchema.nullable(),
      due_date: dateSchema.nullable(),
      reminder_at: instantSchema.nullable(),
      reminder_frequency: z.enum(FREQUENCIES).nullable(),
    },
    derivedColumns: { search_text: deriveSearchText('title') },
  }, {
    name: 'goal_values',
    columns: { goal_id: idSchema, date: dateSchema, value: quantitySchema },
  }],
}
