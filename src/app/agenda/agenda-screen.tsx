import type { ScreenProps } from '@/config/routes'
import type { LocalDate } from '@/domain/date'
import { useRoute } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AgendaDayView } from '@/components/agenda/agenda-day-view'
import { AgendaMonthView } from '@/components/agenda/agenda-month-view'
import { AgendaWeekView } from '@/components/agenda/agenda-week-view'
import { DeviceCalendarsSheet } from '@/components/agenda/device-calendars-sheet'
import { TaskEntry } from '@/components/tasks/task-entry'
import { Button, IconButton } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Toolbar } from '@/components/ui/toolbar'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useDialogs } from '@/hooks/use-dialogs'
import { useSelectedDate } from '@/hooks/use-selected-date'
import { useServices } from '@/hooks/use-services'

const VIEW_NAMES = ['month', 'week', 'day'] as const
const DEFAULT_START_HOUR = 9

export function AgendaScreen() {
  const { t } = useTranslation('agenda')
  const navigation = useAppNavigation()
  const { clock } = useServices()
  const { showMenu } = useDialogs()
  const [isChoosingCalendars, setIsChoosingCalendars] = useState(false)
  const [viewName, setViewName] = useState<typeof VIEW_NAMES[number]>('month')
  const [date, setDate] = useSelectedDate(useRoute<ScreenProps<'Agenda'>['route']>().params?.date)
  const isToday = useTodayDate() === date

  function openDay(dayDate: LocalDate) {
    setDate(dayDate)
    setViewName('day')
  }

  function showAgendaMenu() {
    showMenu({
      title: t('areas.agenda'),
      actions: [
        { label: t('areas.tasks'), icon: 'checkbox-outline', onPress: () => navigation.navigate('Tasks') },
        { label: t('calendars.title'), icon: 'calendar-outline', onPress: () => setIsChoosingCalendars(true) },
      ],
    })
  }

  function createEvent() {
    const nextHour = Math.min(23, new Date(clock.getNow()).getHours() + 1)
    navigation.navigate('NewEvent', { date, startMinute: (isToday ? nextHour : DEFAULT_START_HOUR) * 60 })
  }

  return (
    <Screen
      title={t('areas.agenda')}
      isScrollable={false}
      actions={(
        <>
          {!isToday && <Button label={t('dates.today')} variant="ghost" isCompact onPress={() => setDate(null)} />}
          <IconButton icon="ellipsis-horizontal" label={t('actions.moreOptions')} onPress={showAgendaMenu} />
          <IconButton icon="add" label={t('new')} isFilled onPress={createEvent} />
        </>
      )}
      footer={viewName !== 'week' && <TaskEntry dueDate={date} />}
    >
      <Toolbar>
        <SegmentedControl
          label={t('areas.agenda')}
          options={VIEW_NAMES.map(value => ({ value, label: t(`views.${value}`) }))}
          value={viewName}
          onChange={setViewName}
        />
      </Toolbar>
      {viewName === 'month' && <AgendaMonthView date={date} onChangeDate={setDate} />}
      {viewName === 'week' && <AgendaWeekView date={date} onChangeDate={setDate} onOpenDay={openDay} />}
      {viewName === 'day' && <AgendaDayView date={date} onChangeDate={setDate} />}
      {isChoosingCalendars && <DeviceCalendarsSheet onClose={() => setIsChoosingCalendars(false)} />}
    </Screen>
  )
}
