import { disableAutomaticBackup, enableAutomaticBackup, runAutomaticBackup } from '@/services/settings/automatic-backup'
import { useServiceMutation } from './base'

export function useEnableAutomaticBackupMutation() {
  return useServiceMutation(enableAutomaticBackup)
}

export function useRunAutomaticBackupMutation() {
  return useServiceMutation(runAutomaticBackup)
}

export function useDisableAutomaticBackupMutation() {
  return useServiceMutation(disableAutomaticBackup)
}
