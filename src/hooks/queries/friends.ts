import { listFriends } from '@/db/friends/friends'
import { rootKeys } from '@/lib/query-keys'
import { changeRelationship, lookUpFriendCode, reportUser } from '@/services/friends/friends'
import { useDatabaseQuery, useServiceMutation } from './base'

/** Includes requests and blocked users. */
export function useFriendsQuery() {
  return useDatabaseQuery(rootKeys.friends, listFriends)
}

export function useAcceptedFriendsQuery() {
  const { data, error } = useFriendsQuery()
  return { data: data?.filter(friend => friend.status === 'accepted'), error }
}

export function useLookUpCodeMutation() {
  return useServiceMutation(lookUpFriendCode, { isErrorHandled: true })
}

export function useChangeRelationshipMutation() {
  return useServiceMutation(changeRelationship)
}

export function useReportUserMutation() {
  return useServiceMutation(reportUser)
}
