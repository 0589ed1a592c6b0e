import type { PropsWithChildren } from 'react'
import { useProfile } from '@/hooks/auth/use-profile'
import { SignInPrompt } from './sign-in-prompt'

function SessionGate({ children }: PropsWithChildren) {
  return useProfile() ? children : <SignInPrompt />
}

/** The navigator layout of a screen that needs an account: it offers sign-in until there is one. */
export function renderSessionGate({ children }: PropsWithChildren) {
  return <SessionGate>{children}</SessionGate>
}
