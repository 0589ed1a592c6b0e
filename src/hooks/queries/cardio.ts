import type { CardioType } from '@/domain/cardio/cardio-session'
import { findActiveCardioSession, findCardioSession, listCardioPage } from '@/db/cardio/cardio-sessions'
import { listWeeklyCardioTotals } from '@/db/cardio/weekly-totals'
import { useTodayDate } from '@/hooks/use-clock'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { addCardioSegment, editCardioSegment, finishCardio, setCardioPaused, startCardio } from '@/services/cardio/active-cardio'
import { deleteCardio, saveCardio } from '@/services/cardio/cardio-history'
import { launchWatchApp } from '@/services/watch/launch-watch-app'
import { useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const cardioKeys = {
  active: [...rootKeys.cardio, 'active'],
  history: [...rootKeys.cardio, 'history'],
  detail: (sessionId: string) => [...rootKeys.cardio, 'detail', sessionId],
  weeks: (todayDate: string, weekStartsOn: number) => [...rootKeys.cardio, 'weeks', todayDate, weekStartsOn],
}

export function useActiveCardioQuery() {
  return useDatabaseQuery(cardioKeys.active, findActiveCardioSession)
}

export function useCardioSessionQuery(sessionId: string) {
  return useDatabaseQuery(cardioKeys.detail(sessionId), database => findCardioSession(database, sessionId))
}

export function useCardioHistoryQuery() {
  return usePagedQuery(cardioKeys.history, listCardioPage)
}

export function useWeeklyCardioQuery() {
  const todayDate = useTodayDate()
  const weekStartsOn = useWeekStartsOn()
  return useDatabaseQuery(
    cardioKeys.weeks(todayDate, weekStartsOn),
    database => listWeeklyCardioTotals(database, todayDate, weekStartsOn),
  )
}

/** Resolves with the new session's ID. */
export function useStartCardioMutation() {
  return useServiceMutation(async (context, type: CardioType) => {
    const sessionId = context.generateId()
    await startCardio(context, { sessionId, type })
    launchWatchApp(context, type)
    return sessionId
  })
}

export function useSaveCardioMutation() {
  return useServiceMutation(saveCardio)
}

export function useDeleteCardioMutation() {
  return useServiceMutation(deleteCardio)
}

export function useSetCardioPausedMutation() {
  return useServiceMutation(setCardioPaused)
}

export function useAddCardioSegmentMutation() {
  return useServiceMutation(addCardioSegment)
}

export function useFinishCardioMutation() {
  return useServiceMutation(finishCardio)
}

export function useEditCardioSegmentMutation() {
  return useServiceMutation(editCardioSegment)
}
