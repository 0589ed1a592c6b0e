import type { ScreenProps } from '@/config/routes'
import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { BlockPause } from '@/components/focus/pause/block-pause'
import { LimitPause } from '@/components/focus/pause/limit-pause'
import { UnknownAppPause } from '@/components/focus/pause/unknown-app-pause'
import { useUnlockApp } from '@/hooks/focus/use-unlock-app'
import { usePauseQuery } from '@/hooks/queries/focus'
import { useOpenTarget } from '@/hooks/use-app-navigation'

const ROUTE_BY_REASON = { study: 'StudyTimer', workout: 'ActiveWorkout' } as const

export function PauseScreen({ navigation }: ScreenProps<'Pause'>) {
  const { data: pause } = usePauseQuery()
  const isFocused = useIsFocused()
  const openTarget = useOpenTarget()
  const unlockApp = useUnlockApp()

  useEffect(() => {
    if (pause === null && isFocused)
      navigation.goBack()
  }, [pause, isFocused, navigation])

  if (!pause)
    return null
  const { request, groups, block } = pause
  const { appToken } = request
  if (appToken === null)
    return <UnknownAppPause request={request} onOpenFocus={() => openTarget({ name: 'Focus' })} />
  if (block)
    return <BlockPause request={request} block={block} onOpenSession={() => navigation.popTo(ROUTE_BY_REASON[block.reason])} />
  return <LimitPause key={request.requestedAt} pause={pause} onUnlock={mode => unlockApp(groups, { appToken, mode })} />
}
