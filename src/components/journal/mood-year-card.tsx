import type { LocalDate } from '@/domain/date'
import { compact } from 'es-toolkit/array/compact'
import { mean } from 'es-toolkit/math/mean'
import { range } from 'es-toolkit/math/range'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { getMonthRange, listDates, toLocalDate } from '@/domain/date'
import { MOOD_SWATCHES, MOODS, roundMood } from '@/domain/journal/journal-entry'
import { useDailyMoodsQuery } from '@/hooks/queries/journal'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { MoodFace } from './mood-face'

const MAX_MONTH_DAY_COUNT = 31

const styles = StyleSheet.create({
  monthName: { width: 36 },
  days: { flex: 1, flexDirection: 'row' },
  day: { width: `${100 / MAX_MONTH_DAY_COUNT}%`, height: 16, borderWidth: 1, borderRadius: 3 },
})

function MonthRow({ monthDate, moodByDate }: { monthDate: LocalDate, moodByDate: Map<LocalDate, number> }) {
  const { t } = useTranslation('journal')
  const { colors, swatches } = useTheme()
  const { formatDate } = useFormatters()
  const days = listDates(getMonthRange(monthDate)).map(date => ({ date, averageMood: moodByDate.get(date) }))
  const averageMoods = compact(days.map(day => day.averageMood))
  const summary = averageMoods.length === 0
    ? t('year.emptyMonth')
    : `${t(`moods.${roundMood(mean(averageMoods))}`)}, ${t('trends.dayCount', { count: averageMoods.length })}`

  return (
    <Row accessible role="img" aria-label={`${formatDate(monthDate, 'month')}: ${summary}`} gap="xs">
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.monthName}>
        {formatDate(monthDate, 'monthShort')}
      </Text>
      <View style={styles.days}>
        {days.map(({ date, averageMood }) => {
          const backgroundColor = averageMood ? swatches[MOOD_SWATCHES[roundMood(averageMood)]] : colors.fill
          return <View key={date} style={[styles.day, { backgroundColor, borderColor: colors.surface }]} />
        })}
      </View>
    </Row>
  )
}

/** A calendar year with a row per month, in which each day has the colour of its average mood. */
export function MoodYearCard() {
  const { t } = useTranslation('journal')
  const currentYear = Number(useTodayDate().slice(0, 4))
  const [year, setYear] = useState(currentYear)
  const query = useDailyMoodsQuery({ startDate: `${year}-01-01`, endDate: `${year}-12-31` })
  const moodByDate = new Map(query.data?.map(day => [day.date, day.averageMood]))
  const monthDates = range(12).map(monthIndex => toLocalDate(new Date(year, monthIndex)))

  return (
    <Card>
      <Row>
        <IconButton icon="chevron-back" label={t('year.previous')} isRepeatable onPress={() => setYear(year - 1)} />
        <Text role="heading" variant="subheading" isCentered isFlexible>{t('year.title', { year })}</Text>
        <IconButton
          icon="chevron-forward"
          label={t('year.next')}
          isDisabled={year >= currentYear}
          isRepeatable
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <QueryState query={query}>
        {() => <Column>{monthDates.map(date => <MonthRow key={date} monthDate={date} moodByDate={moodByDate} />)}</Column>}
      </QueryState>
      <Row justify="center">{MOODS.map(mood => <MoodFace key={mood} mood={mood} size={22} />)}</Row>
    </Card>
  )
}
