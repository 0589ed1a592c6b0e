import type { LocalDate } from '@/domain/date'
import type { StudyPeriod } from '@/domain/study/study-session'
import { listAppGroupNames } from '@/db/focus/app-group-names'
import { deleteStudySession, findActiveStudySession, findLatestStudySession, getStudyFocusSec, listStudyHistoryPage } from '@/db/study/study-sessions'
import { toTimeRange } from '@/domain/date'
import { useTodayDate } from '@/hooks/use-clock'
import { rootKeys } from '@/lib/query-keys'
import { loadStudyProgress } from '@/services/study/study-progress'
import { runStudyCommand, saveEndedSession, startStudySession } from '@/services/study/study-sessions'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation, useServiceQuery } from './base'

const studyKeys = {
  active: [...rootKeys.study, 'active'],
  latest: [...rootKeys.study, 'latest'],
  history: [...rootKeys.study, 'history'],
  progress: (period: StudyPeriod, todayDate: LocalDate) => [...rootKeys.study, 'progress', period, todayDate],
  dayFocus: (date: LocalDate) => [...rootKeys.study, 'day-focus', date],
  blockableGroups: [...rootKeys.focus, 'group-names'],
}

export function useActiveStudySessionQuery() {
  return useDatabaseQuery(studyKeys.active, findActiveStudySession)
}

export function useLatestStudySessionQuery() {
  return useDatabaseQuery(studyKeys.latest, findLatestStudySession)
}

export function useStudyHistoryQuery() {
  return usePagedQuery(studyKeys.history, listStudyHistoryPage)
}

export function useStudyProgressQuery(period: StudyPeriod) {
  return useServiceQuery(studyKeys.progress(period, useTodayDate()), context => loadStudyProgress(context, period))
}

export function useTodayFocusSecQuery() {
  const todayDate = useTodayDate()
  const timeRange = toTimeRange({ startDate: todayDate, endDate: todayDate })
  return useDatabaseQuery(studyKeys.dayFocus(todayDate), database => getStudyFocusSec(database, timeRange))
}

export function useBlockableGroupsQuery() {
  return useDatabaseQuery(studyKeys.blockableGroups, listAppGroupNames)
}

export function useStartStudyMutation() {
  return useServiceMutation(startStudySession)
}

export function useRunStudyCommandMutation() {
  return useServiceMutation(runStudyCommand)
}

export function useSaveEndedSessionMutation() {
  return useServiceMutation(saveEndedSession)
}

export function useDeleteStudySessionMutation() {
  return useDatabaseMutation(deleteStudySession, ['studySessions', 'habits'])
}
