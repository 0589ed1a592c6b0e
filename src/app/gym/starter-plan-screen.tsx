import type { ScreenProps } from '@/config/routes'
import type { RoutineItem } from '@/domain/gym/routine'
import type { StarterPlanId } from '@/domain/gym/starter-plans'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { formatTimer } from '@/domain/date'
import { formatRange } from '@/domain/gym/set-format'
import { STARTER_PLANS } from '@/domain/gym/starter-plans'
import { useAddStarterPlanMutation, useStarterPlanQuery } from '@/hooks/queries/routines'
import { useAppNavigation, useOpenTarget } from '@/hooks/use-app-navigation'

function PlanItemRow({ item }: { item: RoutineItem }) {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const rangeText = formatRange(item.reps, item.maxReps, item.setMetricKind === 'duration' ? formatTimer : String)
  const details = [`${item.setCount} × ${rangeText}`, item.warmUpCount && t('warmUpCount', { count: item.warmUpCount })]
  return (
    <ListRow
      title={item.exerciseName}
      subtitle={details.filter(Boolean).join(' · ')}
      hasChevron
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: item.exerciseId })}
    />
  )
}

export function StarterPlanScreen({ route }: ScreenProps<'StarterPlan'>) {
  const { t } = useTranslation('gym')
  const openTarget = useOpenTarget()
  const planId = route.params.planId as StarterPlanId
  const query = useStarterPlanQuery(planId)
  const addStarterPlanMutation = useAddStarterPlanMutation()
  const isAdded = query.data?.every(routine => routine.isAdded)
  return (
    <Screen
      title={t(`plans.names.${planId}`)}
      subtitle={t('plans.frequency', { days: STARTER_PLANS[planId].daysPerWeek })}
      footer={(
        <Button
          label={t(isAdded ? 'plans.added' : 'plans.add')}
          isDisabled={isAdded}
          isLoading={addStarterPlanMutation.isPending}
          onPress={() => addStarterPlanMutation.mutate(planId, { onSuccess: () => openTarget({ name: 'Gym' }) })}
        />
      )}
    >
      <Text>{t(`plans.descriptions.${planId}`)}</Text>
      <Text variant="small" color="textSecondary">{t(planId === 'noEquipment' ? 'plans.repsAdvice' : 'plans.weightAdvice')}</Text>
      <QueryState query={query}>
        {routines => routines.map(routine => (
          <Column key={routine.name}>
            <SectionHeader title={routine.name}>
              {routine.isAdded && <Text variant="small" color="textSecondary">{t('plans.added')}</Text>}
            </SectionHeader>
            <Card isList>{routine.items.map(item => <PlanItemRow key={item.itemId} item={item} />)}</Card>
          </Column>
        ))}
      </QueryState>
    </Screen>
  )
}
