import type { AreaBackup } from '@/db/backup-table'
import { z } from 'zod'
import { defineBackupTable, deriveSearchText } from '@/db/backup-table'
import { countSchema, createJsonSchema, flagSchema, idSchema, instantSchema, nameSchema, photoPathSchema, quantitySchema, textSchema, weekdaySchema } from '@/domain/column-schemas'
import { EQUIPMENT_TYPES, MUSCLES, SET_METRIC_KINDS } from '@/domain/gym/exercise'
import { toNameKey } from '@/domain/gym/exercise-names'
import { SET_TYPES, WEIGHT_RULE } from '@/domain/gym/workout'
import { insertAllDerivedGymRows } from './derived-rows'
import { toSearchText } from './exercises'

// A routine that was saved from an imported workout can exceed the editor's limit.
const MAX_STORED_SET_COUNT = 1000

const weightSchema = quantitySchema.max(WEIGHT_RULE.max)
const musclesSchema = createJsonSchema(z.array(z.enum(MUSCLES)))

export const GYM_BACKUP: AreaBackup = {
  tables: [
    defineBackupTable({
      name: 'exercises',
      columns: {
        id: idSchema,
        name: nameSchema,
        primary_muscles: musclesSchema,
        secondary_muscles: musclesSchema,
        equipment: z.enum(EQUIPMENT_TYPES),
        set_metric_kind: z.enum(SET_METRIC_KINDS),
        catalogue_index: countSchema.nullable(),
        is_archived: flagSchema,
        description: textSchema,
      },
      derivedColumns: { name_key: row => toNameKey(row.name), search_text: row => toSearchText([toNameKey(row.name)]) },
      // Another phone lacks the entries that a catalogue update has archived.
      exportCondition: 'catalogue_index IS NULL OR is_archived',
      bundledCondition: 'catalogue_index IS NOT NULL',
    }),
    {
      name: 'routines',
      columns: { id: idSchema, name: nameSchema, sort_index: countSchema, weekdays: createJsonSchema(z.array(weekdaySchema)) },
    },
    {
      name: 'routine_items',
      columns: {
        routine_id: idSchema,
        sort_index: countSchema,
        exercise_id: idSchema,
        set_count: countSchema.max(MAX_STORED_SET_COUNT),
        item_id: idSchema,
        reps: countSchema,
        max_reps: countSchema.nullable(),
        increment_kg: weightSchema.nullable(),
        warm_up_count: countSchema.max(MAX_STORED_SET_COUNT).nullable(),
        warm_up_rest_sec: countSchema,
        rest_sec: countSchema,
        superset_id: nameSchema.nullable(),
      },
    },
    {
      name: 'workout_sessions',
      columns: {
        id: idSchema,
        routine_id: idSchema.nullable(),
        name: nameSchema,
        note: textSchema,
        state: z.enum(['active', 'finished']),
        started_at: instantSchema,
        ended_at: instantSchema.nullable(),
        rest_ends_at: instantSchema.nullable(),
        rest_set_id: idSchema.nullable(),
      },
      derivedColumns: { name_search_text: deriveSearchText('name'), note_search_text: deriveSearchText('note') },
    },
    {
      name: 'workout_exercises',
      columns: {
        id: idSchema,
        session_id: idSchema,
        exercise_id: idSchema,
        sort_index: countSchema,
        rest_sec: countSchema,
        routine_item_id: idSchema.nullable(),
        target_reps: countSchema.nullable(),
        target_max_reps: countSchema.nullable(),
        warm_up_rest_sec: countSchema.nullable(),
        progression_kg: weightSchema.nullable(),
        note: textSchema,
        superset_id: nameSchema.nullable(),
      },
      derivedColumns: { search_text: deriveSearchText('note') },
    },
    {
      name: 'set_entries',
      columns: {
        id: idSchema,
        workout_exercise_id: idSchema,
        sort_index: countSchema,
        set_type: z.enum(SET_TYPES),
        weight_kg: weightSchema.nullable(),
        reps: countSchema.nullable(),
        duration_sec: countSchema.nullable(),
        rpe: quantitySchema.nullable(),
        done_at: instantSchema.nullable(),
      },
    },
    { name: 'workout_photos', columns: { id: idSchema, session_id: idSchema, path: photoPathSchema }, photoColumns: ['path'] },
  ],
  // Derived from the catalogue or from the sets.
  excludedTableNames: ['exercise_catalogue', 'exercise_words', 'exercise_summaries', 'personal_records'],
  completeRestore: insertAllDerivedGymRows,
}
