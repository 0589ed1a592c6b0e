import type { SetMetricKind } from '@/domain/gym/exercise'
import type { SetEntry } from '@/domain/gym/workout'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useFormatters } from '@/hooks/use-formatters'

export function LoggedSets({ sets, setMetricKind }: { sets: readonly SetEntry[], setMetricKind: SetMetricKind }) {
  const { formatNumber } = useFormatters()
  const { formatSet, formatSetBadge } = useGymFormatters()
  return sets.map(set => (
    <Row key={set.id}>
      <Text variant="smallBold" color="textSecondary" style={{ minWidth: SPACING.xl }}>{formatSetBadge(sets, set)}</Text>
      <Text isTabular isFlexible>{formatSet(set, setMetricKind)}</Text>
      {set.rpe !== null && <Text variant="small" color="textSecondary">{`RPE ${formatNumber(set.rpe)}`}</Text>}
    </Row>
  ))
}
