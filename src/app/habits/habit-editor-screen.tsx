import type { ScreenProps } from '@/config/routes'
import { useTranslation } from 'react-i18next'
import { HabitForm } from '@/components/habits/habit-form'
import { QueryScreen } from '@/components/ui/query-state'
import { createDefaultHabit } from '@/domain/habits/habit-form'
import { useHabitStatusQuery } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { useGeneratedId } from '@/hooks/use-generated-id'

function NewHabitForm() {
  return <HabitForm habit={createDefaultHabit(useGeneratedId(), useTodayDate())} isNew />
}

function ExistingHabitForm({ habitId }: { habitId: string }) {
  const { t } = useTranslation('habits')
  const query = useHabitStatusQuery(habitId)
  return <QueryScreen title={t('edit')} query={query}>{({ habit }) => <HabitForm habit={habit} />}</QueryScreen>
}

export function HabitEditorScreen({ route }: ScreenProps<'HabitEditor'>) {
  return route.params ? <ExistingHabitForm habitId={route.params.habitId} /> : <NewHabitForm />
}
