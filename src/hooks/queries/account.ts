import type { ProviderName } from '@contracts/auth'
import { useMutation } from '@tanstack/react-query'
import { useServices } from '@/hooks/use-services'
import { changeDisplayName, signIn, signOut } from '@/services/auth/account'
import { useServiceMutation } from './base'

export function useSignInMutation() {
  const context = useServices()
  return useMutation({ mutationFn: (provider: ProviderName) => signIn(context, provider), meta: { isErrorHandled: true } })
}

export function useSignOutMutation() {
  return useServiceMutation(signOut, [])
}

export function useDisplayNameMutation() {
  return useServiceMutation(changeDisplayName, [])
}
