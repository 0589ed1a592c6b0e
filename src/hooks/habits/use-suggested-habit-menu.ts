import type { StoredHabit } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'
import { createDefaultHabit } from '@/domain/habits/habit-form'
import { useSaveHabitMutation } from '@/hooks/queries/habits'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useDialogs } from '@/hooks/use-dialogs'
import { useServices } from '@/hooks/use-services'
import { showToast } from '@/lib/toast'

const SUGGESTED_HABITS = [
  { key: 'water', values: { icon: 'water', color: 'blue', targetCount: 8 } },
  { key: 'read', values: { icon: 'book', color: 'purple', targetCount: 20, step: 5 } },
  { key: 'walk', values: { icon: 'walk', color: 'green' } },
  { key: 'train', values: { icon: 'barbell', color: 'orange', period: 'weekly', targetCount: 3, linkedActivity: 'workout' } },
] as const satisfies { key: string, values: Partial<StoredHabit> }[]

/** Returns a function that offers a few habits, each of which one tap adds. */
export function useSuggestedHabitMenu() {
  const { t } = useTranslation('dashboard')
  const navigation = useAppNavigation()
  const { showMenu } = useDialogs()
  const { generateId } = useServices()
  const todayDate = useTodayDate()
  const saveHabitMutation = useSaveHabitMutation()

  function addHabit({ key, values }: typeof SUGGESTED_HABITS[number]) {
    const name = t(`suggestedHabits.${key}.name`)
    const unit = key === 'water' || key === 'read' ? t(`suggestedHabits.${key}.unit`) : ''
    saveHabitMutation.mutate(
      { ...createDefaultHabit(generateId(), todayDate), ...values, name, unit },
      { onSuccess: () => showToast(t('suggestedHabits.added', { name })) },
    )
  }

  return () => showMenu({
    title: t('firstSteps.habit'),
    actions: [
      ...SUGGESTED_HABITS.map(suggestion => ({
        label: t(`suggestedHabits.${suggestion.key}.label`),
        icon: `${suggestion.values.icon}-outline` as const,
        onPress: () => addHabit(suggestion),
      })),
      { label: t('suggestedHabits.custom'), icon: 'add', onPress: () => navigation.navigate('HabitEditor') },
    ],
  })
}
