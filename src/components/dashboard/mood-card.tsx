import type { LocalDate } from '@/domain/date'
import { useTranslation } from 'react-i18next'
import { MoodFace } from '@/components/journal/mood-face'
import { MoodPicker } from '@/components/journal/mood-picker'
import { IconBadge } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { getTrailingRange, listDates } from '@/domain/date'
import { roundMood } from '@/domain/journal/journal-entry'
import { useIsJournalLocked } from '@/hooks/journal/use-is-journal-locked'
import { useDailyMoodsQuery } from '@/hooks/queries/journal'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { CardMessage, DashboardCard } from './dashboard-card'

const FACE_SIZE = 34

function DayMood({ date, averageMood }: { date: LocalDate, averageMood?: number }) {
  const { t } = useTranslation('journal')
  const { formatDate } = useFormatters()
  const mood = averageMood === undefined ? null : roundMood(averageMood)
  const label = `${formatDate(date, 'long')}: ${t(mood ? `moods.${mood}` : 'notSet')}`
  return (
    <Column accessible aria-label={label} align="center" gap="xs">
      {mood ? <MoodFace mood={mood} size={FACE_SIZE} /> : <IconBadge name="remove" size={FACE_SIZE} />}
      <Text variant="caption" color="textSecondary">{formatDate(date, 'weekdayNarrow')}</Text>
    </Column>
  )
}

/** Asks for today's mood, and shows the last seven days once it is logged. */
function RecentMoods() {
  const { t } = useTranslation('dashboard')
  const navigation = useAppNavigation()
  const todayDate = useTodayDate()
  const range = getTrailingRange(todayDate, 7)
  const query = useDailyMoodsQuery(range)
  return (
    <QueryState query={query}>
      {days => days.some(day => day.date === todayDate)
        ? (
            <Row justify="space-between">
              {listDates(range).map(date => (
                <DayMood key={date} date={date} averageMood={days.find(day => day.date === date)?.averageMood} />
              ))}
            </Row>
          )
        : (
            <>
              <CardMessage>{t('empty.mood')}</CardMessage>
              <MoodPicker value={null} onChange={mood => navigation.navigate('JournalEditor', { entryId: null, mood })} />
            </>
          )}
    </QueryState>
  )
}

export function MoodCard() {
  const { t } = useTranslation('journal')
  const isLocked = useIsJournalLocked()
  return <DashboardCard type="mood">{isLocked ? <CardMessage>{t('lock.title')}</CardMessage> : <RecentMoods />}</DashboardCard>
}
