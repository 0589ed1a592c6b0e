import type { AppGroupOverview } from '@/domain/focus/app-group'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { ResultPills } from './result-pills'

export function StreakCard({ group }: { group: AppGroupOverview }) {
  const { t } = useTranslation('focus')
  return (
    <Card>
      <Row gap="md">
        <IconBadge name="flame" tone="streak" size={52} />
        <Column isFlexible>
          <Text variant="title">{t('streak.length', { count: group.streak })}</Text>
          <Text variant="small" color="textSecondary">{t('streak.best', { count: group.bestStreak })}</Text>
        </Column>
      </Row>
      <ResultPills days={group.recentDays} />
      {group.today.result === null && <Text variant="small" color="textSecondary">{t('streak.rule')}</Text>}
    </Card>
  )
}
