import type { StarterPlanId } from '@/domain/gym/starter-plans'
import { deleteRoutine, findRoutine, listRoutines, updateRoutineOrder, upsertRoutine } from '@/db/gym/routines'
import { rootKeys } from '@/lib/query-keys'
import { addStarterPlan, loadStarterPlan } from '@/services/gym/starter-plans'
import { useDatabaseMutation, useDatabaseQuery, useServiceMutation } from './base'

const routineKeys = {
  list: [...rootKeys.routines, 'list'],
  detail: (routineId: string) => [...rootKeys.routines, 'detail', routineId],
  starterPlan: (planId: StarterPlanId) => [...rootKeys.routines, 'starter-plan', planId],
}

export function useRoutinesQuery() {
  return useDatabaseQuery(routineKeys.list, listRoutines)
}

export function useRoutineNames(): string[] {
  return useRoutinesQuery().data?.map(routine => routine.name) ?? []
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

export function useReorderRoutinesMutation() {
  return useDatabaseMutation(updateRoutineOrder, ['routines'])
}

export function useStarterPlanQuery(planId: StarterPlanId) {
  return useDatabaseQuery(routineKeys.starterPlan(planId), database => loadStarterPlan(database, planId))
}

export function useAddStarterPlanMutation() {
  return useServiceMutation(addStarterPlan)
}
