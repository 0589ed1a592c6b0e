import type { Pause } from '@/domain/focus/pause'
import type { UnlockParams } from '@/services/focus/unlock-app'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StreakBadge } from '@/components/focus/streak-badge'
import { TodayUse } from '@/components/focus/today-use'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { MS_PER_SECOND } from '@/domain/date'
import { PAUSE_COUNTDOWN_SEC } from '@/domain/focus/pause'
import { usePauseText } from '@/hooks/focus/use-pause-text'
import { useClockValue } from '@/hooks/use-clock'
import { useServices } from '@/hooks/use-services'
import { Countdown } from './countdown'
import { PauseLayout } from './pause-layout'
import { SuggestionCard } from './suggestion-card'

interface LimitPauseProps {
  pause: Pause
  onUnlock: (mode: UnlockParams['mode']) => void
}

export function LimitPause({ pause, onUnlock }: LimitPauseProps) {
  const { t } = useTranslation('focus')
  // The countdown starts when the screen appears, which on iOS can be long after the request.
  const [shownAt] = useState(useServices().clock.getNow)
  const remainingSec = useClockValue(now => Math.max(0, PAUSE_COUNTDOWN_SEC - Math.floor((now - shownAt) / MS_PER_SECOND)))
  const { title, phrase } = usePauseText(pause)
  const isWaiting = remainingSec > 0

  return (
    <PauseLayout
      request={pause.request}
      illustration={<Countdown remainingSec={remainingSec} />}
      title={title}
      message={phrase}
      buttons={(
        <>
          <Button label={t('pause.once.action')} variant="secondary" isDisabled={isWaiting} onPress={() => onUnlock('once')} />
          <Button label={t('pause.ignore.action')} variant="ghost" isDisabled={isWaiting} onPress={() => onUnlock('ignore')} />
        </>
      )}
    >
      <SuggestionCard request={pause.request} shownAt={shownAt} />
      <Card>
        {pause.groups.map(group => (
          <TodayUse key={group.id} group={group}>
            <Row>
              <Text variant="bodyBold" numberOfLines={1} isFlexible>{group.name}</Text>
              <StreakBadge group={group} />
            </Row>
          </TodayUse>
        ))}
      </Card>
    </PauseLayout>
  )
}
