import type { ExerciseFilter, ExerciseSearchResult } from '@/domain/gym/exercise'
import { listMatchingExercises } from '@/db/gym/exercise-search'
import { deleteExercise, findExercise, updateExerciseArchived, upsertCustomExercises } from '@/db/gym/exercises'
import { mergeExercise } from '@/db/gym/merge-exercise'
import { rootKeys } from '@/lib/query-keys'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery } from './base'

const exerciseKeys = {
  search: (filter: ExerciseFilter) => [...rootKeys.exercises, 'search', filter],
  detail: (exerciseId: string) => [...rootKeys.exercises, 'detail', exerciseId],
}

const EXERCISE_CHANGE_KEYS = [rootKeys.exercises, rootKeys.routines, rootKeys.activeWorkout, rootKeys.workouts]

export function useExerciseSearchQuery(filter: ExerciseFilter) {
  return usePagedQuery<ExerciseSearchResult>(
    exerciseKeys.search(filter),
    (database, lastResult) => listMatchingExercises(database, filter, lastResult),
  )
}

export function useExerciseQuery(exerciseId: string) {
  return useDatabaseQuery(exerciseKeys.detail(exerciseId), database => findExercise(database, exerciseId))
}

export function useSaveExercisesMutation() {
  return useDatabaseMutation(upsertCustomExercises, EXERCISE_CHANGE_KEYS)
}

export function useMergeExerciseMutation() {
  return useDatabaseMutation(mergeExercise, EXERCISE_CHANGE_KEYS)
}

export function useArchiveExerciseMutation() {
  return useDatabaseMutation(updateExerciseArchived, [rootKeys.exercises])
}

export function useDeleteExerciseMutation() {
  return useDatabaseMutation(deleteExercise, [rootKeys.exercises])
}
