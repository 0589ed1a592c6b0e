import type { SetEntry, SetValues } from './workout'

/** What one finished workout logged for one exercise. `id` is the workout's. */
export interface ExerciseSession {
  id: string
  workoutName: string
  startedAt: number
  note: string
  sets: SetEntry[]
}

// The formula overestimates longer sets.
const MAX_ESTIMATE_REPS = 12

/** The highest one-rep max of the working sets by the Epley formula, or null when no set allows an estimate. */
export function estimateOneRepMaxKg(sets: readonly SetValues[]): number | null {
  const estimatesKg = sets.flatMap(({ setType, weightKg, reps }) => {
    if (setType === 'warm-up' || !weightKg || !reps || reps > MAX_ESTIMATE_REPS)
      return []
    return reps === 1 ? weightKg : weightKg * (1 + reps / 30)
  })
  return estimatesKg.length === 0 ? null : Math.max(...estimatesKg)
}
