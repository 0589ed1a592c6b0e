import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { colorSchema, countSchema, dateSchema, flagSchema, idSchema, instantSchema, leadMinSchema, minuteOfDaySchema, nameSchema, quantitySchema, textSchema, weekdaySchema } from '@/domain/column-schemas'
import { updateGradeTotals } from './grades'

const courseworkColumns = { id: idSchema, subject_id: idSchema, title: nameSchema }

export const SCHOOL_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'subjects',
      columns: { id: idSchema, name: nameSchema, color: colorSchema, credit_weight: quantitySchema },
      // `completeRestore` computes both from the grades.
      derivedColumns: { weighted_value_sum: () => 0, weight_sum: () => 0 },
    },
    {
      name: 'timetable_slots',
      columns: {
        subject_id: idSchema,
        weekday: weekdaySchema,
        start_minute: minuteOfDaySchema,
        end_minute: countSchema,
        room: nameSchema,
      },
    },
    {
      name: 'timetable_settings',
      columns: {
        id: z.literal(1),
        has_weekend: flagSchema,
        start_hour: countSchema,
        end_hour: countSchema,
        term_start_date: dateSchema.nullable(),
        term_end_date: dateSchema.nullable(),
      },
    },
    { name: 'exams', columns: { ...courseworkColumns, starts_at: instantSchema, reminder_lead_min: leadMinSchema } },
    { name: 'exam_prep_items', columns: { id: idSchema, exam_id: idSchema, text: textSchema, is_done: flagSchema } },
    {
      name: 'assignments',
      columns: { ...courseworkColumns, due_at: instantSchema, is_done: flagSchema, reminder_lead_min: leadMinSchema },
    },
    { name: 'grades', columns: { ...courseworkColumns, value: quantitySchema, weight: quantitySchema } },
  ],
  completeRestore: updateGradeTotals,
}
