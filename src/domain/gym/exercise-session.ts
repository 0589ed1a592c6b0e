import type { SetEntry } from './workout'

/** What one finished workout logged for one exercise. `id` is the workout's. */
export interface ExerciseSession {
  id: string
  workoutName: string
  startedAt: number
  note: string
  oneRepMaxKg: number | null
  sets: SetEntry[]
}
