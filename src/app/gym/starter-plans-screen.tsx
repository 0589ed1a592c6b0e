import { useTranslation } from 'react-i18next'
import { StarterPlanList } from '@/components/gym/routine/starter-plan-list'
import { Screen } from '@/components/ui/screen'

export function StarterPlansScreen() {
  const { t } = useTranslation('gym')
  return <Screen title={t('plans.title')}><StarterPlanList /></Screen>
}
