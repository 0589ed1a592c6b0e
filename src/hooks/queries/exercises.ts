import type { ExerciseFilter, ExerciseSearchResult } from '@/domain/gym/exercise'
import { listMatchingExercises } from '@/db/gym/exercise-search'
import { deleteExercise, findExercise, findNameConflict, updateExerciseArchived, upsertCustomExercises } from '@/db/gym/exercises'
import { mergeExercise } from '@/db/gym/merge-exercise'
import { useServices } from '@/hooks/use-services'
import { rootKeys } from '@/lib/query-keys'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery } from './base'

const exerciseKeys = {
  search: (filter: ExerciseFilter) => [...rootKeys.exercises, 'search', filter],
  detail: (exerciseId: string) => [...rootKeys.exercises, 'detail', exerciseId],
}

export function useExerciseSearchQuery(filter: ExerciseFilter) {
  return usePagedQuery<ExerciseSearchResult>(
    exerciseKeys.search(filter),
    (database, lastResult) => listMatchingExercises(database, filter, lastResult),
  )
}

export function useExerciseQuery(exerciseId: string) {
  return useDatabaseQuery(exerciseKeys.detail(exerciseId), database => findExercise(database, exerciseId))
}

/** Returns a function that finds another exercise with a name. `exerciseId` is undefined for a new exercise. */
export function useFindNameConflict(exerciseId: string | undefined) {
  const { database } = useServices()
  return (name: string) => findNameConflict(database, { id: exerciseId, name })
}

export function useSaveExercisesMutation() {
  return useDatabaseMutation(upsertCustomExercises, ['exercises'])
}

export function useMergeExerciseMutation() {
  return useDatabaseMutation(mergeExercise, ['exercises'])
}

export function useArchiveExerciseMutation() {
  return useDatabaseMutation(updateExerciseArchived, ['exercises'])
}

export function useDeleteExerciseMutation() {
  return useDatabaseMutation(deleteExercise, ['exercises'])
}
