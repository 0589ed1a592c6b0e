import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { LocalDate } from '@/domain/date'
import { range } from 'es-toolkit/math/range'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { convertMinutesToPoints, HOUR_HEIGHT, HourGrid, HourGridBlock } from '@/components/ui/hour-grid'
import { Row } from '@/components/ui/layout'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { Toolbar } from '@/components/ui/toolbar'
import { Touchable } from '@/components/ui/touchable'
import { layOutTimeline } from '@/domain/agenda/timeline'
import { addDaysToDate, getMinuteOfDay } from '@/domain/date'
import { useAgendaItemFormatter } from '@/hooks/agenda/use-agenda-item-formatter'
import { useDayAgendaQuery } from '@/hooks/queries/agenda'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useClockValue, useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'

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
            onPress={() => openTarget(item.target)}
          />
        ))}
        {date === todayDate && <CurrentTimeLine />}
      </HourGrid>
    </ScrollView>
  )
}

export function AgendaDayView({ date, onChangeDate }: { date: LocalDate, onChangeDate: (date: LocalDate) => void }) {
  const { t } = useTranslation('agenda')
  const openTarget = useOpenTarget()
  const formatItem = useAgendaItemFormatter()
  const { formatDate } = useFormatters()
  const query = useDayAgendaQuery(date)

  return (
    <>
      <Toolbar>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t('previousDay')}
            isRepeatable
            onPress={() => onChangeDate(addDaysToDate(date, -1))}
          />
          <Text role="heading" variant="subheading" isCentered isFlexible>{formatDate(date, 'long')}</Text>
          <IconButton
            icon="chevron-forward"
            label={t('nextDay')}
            isRepeatable
            onPress={() => onChangeDate(addDaysToDate(date, 1))}
          />
        </Row>
        <ChipGroup isScrollable>
          {query.data?.filter(item => item.time === null).map(item => (
            <Chip
              key={item.id}
              icon={item.kind === 'goal' ? 'flag-outline' : 'sunny-outline'}
              label={item.title}
              accessibilityLabel={`${item.title}, ${formatItem(item)}`}
              onPress={() => openTarget(item.target)}
            />
          ))}
        </ChipGroup>
      </Toolbar>
      <QueryState query={query}>{items => <DayTimeline date={date} items={items} />}</QueryState>
    </>
  )
}
