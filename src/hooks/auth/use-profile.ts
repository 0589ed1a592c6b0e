import type { Profile } from '@contracts/auth'
import { useStore } from 'zustand'
import { useServices } from '@/hooks/use-services'

/** Returns null for a solo user. */
export function useProfile(): Profile | null {
  return useStore(useServices().sessionStore, ({ session }) => session?.profile ?? null)
}
