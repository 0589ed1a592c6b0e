import type { LocalDate } from '@/domain/date'
import { findGradeValueRange } from '@/db/school/grades'
import { deleteHoliday, listHolidayPage, upsertHolidays } from '@/db/school/holidays'
import { deleteTerm, getTermOverview, listTerms, upsertTerm } from '@/db/school/terms'
import { getTimetable, updateTimetableSlots } from '@/db/school/timetable'
import { useTodayDate } from '@/hooks/use-clock'
import { useSetting } from '@/hooks/use-settings'
import { rootKeys } from '@/lib/query-keys'
import { changeGradeScale, createTerm, saveTimetableSettings } from '@/services/school/terms'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const termKeys = {
  list: [...rootKeys.school, 'terms'],
  overview: (termId: string | null, todayDate: LocalDate) => [...rootKeys.school, 'term', termId, todayDate],
  timetable: (termId: string | null, todayDate: LocalDate) => [...rootKeys.school, 'timetable', termId, todayDate],
  gradeValueRange: (termId: string) => [...rootKeys.school, 'grade-value-range', termId],
  holidays: [...rootKeys.school, 'holidays'],
}

export function useTermsQuery() {
  return useDatabaseQuery(termKeys.list, listTerms)
}

/** Without `requestedTermId`, the term that is selected in School. */
function useTermSelection(requestedTermId: string | undefined) {
  const selectedTermId = useSetting('schoolTermId')
  return { termId: requestedTermId ?? selectedTermId, todayDate: useTodayDate() }
}

export function useTermQuery(requestedTermId?: string) {
  const { termId, todayDate } = useTermSelection(requestedTermId)
  return useDatabaseQuery(termKeys.overview(termId, todayDate), database => getTermOverview(database, termId, todayDate))
}

export function useTimetableQuery(requestedTermId?: string) {
  const { termId, todayDate } = useTermSelection(requestedTermId)
  return useDatabaseQuery(termKeys.timetable(termId, todayDate), database => getTimetable(database, termId, todayDate))
}

export function useGradeValueRangeQuery(termId: string) {
  return useDatabaseQuery(termKeys.gradeValueRange(termId), database => findGradeValueRange(database, termId))
}

export function useHolidaysQuery() {
  return usePagedQuery(termKeys.holidays, listHolidayPage)
}

export function useCreateTermMutation() {
  return useServiceMutation(createTerm)
}

export function useUpdateTermMutation() {
  return useDatabaseMutation(upsertTerm, ['school'])
}

export function useDeleteTermMutation() {
  return useDatabaseMutation(deleteTerm, ['school'])
}

export function useChangeGradeScaleMutation() {
  return useDatabaseMutation(changeGradeScale, ['school'])
}

export function useSaveHolidaysMutation() {
  return useDatabaseMutation(upsertHolidays, ['school'])
}

export function useDeleteHolidayMutation() {
  return useDatabaseMutation(deleteHoliday, ['school'])
}

export function useSaveTimetableSettingsMutation() {
  return useDatabaseMutation(saveTimetableSettings, ['school'])
}

export function useUpdateTimetableSlotsMutation() {
  return useDatabaseMutation(updateTimetableSlots, ['school'])
}
