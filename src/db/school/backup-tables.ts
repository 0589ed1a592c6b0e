import type { AreaBackup } from '@/db/backup-table'
import type { SqlExecutor } from '@/db/database'
import { z } from 'zod'
import { deriveSearchText } from '@/db/backup-table'
import { colorSchema, countSchema, createJsonSchema, dateSchema, flagSchema, idSchema, instantSchema, leadMinSchema, minuteOfDaySchema, nameSchema, quantitySchema, textSchema, weekdaySchema } from '@/domain/column-schemas'
import { getWeekRange, toLocalDate } from '@/domain/date'
import { PRESET_SCALES, SCALE_BOUND_RULE, SCALE_KINDS } from '@/domain/school/grade-scale'
import { DEFAULT_TERM_ID } from '@/domain/school/term'
import { ROTATION_WEEKS } from '@/domain/school/timetable'
import { updateGradeTotals } from './grades'
import { listTerms, upsertTerm } from './terms'

const courseworkColumns = { id: idSchema, subject_id: idSchema, title: nameSchema }

const scaleBoundSchema = quantitySchema.max(SCALE_BOUND_RULE.max)
const scaleSchema = z
  .object({ kind: z.enum(SCALE_KINDS), min: scaleBoundSchema, max: scaleBoundSchema, isLowerBetter: z.boolean() })
  .refine(({ min, max }) => max > min, 'max must be greater than min')

/** School needs a term, which an edited archive can lack. */
async function completeRestore(transaction: SqlExecutor, exportedAt: number) {
  await updateGradeTotals(transaction)
  if ((await listTerms(transaction)).length > 0)
    return
  const dates = { startDate: null, endDate: null, rotationStartDate: getWeekRange(toLocalDate(exportedAt), 1).startDate }
  await upsertTerm(transaction, { ...dates, id: DEFAULT_TERM_ID, name: '', scale: PRESET_SCALES.ten })
}

export const SCHOOL_BACKUP: AreaBackup = {
  tables: [
    {
      name: 'terms',
      columns: {
        id: idSchema,
        name: nameSchema,
        start_date: dateSchema.nullable(),
        end_date: dateSchema.nullable(),
        rotation_start_date: dateSchema,
        scale: createJsonSchema(scaleSchema),
      },
      hasDefaultRows: true,
    },
    { name: 'holidays', columns: { id: idSchema, name: nameSchema, start_date: dateSchema, end_date: dateSchema } },
    {
      name: 'subjects',
      columns: {
        id: idSchema,
        term_id: idSchema,
        name: nameSchema,
        color: colorSchema,
        credit_weight: quantitySchema,
        target_value: quantitySchema.nullable(),
      },
      // `completeRestore` computes both from the grades.
      derivedColumns: { weighted_value_sum: () => 0, weight_sum: () => 0 },
    },
    {
      name: 'timetable_slots',
      columns: {
        subject_id: idSchema,
        weekday: weekdaySchema,
        week: z.enum(ROTATION_WEEKS).nullable(),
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
        reminder_lead_min: leadMinSchema,
      },
    },
    {
      name: 'exams',
      columns: {
        ...courseworkColumns,
        starts_at: instantSchema,
        duration_min: countSchema.nullable(),
        room: nameSchema,
        weight: quantitySchema.nullable(),
        reminder_lead_min: leadMinSchema,
      },
      derivedColumns: { search_text: deriveSearchText('title') },
    },
    {
      name: 'exam_prep_items',
      columns: { id: idSchema, exam_id: idSchema, text: textSchema, is_done: flagSchema, sort_index: countSchema },
    },
    {
      name: 'assignments',
      columns: {
        ...courseworkColumns,
        due_at: instantSchema,
        is_done: flagSchema,
        done_at: instantSchema.nullable(),
        reminder_lead_min: leadMinSchema,
      },
      derivedColumns: { search_text: deriveSearchText('title') },
    },
    {
      name: 'grades',
      columns: { ...courseworkColumns, exam_id: idSchema.nullable(), value: quantitySchema, weight: quantitySchema },
    },
  ],
  completeRestore,
}
