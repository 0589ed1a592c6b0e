import type { PauseRequest } from '@/domain/focus/pause'
import { useTranslation } from 'react-i18next'
import { IconBadge } from '@/components/ui/icon'
import { useActiveStudySessionQuery } from '@/hooks/queries/study'
import { useFormatters } from '@/hooks/use-formatters'
import { PauseLayout } from './pause-layout'

interface StudyPauseProps {
  request: PauseRequest
  blockedUntil: number
  onOpenTimer: () => void
}

export function StudyPause({ request, blockedUntil, onOpenTimer }: StudyPauseProps) {
  const { t } = useTranslation('focus')
  const { formatTime } = useFormatters()
  const isStopwatch = useActiveStudySessionQuery().data?.mode === 'stopwatch'
  return (
    <PauseLayout
      request={request}
      illustration={<IconBadge name="school-outline" tone="accent" size={96} />}
      title={t('pause.studyTitle')}
      message={isStopwatch ? t('shield.studyMessage') : t('pause.studyMessage', { time: formatTime(blockedUntil) })}
      link={{ label: t('pause.openTimer'), onPress: onOpenTimer }}
    />
  )
}
