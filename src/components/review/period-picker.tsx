import type { DateRange, LocalDate } from '@/domain/date'
import type { ReviewPeriod } from '@/domain/review/review-period'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { addDaysToDate } from '@/domain/date'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

/** Names the period and the dates that it is compared with, between buttons for the adjacent periods. */
export function PeriodPicker({ period, onChangeDate }: { period: ReviewPeriod, onChangeDate: (date: LocalDate) => void }) {
  const { t } = useTranslation('review')
  const { formatDate } = useFormatters()
  const todayDate = useTodayDate()
  const { unit, calendarRange } = period

  function formatRange({ startDate, endDate }: DateRange) {
    const endText = formatDate(endDate, endDate.slice(0, 4) === todayDate.slice(0, 4) ? 'short' : 'medium')
    return startDate === endDate ? endText : `${formatDate(startDate, 'short')} – ${endText}`
  }

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t(`previous.${unit}`)}
        isRepeatable
        onPress={() => onChangeDate(addDaysToDate(calendarRange.startDate, -1))}
      />
      <Column isFlexible>
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.5} isCentered>
          {unit === 'week' ? formatRange(calendarRange) : formatDate(calendarRange.startDate, 'month')}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('comparedWith', { dates: formatRange(period.previous) })}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t(`next.${unit}`)}
        isRepeatable
        isDisabled={calendarRange.endDate >= todayDate}
        onPress={() => onChangeDate(addDaysToDate(calendarRange.endDate, 1))}
      />
    </Row>
  )
}
