import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useServices } from '@/hooks/use-services'
import { showErrorToast, showToast } from '@/lib/toast'
import { startLiveSync } from '@/services/sync/live-sync'

/** Connects to the server while a user is signed in. A solo user makes no request. */
export function SocialEffect() {
  const { t } = useTranslation('auth')
  const context = useServices()
  const token = useStore(context.sessionStore, state => state.session?.token)
  const isExpired = useStore(context.sessionStore, state => state.isExpired)

  useEffect(() => token && context.server.url ? startLiveSync(context, token, showErrorToast) : undefined, [context, token])
  useEffect(() => {
    if (isExpired)
      showToast(t('apiErrors.unauthorized'))
  }, [isExpired, t])

  return null
}
