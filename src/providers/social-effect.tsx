import { RESOURCE_NAMES } from '@contracts/socket-events'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useForegroundEffect } from '@/hooks/use-foreground-effect'
import { useServices } from '@/hooks/use-services'
import { showErrorToast, showToast } from '@/lib/toast'
import { startLiveSync } from '@/services/sync/live-sync'

/** Connects to the server while a user is signed in. A solo user makes no request. */
export function SocialEffect() {
  const { t } = useTranslation('auth')
  const context = useServices()
  const token = useStore(context.sessionStore, state => state.session?.token)
  const isExpired = useStore(context.sessionStore, state => state.isExpired)

  useEffect(() => token === undefined ? undefined : startLiveSync(context, token, showErrorToast), [context, token])
  // A socket that died while the app was suspended is noticed only at its next heartbeat.
  useForegroundEffect(() => RESOURCE_NAMES.forEach(resourceName => context.syncRequests.emit(resourceName)))
  useEffect(() => {
    if (isExpired)
      showToast(t('apiErrors.unauthorized'))
  }, [isExpired, t])

  return null
}
