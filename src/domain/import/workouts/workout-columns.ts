import type { CsvLine } from '@/domain/import/csv-table'
import type { WorkoutSource } from '@/domain/import/import'
import { mapValues } from 'es-toolkit/object/mapValues'
import { assertColumnExists } from '@/domain/import/csv-table'

/** Normalised headers of Strong (English, French, German), Hevy and FitNotes, without a trailing unit. */
const HEADERS_BY_FIELD = {
  start: ['date', 'datum', 'start time'],
  end: ['end time'],
  workoutName: ['workout name', 'nom de lentrainement', 'title'],
  workoutDuration: ['duration', 'duration sec', 'workout duration', 'duree', 'dauer'],
  workoutNote: ['workout notes', 'notes dentrainement', 'workout notizen', 'description'],
  exerciseName: ['exercise name', 'nom de lexercice', 'name der ubung', 'exercise title', 'exercise'],
  category: ['category'],
  supersetKey: ['superset id'],
  note: ['notes', 'notizen', 'exercise notes', 'comment'],
  setOrder: ['set order', 'ordre de la serie', 'reihenfolge festlegen'],
  setType: ['set type'],
  weight: ['weight', 'poids', 'gewicht', 'kg', 'lb', 'lbs'],
  weightUnit: ['weight unit'],
  reps: ['reps', 'wiederh'],
  distance: ['distance', 'entfernung', 'km', 'mi'],
  distanceUnit: ['distance unit'],
  setDuration: ['seconds', 'secondes', 'sekunden', 'duration seconds', 'time'],
  rpe: ['rpe'],
}

type Field = keyof typeof HEADERS_BY_FIELD

/** The index of each field's column, or -1. */
export type WorkoutColumns = Record<Field, number>

/** Each with its header in the source app. */
const REQUIRED_FIELDS: Record<WorkoutSource, Partial<Record<Field, string>>> = {
  strong: { start: 'Date', exerciseName: 'Exercise Name', setOrder: 'Set Order', weight: 'Weight', reps: 'Reps' },
  hevy: { start: 'start_time', exerciseName: 'exercise_title', setType: 'set_type', weight: 'weight_kg', reps: 'reps' },
  fitnotes: { start: 'Date', exerciseName: 'Exercise', category: 'Category', weight: 'Weight', reps: 'Reps' },
}

const UNIT_SUFFIX_PATTERN = /(?:^| )(kgs?|lbs?|km|mi|miles|meters)$/

export function findWorkoutColumns({ names }: CsvLine): WorkoutColumns {
  return mapValues(HEADERS_BY_FIELD, headers =>
    names.findIndex(name => headers.includes(name) || headers.includes(name.replace(UNIT_SUFFIX_PATTERN, ''))))
}

/** The unit that a column's header names, such as `lbs` in `Weight (lbs)`, or ''. */
export function getHeaderUnit({ names }: CsvLine, columnIndex: number): string {
  return UNIT_SUFFIX_PATTERN.exec(names[columnIndex] ?? '')?.[1] ?? ''
}

/** Also true when a required column is missing, so that the error can name it. */
export function isWorkoutHeader(line: CsvLine): boolean {
  const { start, exerciseName, setOrder, setType, weight, reps } = findWorkoutColumns(line)
  return [start, exerciseName, setOrder, setType, weight, reps].filter(columnIndex => columnIndex >= 0).length >= 3
}

export function detectWorkoutSource(columns: WorkoutColumns): WorkoutSource {
  if (columns.setOrder >= 0)
    return 'strong'
  if (columns.setType >= 0 || columns.end >= 0)
    return 'hevy'
  return columns.category < 0 && columns.workoutName >= 0 ? 'strong' : 'fitnotes'
}

export function validateWorkoutColumns(source: WorkoutSource, columns: WorkoutColumns) {
  for (const [field, columnName] of Object.entries(REQUIRED_FIELDS[source]))
    assertColumnExists(source, columnName, columns[field as Field])
}
