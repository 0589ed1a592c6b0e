import { useStore } from 'zustand'
import { useServices } from '@/hooks/use-services'

export function useAutomaticBackupState() {
  return useStore(useServices().automaticBackupStore)
}
