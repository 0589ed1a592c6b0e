import { useEffect } from 'react'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'
import { finalizeRestore } from '@/services/settings/restore-backup'

/** Runs at launch only: on foreground, an export or a restore can still be using its staged files. */
export function RestoreRecoveryEffect() {
  const context = useServices()
  useEffect(() => {
    finalizeRestore(context).catch(showErrorToast)
  }, [context])
  return null
}
