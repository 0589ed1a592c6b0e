import type { StoredRoutine } from '@/domain/gym/routine'
import { useTranslation } from 'react-i18next'
import { ShareButton } from '@/components/feed/share-button'
import { ExercisePreview } from '@/components/gym/exercise-preview'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { listWeekdays, toLocalDate } from '@/domain/date'
import { createUniqueName } from '@/domain/names'
import { useSubjectDeletionConfirmation } from '@/hooks/feed/use-subject-deletion-confirmation'
import { useDeleteRoutineMutation, useRoutinesQuery, useSaveRoutineMutation } from '@/hooks/queries/routines'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useDialogs } from '@/hooks/use-dialogs'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'
import { useWeekStartsOn } from '@/hooks/use-settings'

interface RoutineCardProps {
  routine: StoredRoutine
  isNext: boolean
  /** The active workout was started from `routine`. */
  isActive: boolean
  onStart: () => void
}

function RoutineStatus({ routine: { weekdays, lastDoneAt }, isNext }: Pick<RoutineCardProps, 'routine' | 'isNext'>) {
  const { t } = useTranslation('gym')
  const { formatWeekday, formatRelativeDate } = useFormatters()
  const todayDate = useTodayDate()
  const scheduleText = listWeekdays(useWeekStartsOn())
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => formatWeekday(weekday, 'weekdayShort'))
    .join(', ')
  const lastDoneText = lastDoneAt === null
    ? t('routine.neverDone')
    : t('routine.lastDone', { date: formatRelativeDate(toLocalDate(lastDoneAt), todayDate) })
  return (
    <Row isWrapping style={{ rowGap: 0, paddingBottom: SPACING.sm }}>
      {isNext && <Text variant="smallBold" color="accent">{t('routine.nextUp')}</Text>}
      {scheduleText !== '' && (
        <Row gap="xs" style={{ flexShrink: 1 }}>
          <Icon name="calendar-outline" size={14} />
          <Text variant="smallBold" style={{ flexShrink: 1 }}>{scheduleText}</Text>
        </Row>
      )}
      <Text variant="small">{lastDoneText}</Text>
    </Row>
  )
}

export function RoutineCard({ routine, isNext, isActive, onStart }: RoutineCardProps) {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { generateId } = useServices()
  const { showMenu } = useDialogs()
  const confirmDelete = useSubjectDeletionConfirmation(routine.id)
  const { data: routines = [] } = useRoutinesQuery()
  const saveRoutineMutation = useSaveRoutineMutation()
  const deleteRoutineMutation = useDeleteRoutineMutation()
  const { id: routineId, name } = routine

  function duplicateRoutine() {
    saveRoutineMutation.mutate({ ...routine, id: generateId(), name: createUniqueName(name, routines, t('routine.copySuffix')) })
  }

  async function requestDeletion() {
    if (await confirmDelete(name, t('routine.deleteMessage')))
      deleteRoutineMutation.mutate(routineId)
  }

  function showRoutineMenu() {
    const openEditor = () => navigation.navigate('RoutineEditor', { routineId })
    showMenu({
      title: name,
      actions: [
        { label: t('actions.edit'), icon: 'create-outline', onPress: openEditor },
        { label: t('routine.duplicate'), icon: 'copy-outline', onPress: duplicateRoutine },
        { label: t('actions.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
      ],
    })
  }

  return (
    <Card style={{ paddingTop: SPACING.sm }}>
      <Column>
        <Row gap="xs">
          <Text variant="subheading" isFlexible>{name}</Text>
          <ShareButton subject={{ kind: 'routine', id: routineId }} name={name} />
          <IconButton icon="ellipsis-horizontal" label={t('actions.optionsFor', { name })} onPress={showRoutineMenu} />
        </Row>
        <RoutineStatus routine={routine} isNext={isNext} />
        <ExercisePreview exercises={routine.items.map(item => ({ name: item.exerciseName, setCount: item.setCount }))} />
      </Column>
      <Button
        label={t(isActive ? 'routine.resume' : 'routine.start')}
        accessibilityLabel={t(isActive ? 'start.resume' : 'routine.startNamed', { name })}
        variant={isNext ? 'primary' : 'secondary'}
        onPress={onStart}
      />
    </Card>
  )
}
