import { rootKeys } from '@/lib/query-keys'
import { changeDisplayName, signOut } from '@/services/auth/account'
import { getAccountDeletionStatus, signInAndDeleteAccount } from '@/services/auth/delete-account-data'
import { signIn } from '@/services/auth/sign-in'
import { clearUndeletedAccount } from '@/services/auth/undeleted-account'
import { useServiceMutation, useServiceQuery } from './base'

export function useAccountDeletionStatusQuery() {
  return useServiceQuery(rootKeys.accountDeletion, getAccountDeletionStatus)
}

export function useSignInMutation() {
  return useServiceMutation(signIn, { isErrorHandled: true })
}

export function useSignOutMutation() {
  return useServiceMutation(signOut)
}

export function useChangeDisplayNameMutation() {
  return useServiceMutation(changeDisplayName)
}

export function useSignInAndDeleteAccountMutation() {
  return useServiceMutation(signInAndDeleteAccount, { isErrorHandled: true })
}

export function useKeepAccountMutation() {
  return useServiceMutation(clearUndeletedAccount)
}
