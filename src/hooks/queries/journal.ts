import type { RootParamList } from '@/config/routes'
import type { DateRange, LocalDate } from '@/domain/date'
import type { JournalEntry } from '@/domain/journal/journal-entry'
import { useQuery } from '@tanstack/react-query'
import { deleteJournalDraft, listJournalDrafts, upsertJournalDraft } from '@/db/journal/drafts'
import { deleteJournalEntry, listDailyMoods, listJournalEntriesOnDate, listJournalPage } from '@/db/journal/entries'
import { useServices } from '@/hooks/use-services'
import { rootKeys } from '@/lib/query-keys'
import { loadJournalEditorState, saveJournalEntry } from '@/services/journal/journal-editor'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const journalKeys = {
  list: (searchText: string) => [...rootKeys.journal, 'list', searchText],
  day: (date: LocalDate) => [...rootKeys.journal, 'day', date],
  moods: (dateRange: DateRange) => [...rootKeys.journal, 'moods', dateRange],
  editor: (params: RootParamList['JournalEditor']) => [...rootKeys.journalDrafts, 'editor', params],
}

export function useJournalEntriesQuery(searchText: string) {
  return usePagedQuery<JournalEntry>(
    journalKeys.list(searchText),
    (database, lastEntry) => listJournalPage(database, searchText, lastEntry),
  )
}

export function useJournalDayQuery(date: LocalDate) {
  return useDatabaseQuery(journalKeys.day(date), database => listJournalEntriesOnDate(database, date))
}

export function useDailyMoodsQuery(dateRange: DateRange) {
  return useDatabaseQuery(journalKeys.moods(dateRange), database => listDailyMoods(database, dateRange))
}

export function useJournalDraftsQuery() {
  return useDatabaseQuery(rootKeys.journalDrafts, listJournalDrafts)
}

/** Not cached after the editor closes, because a blank entry holds the time at which it was opened. */
export function useJournalEditorQuery(params: RootParamList['JournalEditor']) {
  const context = useServices()
  return useQuery({ queryKey: journalKeys.editor(params), queryFn: () => loadJournalEditorState(context, params), gcTime: 0 })
}

export function useSaveJournalDraftMutation() {
  return useDatabaseMutation(upsertJournalDraft, ['journalDrafts'])
}

export function useDeleteJournalDraftMutation() {
  return useDatabaseMutation(deleteJournalDraft, ['journalDrafts'])
}

export function useSaveJournalEntryMutation() {
  return useServiceMutation(saveJournalEntry)
}

export function useDeleteJournalEntryMutation() {
  return useDatabaseMutation(deleteJournalEntry, ['journalEntries'])
}
