import type { CardioSegment, CardioSession } from '@/domain/cardio/cardio-session'
import { compact } from 'es-toolkit/array/compact'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { TimerText } from '@/components/ui/timer-text'
import { pauseTimer } from '@/domain/cardio/cardio-session'
import { CARDIO_ICONS, useCardioFormatters } from '@/hooks/cardio/use-cardio-formatters'
import { useFormatters } from '@/hooks/use-formatters'
import { SegmentSheet } from './segment-sheet'

interface SegmentRowProps {
  session: CardioSession
  segment: CardioSegment
  index: number
}

function SegmentRow({ session, segment, index }: SegmentRowProps) {
  const { t } = useTranslation('cardio')
  const { formatDistance } = useFormatters()
  const { formatPace } = useCardioFormatters()
  const [isEditing, setIsEditing] = useState(false)
  const isActive = session.endedAt === null
  const isRunning = session.resumedAt !== null && index === session.segments.length - 1
  const details = segment.distanceM === null
    ? [isActive && t('segments.addDistance')]
    : [formatDistance(segment.distanceM), !isRunning && formatPace([segment])]

  return (
    <>
      <ListRow
        leading={<IconBadge name={CARDIO_ICONS[segment.type]} tone={isRunning ? 'accent' : 'text'} />}
        title={segment.name ?? t(`types.${segment.type}`)}
        subtitle={compact(details).join(' · ')}
        trailing={<TimerText variant="bodyBold" getDurationSec={now => pauseTimer(session, now).segments[index]!.durationSec} />}
        onPress={isActive ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <SegmentSheet sessionId={session.id} segment={segment} segmentIndex={index} onClose={() => setIsEditing(false)} />
      )}
    </>
  )
}

/** While the session is active, a row opens its segment's sheet. */
export function SegmentList({ session }: { session: CardioSession }) {
  return (
    <Card isList>
      {session.segments.map((segment, index) => <SegmentRow key={index} session={session} segment={segment} index={index} />)}
    </Card>
  )
}
