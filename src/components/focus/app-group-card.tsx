import type { AppGroupOverview } from '@/domain/focus/app-group'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useFocusFormatters } from '@/hooks/focus/use-focus-formatters'
import { useGroupStatus } from '@/hooks/focus/use-group-status'
import { useLimitFormatters } from '@/hooks/focus/use-limit-formatters'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { StreakBadge } from './streak-badge'
import { TodayUse } from './today-use'

export function AppGroupCard({ group }: { group: AppGroupOverview }) {
  const { t } = useTranslation('focus')
  const navigation = useAppNavigation()
  const { listTodayUses } = useFocusFormatters()
  const { formatLimits } = useLimitFormatters()
  const status = useGroupStatus(group)
  const useTexts = listTodayUses(group).map(({ text }) => text)
  const labelParts = [group.name, t('streak.length', { count: group.streak }), ...useTexts, status.label]
  return (
    <Card accessibilityLabel={labelParts.join(', ')} onPress={() => navigation.navigate('AppGroup', { groupId: group.id })}>
      <Row align="flex-start">
        <Column isFlexible>
          <Text variant="subheading" numberOfLines={2}>{group.name}</Text>
          <Text variant="small" color="textSecondary">{formatLimits(group.restriction.limits)}</Text>
        </Column>
        <StreakBadge group={group} />
      </Row>
      <TodayUse group={group} />
    </Card>
  )
}
