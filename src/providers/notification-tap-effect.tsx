import { useEffect, useEffectEvent } from 'react'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useServices } from '@/hooks/use-services'

export function NotificationTapEffect() {
  const { notifications } = useServices()
  const openTarget = useEffectEvent(useOpenTarget())
  useEffect(() => notifications.subscribeToTaps(target => openTarget(target)), [notifications])
  return null
}
