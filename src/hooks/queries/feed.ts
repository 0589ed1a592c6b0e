import type { Share, ShareListName } from '@contracts/feed'
import type { ShareSubject } from '@/domain/feed/share-subject'
import { useQuery } from '@tanstack/react-query'
import { listSharedSubjectIds } from '@/db/feed/shared-subjects'
import { useServices } from '@/hooks/use-services'
import { rootKeys } from '@/lib/query-keys'
import { isSharedRoutineSaved, saveSharedRoutine } from '@/services/feed/save-shared-routine'
import { changeAllowSave, loadShareDraft, publishShare, withdrawShare } from '@/services/feed/shares'
import { loadSharePage, loadSharePhotos } from '@/services/feed/sync-feed'
import { useDatabaseQuery, usePagedQuery, useServiceMutation, useServiceQuery } from './base'

const feedKeys = {
  list: (listName: ShareListName) => [...rootKeys.feed, 'list', listName],
  photos: (shareId: string) => [...rootKeys.feed, 'photos', shareId],
  savedRoutine: (shareId: string) => [...rootKeys.routines, 'saved-share', shareId],
  subjects: [...rootKeys.feed, 'subjects'],
  draft: (subject: ShareSubject) => [...rootKeys.feed, 'draft', subject],
}

export function useSharesQuery(listName: ShareListName) {
  const context = useServices()
  return usePagedQuery<Share>(
    feedKeys.list(listName),
    (_database, lastShare) => loadSharePage(context, listName, lastShare),
    shares => shares.length === 0 || shares.some(share => share.isOldest),
  )
}

export function useSharePhotosQuery(share: Share) {
  return useServiceQuery(feedKeys.photos(share.id), context => loadSharePhotos(context, share.photoRefs))
}

export function useIsSharedRoutineSavedQuery(shareId: string) {
  return useDatabaseQuery(feedKeys.savedRoutine(shareId), database => isSharedRoutineSaved(database, shareId))
}

export function useSharedSubjectIdsQuery() {
  return useDatabaseQuery(feedKeys.subjects, listSharedSubjectIds)
}

/** Not cached, because the subject's own area does not invalidate it. */
export function useShareDraftQuery(subject: ShareSubject) {
  const { database } = useServices()
  return useQuery({ queryKey: feedKeys.draft(subject), queryFn: () => loadShareDraft(database, subject), gcTime: 0 })
}

export function useSaveSharedRoutineMutation() {
  return useServiceMutation(saveSharedRoutine)
}

export function useChangeAllowSaveMutation() {
  return useServiceMutation(changeAllowSave)
}

export function useWithdrawShareMutation() {
  return useServiceMutation(withdrawShare)
}

export function usePublishShareMutation() {
  return useServiceMutation(publishShare)
}
