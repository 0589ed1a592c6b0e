import type { Profile } from '@contracts/auth'

export type AccountIdentity = Pick<Profile, 'userId' | 'identityHash'>

/** Also true for the new account that a person gets after the server has lost theirs. */
export function isSamePerson(first: AccountIdentity, second: AccountIdentity): boolean {
  return first.userId === second.userId || first.identityHash === second.identityHash
}
