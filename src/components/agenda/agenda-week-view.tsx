import type { LayoutChangeEvent } from 'react-native'
import type { AgendaItem, AgendaItemsByDate } from '@/domain/agenda/agenda-item'
import type { DateRange, LocalDate } from '@/domain/date'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { Toolbar } from '@/components/ui/toolbar'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE, SPACING } from '@/config/tokens'
import { getWeekRange, listDates } from '@/domain/date'
import { useAgendaQuery } from '@/hooks/queries/agenda'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useWeekStartsOn } from '@/hooks/use-settings'
import { AgendaItemRow } from './agenda-item-row'
import { DeviceCalendarNotice } from './device-calendar-notice'
import { PeriodStepper } from './period-stepper'

interface AgendaWeekViewProps {
  date: LocalDate
  onChangeDate: (date: LocalDate) => void
  onOpenDay: (date: LocalDate) => void
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
})

function DayCard({ date, items, onOpen }: { date: LocalDate, items: readonly AgendaItem[], onOpen: () => void }) {
  const { t } = useTranslation('agenda')
  const { formatDate } = useFormatters()
  const isToday = useTodayDate() === date
  const dateText = formatDate(date, 'weekdayAndDate')

  return (
    <Card isList>
      <Touchable aria-label={`${formatDate(date, 'long')}, ${t('itemCount', { count: items.length })}`} onPress={onOpen}>
        <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
          <Text variant="smallBold" color={isToday ? 'accent' : 'textSecondary'} isFlexible>
            {isToday ? `${t('dates.today')} · ${dateText}` : dateText}
          </Text>
          {items.length === 0 && <Text variant="small" color="textSecondary">{t('freeDay')}</Text>}
          <Icon name="time-outline" size={18} color="textSecondary" />
        </Row>
      </Touchable>
      {items.map(item => <AgendaItemRow key={item.id} item={item} />)}
    </Card>
  )
}

interface WeekDaysProps extends Pick<AgendaWeekViewProps, 'onOpenDay'> {
  week: DateRange
  itemsByDate: AgendaItemsByDate
}

/** Keeps today's card at the top, while earlier days load, until the user touches the list. */
function WeekDays({ week, itemsByDate, onOpenDay }: WeekDaysProps) {
  const todayDate = useTodayDate()
  const scrollRef = useRef<ScrollView>(null)
  const [isTouched, setIsTouched] = useState(false)
  const [todayOffset, setTodayOffset] = useState(0)
  const measureToday = (event: LayoutChangeEvent) => setTodayOffset(event.nativeEvent.layout.y - SPACING.sm)

  useEffect(() => {
    if (!isTouched)
      scrollRef.current?.scrollTo({ y: todayOffset, animated: false })
  }, [isTouched, todayOffset])

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={styles.content} onTouchStart={() => setIsTouched(true)}>
      {listDates(week).map(date => (
        <View key={date} onLayout={date === todayDate ? measureToday : undefined}>
          <DayCard date={date} items={itemsByDate[date] ?? []} onOpen={() => onOpenDay(date)} />
        </View>
      ))}
    </ScrollView>
  )
}

export function AgendaWeekView({ date, onChangeDate, onOpenDay }: AgendaWeekViewProps) {
  const { formatDate } = useFormatters()
  const week = getWeekRange(date, useWeekStartsOn())
  const query = useAgendaQuery(week)
  const title = `${formatDate(week.startDate, 'short')} – ${formatDate(week.endDate)}`

  return (
    <>
      <Toolbar>
        <PeriodStepper period="week" title={title} date={date} onChangeDate={onChangeDate} />
        <DeviceCalendarNotice dateRange={week} />
      </Toolbar>
      <QueryState query={query} isFullScreen>
        {itemsByDate => <WeekDays key={week.startDate} week={week} itemsByDate={itemsByDate} onOpenDay={onOpenDay} />}
      </QueryState>
    </>
  )
}
