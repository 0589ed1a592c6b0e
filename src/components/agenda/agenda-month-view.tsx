import type { DayMark } from '@/components/ui/month-calendar'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { LocalDate } from '@/domain/date'
import { partition } from 'es-toolkit/array/partition'
import { mapValues } from 'es-toolkit/object/mapValues'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { List } from '@/components/ui/list'
import { MonthCalendar } from '@/components/ui/month-calendar'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { getMonthRange } from '@/domain/date'
import { useAgendaQuery } from '@/hooks/queries/agenda'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { AgendaItemRow } from './agenda-item-row'
import { DeviceCalendarNotice } from './device-calendar-notice'

export function AgendaMonthView({ date, onChangeDate }: { date: LocalDate, onChangeDate: (date: LocalDate) => void }) {
  const { t } = useTranslation('agenda')
  const { colors, swatches } = useTheme()
  const { formatRelativeDate } = useFormatters()
  const todayDate = useTodayDate()
  const { data: itemsByDate, error } = useAgendaQuery(getMonthRange(date))

  /** Classes recur every week, so they share one grey dot and leave the colours to everything else. */
  function createMark(items: AgendaItem[]): DayMark {
    const [classes, otherItems] = partition(items, item => item.kind === 'class')
    const dotColors = otherItems.map(item => swatches[item.color])
    return {
      label: t('itemCount', { count: items.length }),
      dotColors: classes.length > 0 ? [...dotColors, colors.outline] : dotColors,
    }
  }

  return (
    <List
      query={{ data: itemsByDate && (itemsByDate[date] ?? []), error }}
      gap={SPACING.sm}
      header={(
        <>
          <Card>
            <MonthCalendar
              monthDate={date}
              selectedDate={date}
              marks={mapValues(itemsByDate ?? {}, createMark)}
              onChangeMonth={onChangeDate}
              onSelectDate={onChangeDate}
            />
          </Card>
          <DeviceCalendarNotice dateRange={getMonthRange(date)} />
          <Text role="heading" variant="heading">{formatRelativeDate(date, todayDate)}</Text>
        </>
      )}
      renderItem={item => <Card isList><AgendaItemRow item={item} /></Card>}
      emptyState={<Text color="textSecondary">{t('emptyDay')}</Text>}
    />
  )
}
