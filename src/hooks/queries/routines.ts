import { deleteRoutine, findRoutine, listRoutines, upsertRoutine } from '@/db/gym/routines'
import { rootKeys } from '@/lib/query-keys'
import { useDatabaseMutation, useDatabaseQuery } from './base'

const routineKeys = {
  list: [...rootKeys.routines, 'list'],
  detail: (routineId: string) => [...rootKeys.routines, 'detail', routineId],
}

export function useRoutinesQuery() {
  return useDatabaseQuery(routineKeys.list, listRoutines)
}

export function useRoutineQuery(routineId: string) {
  return useDatabaseQuery(routineKeys.detail(routineId), database => findRoutine(database, routineId))
}

export function useSaveRoutineMutation() {
  return useDatabaseMutation(upsertRoutine, ['routines'])
}

export function useDeleteRoutineMutation() {
  return useDatabaseMutation(deleteRoutine, ['routines'])
}
