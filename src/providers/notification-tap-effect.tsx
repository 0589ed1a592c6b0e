import { useEffect, useEffectEvent } from 'react'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'
import { handleDonePress } from '@/services/reminders/done-press'

export function NotificationTapEffect() {
  const context = useServices()
  const { notifications } = context
  const openTarget = useEffectEvent(useOpenTarget())
  useEffect(() => notifications.subscribeToTaps(target => openTarget(target)), [notifications])
  useEffect(
    () => notifications.subscribeToDonePresses(press => handleDonePress(context, press).catch(showErrorToast)),
    [context, notifications],
  )
  return null
}
