import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { STARTER_PLAN_IDS, STARTER_PLANS } from '@/domain/gym/starter-plans'
import { useAppNavigation } from '@/hooks/use-app-navigation'

export function StarterPlanList() {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  return STARTER_PLAN_IDS.map(planId => (
    <Card key={planId} onPress={() => navigation.navigate('StarterPlan', { planId })}>
      <Row>
        <Column gap="xs" isFlexible>
          <Text variant="subheading">{t(`plans.names.${planId}`)}</Text>
          <Text variant="small" color="textSecondary">{t(`plans.descriptions.${planId}`)}</Text>
          <Text variant="smallBold" color="accent">{t('plans.frequency', { days: STARTER_PLANS[planId].daysPerWeek })}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  ))
}
