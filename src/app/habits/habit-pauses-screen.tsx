import type { HabitPause } from '@/domain/habits/habit'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DateField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { addDaysToDate, countDaysBetween } from '@/domain/date'
import { createHabitPauseSchema } from '@/domain/habits/habit-form'
import { useDeleteHabitPauseMutation, useHabitPausesQuery, useSaveHabitPauseMutation } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'
import { showUndoToast } from '@/lib/toast'

function PauseSheet({ pause: { id, ...defaultValues }, onClose }: { pause: HabitPause, onClose: () => void }) {
  const { t } = useTranslation('habits')
  const saveHabitPauseMutation = useSaveHabitPauseMutation()
  const form = useForm({ resolver: zodResolver(createHabitPauseSchema(useFieldSchemas())), defaultValues })

  return (
    <FormSheet
      title={t('pause.action')}
      form={form}
      onSubmit={dateRange => saveHabitPauseMutation.mutateAsync({ id, ...dateRange })}
      onClose={onClose}
    >
      <Text variant="small" color="textSecondary">{t('pause.explanation')}</Text>
      <DateField control={form.control} name="startDate" label={t('pause.startDate')} />
      <DateField control={form.control} name="endDate" label={t('pause.endDate')} />
    </FormSheet>
  )
}

export function HabitPausesScreen() {
  const { t } = useTranslation('habits')
  const { generateId } = useServices()
  const { formatDate } = useFormatters()
  const todayDate = useTodayDate()
  const query = useHabitPausesQuery()
  const saveHabitPauseMutation = useSaveHabitPauseMutation()
  const deleteHabitPauseMutation = useDeleteHabitPauseMutation()
  const [editedPause, setEditedPause] = useState<HabitPause | null>(null)
  const createPause = () => setEditedPause({ id: generateId(), startDate: todayDate, endDate: addDaysToDate(todayDate, 6) })
  const formatPause = (pause: HabitPause) => `${formatDate(pause.startDate, 'short')} – ${formatDate(pause.endDate)}`

  function deletePause(pause: HabitPause) {
    deleteHabitPauseMutation.mutate(pause.id, {
      onSuccess: () => showUndoToast(t('pause.deleted'), () => saveHabitPauseMutation.mutate(pause)),
    })
  }

  return (
    <Screen
      title={t('pause.title')}
      isScrollable={false}
      actions={<IconButton icon="add" label={t('pause.new')} isFilled onPress={createPause} />}
    >
      <List
        query={query}
        renderItem={pause => (
          <Card isList>
            <ListRow
              title={formatPause(pause)}
              subtitle={t('streaks.daily', { count: countDaysBetween(pause.startDate, pause.endDate) + 1 })}
              trailing={(
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  label={t('actions.removeNamed', { name: formatPause(pause) })}
                  onPress={() => deletePause(pause)}
                />
              )}
              onPress={() => setEditedPause(pause)}
            />
          </Card>
        )}
        emptyState={(
          <EmptyState
            icon="pause-circle-outline"
            title={t('pause.emptyTitle')}
            message={t('pause.explanation')}
            action={{ label: t('pause.action'), onPress: createPause }}
          />
        )}
      />
      {editedPause && <PauseSheet pause={editedPause} onClose={() => setEditedPause(null)} />}
    </Screen>
  )
}
