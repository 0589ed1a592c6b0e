import type { AppBlock } from '@/domain/focus/app-block'
import type { PauseRequest } from '@/domain/focus/pause'
import { useTranslation } from 'react-i18next'
import { IconBadge } from '@/components/ui/icon'
import { useFormatters } from '@/hooks/use-formatters'
import { PauseLayout } from './pause-layout'

interface BlockPauseProps {
  request: PauseRequest
  block: AppBlock
  onOpenSession: () => void
}

const ICON_BY_REASON = { study: 'school-outline', workout: 'barbell-outline' } as const

export function BlockPause({ request, block: { reason, blockedUntil }, onOpenSession }: BlockPauseProps) {
  const { t } = useTranslation('focus')
  const { formatTime } = useFormatters()
  return (
    <PauseLayout
      request={request}
      illustration={<IconBadge name={ICON_BY_REASON[reason]} tone="accent" size={96} />}
      title={t(`pause.${reason}.title`)}
      message={t(`pause.${reason}.message`, { time: formatTime(blockedUntil) })}
      link={{ label: t(`pause.${reason}.open`), onPress: onOpenSession }}
    />
  )
}
