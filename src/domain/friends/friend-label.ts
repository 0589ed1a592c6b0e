import type { Friend } from '@contracts/friends'

/** Adds the end of the friend code when another of `friends` has the same name. */
export function formatFriendLabel({ userId, displayName, codeSuffix }: Friend, friends: readonly Friend[]): string {
  const isAmbiguous = friends
    .some(other => other.userId !== userId && other.displayName.toLowerCase() === displayName.toLowerCase())
  return isAmbiguous ? `${displayName} (…${codeSuffix})` : displayName
}

export function listFriendOptions(friends: readonly Friend[]) {
  return friends.map(friend => ({ value: friend.userId, label: formatFriendLabel(friend, friends) }))
}
