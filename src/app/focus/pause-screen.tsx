import type { ScreenProps } from '@/config/routes'
import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { LimitPause } from '@/components/focus/pause/limit-pause'
import { StudyPause } from '@/components/focus/pause/study-pause'
import { UnknownAppPause } from '@/components/focus/pause/unknown-app-pause'
import { useUnlockApp } from '@/hooks/focus/use-unlock-app'
import { usePauseQuery } from '@/hooks/queries/focus'

export function PauseScreen({ navigation }: ScreenProps<'Pause'>) {
  const { data: pause } = usePauseQuery()
  const isFocused = useIsFocused()
  const unlockApp = useUnlockApp()

  useEffect(() => {
    if (pause === null && isFocused)
      navigation.goBack()
  }, [pause, isFocused, navigation])

  if (!pause)
    return null
  const { request, groups, blockedUntil } = pause
  const { appToken } = request
  if (appToken === null)
    return <UnknownAppPause request={request} onOpenFocus={() => navigation.popTo('Tabs', { screen: 'Focus' })} />
  if (blockedUntil !== null)
    return <StudyPause request={request} blockedUntil={blockedUntil} onOpenTimer={() => navigation.popTo('StudyTimer')} />
  return <LimitPause key={request.requestedAt} pause={pause} onUnlock={mode => unlockApp(groups, { appToken, mode })} />
}
