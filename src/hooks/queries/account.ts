import { changeDisplayName, signIn, signOut } from '@/services/auth/account'
import { useServiceMutation } from './base'

export function useSignInMutation() {
  return useServiceMutation(signIn, { isErrorHandled: true })
}

export function useSignOutMutation() {
  return useServiceMutation(signOut)
}

export function useChangeDisplayNameMutation() {
  return useServiceMutation(changeDisplayName)
}
