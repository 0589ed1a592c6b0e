import type { AppGroupOverview } from '@/domain/focus/app-group'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

export function StreakBadge({ group: { streak, today } }: { group: AppGroupOverview }) {
  const { t } = useTranslation('focus')
  const color = streak > 0 && today.result !== 'failed' ? 'streak' : 'textSecondary'
  return (
    <Row accessible aria-label={t('streak.length', { count: streak })} gap="xs">
      <Icon name="flame" size={20} color={color} />
      <Text variant="subheading" color={color} isTabular>{streak}</Text>
    </Row>
  )
}
