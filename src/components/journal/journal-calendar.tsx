import type { DayMark } from '@/components/ui/month-calendar'
import type { Mood } from '@/domain/journal/journal-entry'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { List } from '@/components/ui/list'
import { MonthCalendar } from '@/components/ui/month-calendar'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { getMonthRange } from '@/domain/date'
import { MOOD_SWATCHES, roundMood } from '@/domain/journal/journal-entry'
import { useDailyMoodsQuery, useJournalDayQuery } from '@/hooks/queries/journal'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useSelectedDate } from '@/hooks/use-selected-date'
import { useTheme } from '@/hooks/use-theme'
import { JournalEntryCard } from './journal-entry-card'

/** A month coloured by each day's average mood, above the entries of the selected day. */
export function JournalCalendar() {
  const { t } = useTranslation('journal')
  const navigation = useAppNavigation()
  const { swatches } = useTheme()
  const { formatRelativeDate } = useFormatters()
  const todayDate = useTodayDate()
  const [date, setDate] = useSelectedDate()
  const { data: dailyMoods = [] } = useDailyMoodsQuery(getMonthRange(date))
  const entriesQuery = useJournalDayQuery(date)
  const createMark = (mood: Mood): DayMark => ({ label: t(`moods.${mood}`), fillColor: swatches[MOOD_SWATCHES[mood]] })

  return (
    <List
      query={entriesQuery}
      header={(
        <>
          <Card>
            <MonthCalendar
              monthDate={date}
              selectedDate={date}
              maxDate={todayDate}
              marks={Object.fromEntries(dailyMoods.map(day => [day.date, createMark(roundMood(day.averageMood))]))}
              onChangeMonth={setDate}
              onSelectDate={setDate}
            />
          </Card>
          <SectionHeader title={formatRelativeDate(date, todayDate)}>
            <Chip
              icon="add"
              label={t('addToDay')}
              onPress={() => navigation.navigate('JournalEditor', { entryId: null, date })}
            />
          </SectionHeader>
        </>
      )}
      renderItem={entry => <JournalEntryCard entry={entry} />}
      emptyState={<Text color="textSecondary">{t('emptyDay')}</Text>}
    />
  )
}
