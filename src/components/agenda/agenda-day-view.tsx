import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { LocalDate } from '@/domain/date'
import { range } from 'es-toolkit/math/range'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ChipGroup } from '@/components/ui/chip'
import { convertMinutesToPoints, HOUR_HEIGHT, HourGrid, HourGridBlock } from '@/components/ui/hour-grid'
import { QueryState } from '@/components/ui/query-state'
import { Toolbar } from '@/components/ui/toolbar'
import { Touchable } from '@/components/ui/touchable'
import { layOutTimeline } from '@/domain/agenda/timeline'
import { getMinuteOfDay } from '@/domain/date'
import { useAgendaItemFormatter } from '@/hooks/agenda/use-agenda-item-formatter'
import { useOpenAgendaItem } from '@/hooks/agenda/use-open-agenda-item'
import { useDayAgendaQuery } from '@/hooks/queries/agenda'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useClockValue, useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { AgendaItemChip } from './agenda-item-chip'
import { DeviceCalendarNotice } from './device-calendar-notice'
import { PeriodStepper } from './period-stepper'

const EMPTY_DAY_SCROLL_MINUTE = 8 * 60

const styles = StyleSheet.create({
  hour: { height: HOUR_HEIGHT },
  currentTime: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
})

function CurrentTimeLine() {
  const { colors } = useTheme()
  const top = convertMinutesToPoints(useClockValue(getMinuteOfDay))
  return <View style={[styles.currentTime, { top, backgroundColor: colors.danger }]} />
}

function DayTimeline({ date, items }: { date: LocalDate, items: AgendaItem[] }) {
  const { t } = useTranslation('agenda')
  const openTarget = useOpenTarget()
  const openItem = useOpenAgendaItem()
  const formatItem = useAgendaItemFormatter()
  const { formatMinuteOfDay } = useFormatters()
  const todayDate = useTodayDate()
  const scrollRef = useRef<ScrollView>(null)
  const blocks = layOutTimeline(items)
  const scrollOffset = convertMinutesToPoints(blocks[0]?.startMinute ?? EMPTY_DAY_SCROLL_MINUTE)

  return (
    <ScrollView
      // A new key scrolls again when the day's first item changes.
      key={scrollOffset}
      ref={scrollRef}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ y: scrollOffset, animated: false })}
    >
      <HourGrid startHour={0} endHour={24}>
        {range(24).map(hour => (
          <Touchable
            key={hour}
            aria-label={t('newAt', { time: formatMinuteOfDay(hour * 60) })}
            style={styles.hour}
            onPress={() => openTarget({ name: 'NewEvent', params: { date, startMinute: hour * 60 } })}
          />
        ))}
        {blocks.map(({ item, startMinute, endMinute, columnIndex, columnCount }) => (
          <HourGridBlock
            key={item.id}
            title={item.title}
            detail={formatItem(item)}
            accessibilityLabel={`${item.title}, ${formatItem(item)}`}
            color={item.color}
            offsetMin={startMinute}
            durationMin={endMinute - startMinute}
            columnIndex={columnIndex}
            columnCount={columnCount}
            onPress={() => openItem(item)}
          />
        ))}
        {date === todayDate && <CurrentTimeLine />}
      </HourGrid>
    </ScrollView>
  )
}

export function AgendaDayView({ date, onChangeDate }: { date: LocalDate, onChangeDate: (date: LocalDate) => void }) {
  const { formatDate } = useFormatters()
  const query = useDayAgendaQuery(date)
  const chipItems = query.data?.filter(item => item.time === null || item.checkTarget)

  return (
    <>
      <Toolbar>
        <PeriodStepper period="day" title={formatDate(date, 'long')} date={date} onChangeDate={onChangeDate} />
        <DeviceCalendarNotice dateRange={{ startDate: date, endDate: date }} />
        <ChipGroup isScrollable>{chipItems?.map(item => <AgendaItemChip key={item.id} item={item} />)}</ChipGroup>
      </Toolbar>
      <QueryState query={query} isFullScreen>{items => <DayTimeline date={date} items={items} />}</QueryState>
    </>
  )
}
