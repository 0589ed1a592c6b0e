import type { CardioSession } from '@/domain/cardio/cardio-session'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { getMainType } from '@/domain/cardio/cardio-session'
import { toLocalDate } from '@/domain/date'
import { CARDIO_ICONS, useCardioFormatters } from '@/hooks/cardio/use-cardio-formatters'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { CardioMetrics } from './cardio-metrics'

export function CardioCard({ session: { segments, startedAt }, onPress }: { session: CardioSession, onPress: () => void }) {
  const { formatRelativeDate, formatTime } = useFormatters()
  const title = useCardioFormatters().formatTitle(segments)
  const dateText = formatRelativeDate(toLocalDate(startedAt), useTodayDate())
  return (
    <Card accessibilityLabel={`${title}, ${dateText}`} onPress={onPress}>
      <Row gap="md">
        <IconBadge name={CARDIO_ICONS[getMainType(segments)]} tone="accent" />
        <Column isFlexible>
          <Text variant="subheading" numberOfLines={2}>{title}</Text>
          <Text variant="small" color="textSecondary">{`${dateText} · ${formatTime(startedAt)}`}</Text>
        </Column>
      </Row>
      <CardioMetrics segments={segments} />
    </Card>
  )
}
