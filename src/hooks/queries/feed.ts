import type { Share, ShareListName } from '@contracts/feed'
import type { ShareSubject } from '@/domain/feed/share-subject'
import { useQuery } from '@tanstack/react-query'
import { useServices } from '@/hooks/use-services'
import { rootKeys } from '@/lib/query-keys'
import { saveSharedRoutine } from '@/services/feed/save-shared-routine'
import { changeAllowSave, loadShareDraft, publishShare, withdrawShare } from '@/services/feed/shares'
import { loadSharePage, loadSharePhotos } from '@/services/feed/sync-feed'
import { usePagedQuery, useServiceMutation, useServiceQuery } from './base'

const feedKeys = {
  list: (listName: ShareListName) => [...rootKeys.feed, 'list', listName],
  photos: (shareId: string) => [...rootKeys.feed, 'photos', shareId],
  draft: (subject: ShareSubject) => [...rootKeys.feed, 'draft', subject],
}

export function useSharesQuery(listName: ShareListName) {
  const context = useServices()
  return usePagedQuery<Share>(feedKeys.list(listName), (_database, lastShare) => loadSharePage(context, listName, lastShare))
}

export function useSharePhotosQuery(share: Share) {
  return useServiceQuery(feedKeys.photos(share.id), context => loadSharePhotos(context, share.photoRefs))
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
