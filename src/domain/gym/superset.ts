import { uniq } from 'es-toolkit/array/uniq'

interface SupersetMember {
  supersetId: string | null
}

function listSupersetIds(members: readonly SupersetMember[]): (string | null)[] {
  const ids = members.map(member => member.supersetId)
  return uniq(ids.filter(id => id !== null && ids.indexOf(id) !== ids.lastIndexOf(id)))
}

/** Returns "A" for the first superset, "B" for the second, and null when no other member shares `supersetId`. */
export function getSupersetLetter(members: readonly SupersetMember[], supersetId: string | null): string | null {
  const supersetIndex = listSupersetIds(members).indexOf(supersetId)
  return supersetIndex === -1 ? null : String.fromCharCode('A'.charCodeAt(0) + supersetIndex)
}

/** Puts the members at `index` and `index + 1` in one superset: the one that either has, or `newSupersetId`. */
export function linkWithNext<Member extends SupersetMember>(
  members: readonly Member[],
  index: number,
  newSupersetId: string,
): Member[] {
  const pair = members.slice(index, index + 2)
  const supersetId = pair.find(member => member.supersetId !== null)?.supersetId ?? newSupersetId
  return members.map(member => pair.includes(member) ? { ...member, supersetId } : member)
}
