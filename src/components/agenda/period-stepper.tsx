import type { LocalDate } from '@/domain/date'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { addDaysToDate } from '@/domain/date'

const PERIODS = {
  day: { dayCount: 1, previousKey: 'previousDay', nextKey: 'nextDay' },
  week: { dayCount: 7, previousKey: 'previousWeek', nextKey: 'nextWeek' },
} as const

interface PeriodStepperProps {
  period: keyof typeof PERIODS
  title: string
  date: LocalDate
  onChangeDate: (date: LocalDate) => void
}

export function PeriodStepper({ period, title, date, onChangeDate }: PeriodStepperProps) {
  const { t } = useTranslation('agenda')
  const { dayCount, previousKey, nextKey } = PERIODS[period]
  const moveDate = (dayOffset: number) => onChangeDate(addDaysToDate(date, dayOffset))
  return (
    <Row>
      <IconButton icon="chevron-back" label={t(previousKey)} isRepeatable onPress={() => moveDate(-dayCount)} />
      <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.3} isCentered isFlexible>{title}</Text>
      <IconButton icon="chevron-forward" label={t(nextKey)} isRepeatable onPress={() => moveDate(dayCount)} />
    </Row>
  )
}
