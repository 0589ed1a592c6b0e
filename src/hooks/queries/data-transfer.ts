import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useServices } from '@/hooks/use-services'
import { i18n } from '@/lib/i18n'
import { showErrorToast, showToast } from '@/lib/toast'
import { deleteAllData } from '@/services/settings/delete-all-data'
import { exportBackup } from '@/services/settings/export-backup'
import { restoreBackup } from '@/services/settings/restore-backup'
import { stageBackup } from '@/services/settings/stage-backup'
import { useServiceMutation } from './base'

/** The picked document is readable until the calling screen closes. */
export function usePickDocumentMutation() {
  const { documents } = useServices()
  useEffect(() => () => void documents.deletePickedDocument().catch(showErrorToast), [documents])
  return useServiceMutation(() => documents.pickDocument())
}

export function useExportBackupMutation() {
  return useServiceMutation(exportBackup)
}

export function useStageBackupMutation() {
  return useServiceMutation(stageBackup, { isErrorHandled: true })
}

export function useRestoreBackupMutation() {
  return useServiceMutation(restoreBackup)
}

export function useDeleteAllDataMutation() {
  const context = useServices()
  // Success unmounts the calling screen, after which only the mutation's own callback still runs.
  return useMutation({
    mutationFn: () => deleteAllData(context),
    onSuccess(accountStatus) {
      // `UndeletedAccountSheet` reports an account that remains.
      if (accountStatus !== 'signInRequired')
        showToast(i18n.t(accountStatus === 'pending' ? 'deleteAll.accountPending' : 'deleteAll.success', { ns: 'settings' }))
    },
  })
}
