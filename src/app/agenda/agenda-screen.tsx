import type { ScreenProps } from '@/config/routes'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AgendaDayView } from '@/components/agenda/agenda-day-view'
import { AgendaMonthView } from '@/components/agenda/agenda-month-view'
import { Button, IconButton } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Toolbar } from '@/components/ui/toolbar'
import { useTodayDate } from '@/hooks/use-clock'
import { useSelectedDate } from '@/hooks/use-selected-date'
import { useServices } from '@/hooks/use-services'

const VIEW_NAMES = ['month', 'day'] as const
const DEFAULT_START_HOUR = 9

export function AgendaScreen({ navigation }: ScreenProps<'Agenda'>) {
  const { t } = useTranslation('agenda')
  const { clock } = useServices()
  const [viewName, setViewName] = useState<typeof VIEW_NAMES[number]>('month')
  const [date, setDate] = useSelectedDate()
  const isToday = useTodayDate() === date
  const AgendaView = viewName === 'month' ? AgendaMonthView : AgendaDayView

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
          <IconButton icon="add" label={t('new')} isFilled onPress={createEvent} />
        </>
      )}
    >
      <Toolbar>
        <SegmentedControl
          label={t('areas.agenda')}
          options={VIEW_NAMES.map(value => ({ value, label: t(`views.${value}`) }))}
          value={viewName}
          onChange={setViewName}
        />
      </Toolbar>
      <AgendaView date={date} onChangeDate={setDate} />
    </Screen>
  )
}
