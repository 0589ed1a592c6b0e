import type { IconName } from '@/config/icon-name'
import type { RouteTarget } from '@/config/routes'
import type { FirstStep } from '@/domain/dashboard/layout'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AnimatedRows } from '@/components/ui/animated-rows'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { useSuggestedHabitMenu } from '@/hooks/habits/use-suggested-habit-menu'
import { useDoneFirstSteps } from '@/hooks/queries/dashboard'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useUpdateSettings } from '@/hooks/use-settings'

/** The step without a `target` opens the suggested habits. */
const LINK_BY_STEP: Record<FirstStep, { icon: IconName, target?: RouteTarget }> = {
  plan: { icon: 'barbell-outline', target: { name: 'StarterPlans' } },
  habit: { icon: 'checkmark-circle-outline' },
  challenge: { icon: 'trophy-outline', target: { name: 'Challenge' } },
  import: { icon: 'download-outline', target: { name: 'Import' } },
  restore: { icon: 'refresh-outline', target: { name: 'Restore' } },
}

export function FirstStepsCard({ steps }: { steps: FirstStep[] }) {
  const { t } = useTranslation('dashboard')
  const openTarget = useOpenTarget()
  const updateSettings = useUpdateSettings()
  const showSuggestedHabits = useSuggestedHabitMenu()
  const doneSteps = useDoneFirstSteps()

  // A done step leaves the setting, so that deleting its records does not bring it back.
  useEffect(() => {
    const firstSteps = steps.filter(step => !doneSteps.includes(step))
    if (firstSteps.length < steps.length)
      updateSettings({ firstSteps })
  }, [steps, doneSteps, updateSettings])

  function renderStep(step: FirstStep) {
    const { icon, target } = LINK_BY_STEP[step]
    const name = t(`firstSteps.${step}`)
    const dismissStep = () => updateSettings({ firstSteps: steps.filter(otherStep => otherStep !== step) })
    return (
      <ListRow
        key={step}
        icon={icon}
        title={name}
        trailing={<IconButton icon="close" color="textSecondary" label={t('firstSteps.skip', { name })} onPress={dismissStep} />}
        onPress={target ? () => openTarget(target) : showSuggestedHabits}
      />
    )
  }

  const dismissAll = () => updateSettings({ firstSteps: [] })
  return (
    <Card isList>
      <StackingRow
        leading={<Icon name="sparkles-outline" size={20} color="accent" />}
        trailing={<Button label={t('firstSteps.skipAll')} variant="ghost" isCompact onPress={dismissAll} />}
      >
        <Text role="heading" variant="subheading">{t('firstSteps.title')}</Text>
      </StackingRow>
      <AnimatedRows>{steps.map(renderStep)}</AnimatedRows>
    </Card>
  )
}
