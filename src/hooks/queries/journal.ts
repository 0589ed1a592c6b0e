import type { RootParamList } from '@/config/routes'
import type { DateRange, LocalDate } from '@/domain/date'
import type { JournalFilter, StoredJournalEntry } from '@/domain/journal/journal-entry'
import type { JournalTag } from '@/domain/journal/journal-tag'
import { useQuery } from '@tanstack/react-query'
import { listJournalDrafts, upsertJournalDraft } from '@/db/journal/drafts'
import { listDailyMoods, listJournalEntriesOnDate, listJournalPage } from '@/db/journal/entries'
import { deleteJournalTag, listJournalTags, listTagMoods, upsertJournalTags } from '@/db/journal/tags'
import { getTagName } from '@/domain/journal/journal-tag'
import { useServices } from '@/hooks/use-services'
import { i18n } from '@/lib/i18n'
import { rootKeys } from '@/lib/query-keys'
import { deleteJournalEntry, discardJournalDraft, loadJournalEditorState, saveJournalEntry } from '@/services/journal/journal-editor'
import { setJournalLockEnabled, unlockJournal } from '@/services/journal/journal-lock'
import { addJournalPhotos, deleteJournalPhoto } from '@/services/journal/journal-photos'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const journalKeys = {
  list: (filter: JournalFilter) => [...rootKeys.journal, 'list', filter],
  tags: [...rootKeys.journal, 'tags'],
  tagMoods: (dateRange: DateRange) => [...rootKeys.journal, 'tag-moods', dateRange],
  day: (date: LocalDate) => [...rootKeys.journal, 'day', date],
  moods: (dateRange: DateRange) => [...rootKeys.journal, 'moods', dateRange],
  editor: (params: RootParamList['JournalEditor']) => [...rootKeys.journalDrafts, 'editor', params],
}

export function useJournalEntriesQuery(filter: JournalFilter) {
  return usePagedQuery<StoredJournalEntry>(
    journalKeys.list(filter),
    (database, lastEntry) => listJournalPage(database, filter, lastEntry),
  )
}

export function useJournalDayQuery(date: LocalDate) {
  return useDatabaseQuery(journalKeys.day(date), database => listJournalEntriesOnDate(database, date))
}

export function useDailyMoodsQuery(dateRange: DateRange) {
  return useDatabaseQuery(journalKeys.moods(dateRange), database => listDailyMoods(database, dateRange))
}

export function useJournalTagsQuery() {
  return useDatabaseQuery(journalKeys.tags, async database =>
    (await listJournalTags(database)).map((tag): JournalTag => ({ id: tag.id, name: getTagName(tag, i18n.t) })))
}

export function useTagMoodsQuery(dateRange: DateRange) {
  return useDatabaseQuery(journalKeys.tagMoods(dateRange), database => listTagMoods(database, dateRange))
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

export function useDiscardJournalDraftMutation() {
  return useServiceMutation(discardJournalDraft)
}

export function useSaveJournalEntryMutation() {
  return useServiceMutation(saveJournalEntry)
}

export function useDeleteJournalEntryMutation() {
  return useServiceMutation(deleteJournalEntry)
}

export function useAddJournalPhotosMutation() {
  return useServiceMutation(addJournalPhotos)
}

export function useDeleteJournalPhotoMutation() {
  return useServiceMutation(deleteJournalPhoto)
}

export function useUnlockJournalMutation() {
  return useServiceMutation(unlockJournal)
}

export function useSetJournalLockEnabledMutation() {
  return useServiceMutation(setJournalLockEnabled)
}

export function useSaveJournalTagMutation() {
  return useDatabaseMutation((transaction, tag: JournalTag) => upsertJournalTags(transaction, [tag]), ['journalEntries'])
}

export function useDeleteJournalTagMutation() {
  return useDatabaseMutation(deleteJournalTag, ['journalEntries'])
}
