import type { PropsWithChildren } from 'react'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AgendaItemRow } from '@/components/agenda/agenda-item-row'
import { MoodPicker } from '@/components/journal/mood-picker'
import { Divider } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { QueryFallback } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { AREA_LINKS } from '@/config/area-links'
import { RADIUS, SPACING } from '@/config/tokens'
import { getTrailingRange } from '@/domain/date'
import { isDoneToday } from '@/domain/habits/habit-status'
import { useIsJournalLocked } from '@/hooks/journal/use-is-journal-locked'
import { useHomeTotalsQuery } from '@/hooks/queries/dashboard'
import { useHabitStatusesQuery } from '@/hooks/queries/habits'
import { useDailyMoodsQuery } from '@/hooks/queries/journal'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'
import { useTheme } from '@/hooks/use-theme'
import { CardMessage } from './dashboard-card'

const MAX_TOMORROW_COUNT = 3

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: SPACING.xs },
  badge: { maxWidth: '100%', paddingVertical: 6, paddingHorizontal: SPACING.md, borderRadius: RADIUS.pill },
  badgeLabel: { flexShrink: 1 },
  rows: { marginLeft: -SPACING.sm },
})

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm">
      <Divider />
      <Text role="heading" variant="bodyBold" style={styles.sectionTitle}>{title}</Text>
      {children}
    </Column>
  )
}

function DoneBadges() {
  const { t } = useTranslation('dashboard')
  const { colors } = useTheme()
  const { formatDuration } = useFormatters()
  const isStudiesHidden = useSetting('isStudiesHidden')
  const totalsQuery = useHomeTotalsQuery()
  const habitsQuery = useHabitStatusesQuery()
  if (!totalsQuery.data || !habitsQuery.data)
    return <QueryFallback query={totalsQuery.data ? habitsQuery : totalsQuery} />

  const { doneTaskCount, doneAssignmentCount, workoutCount, cardioTime, studyTime } = totalsQuery.data.today
  const amounts = [
    { area: 'tasks', amount: doneTaskCount },
    { area: 'school', amount: isStudiesHidden ? 0 : doneAssignmentCount },
    { area: 'habits', amount: habitsQuery.data.filter(isDoneToday).length },
    { area: 'gym', amount: workoutCount },
    { area: 'cardio', amount: cardioTime },
    { area: 'study', amount: isStudiesHidden ? 0 : studyTime },
  ] as const
  const doneAmounts = amounts.filter(({ amount }) => amount > 0)
  return doneAmounts.length > 0 && (
    <Section title={t('evening.done')}>
      <Row isWrapping>
        {doneAmounts.map(({ area, amount }) => (
          <Row key={area} gap="xs" style={[styles.badge, { backgroundColor: colors.successTint }]}>
            <Icon name={AREA_LINKS[area].icon} size={16} color="success" />
            <Text variant="smallBold" color="success" style={styles.badgeLabel}>
              {area === 'cardio' || area === 'study'
                ? t(`evening.durations.${area}`, { duration: formatDuration(amount) })
                : t(`evening.counts.${area}`, { count: amount })}
            </Text>
          </Row>
        ))}
      </Row>
    </Section>
  )
}

function MoodQuestion() {
  const { t } = useTranslation('dashboard')
  const navigation = useAppNavigation()
  const todayDate = useTodayDate()
  // The range of the Mood card, so that both share one query.
  const { data: days } = useDailyMoodsQuery(getTrailingRange(todayDate, 7))
  return days?.every(day => day.date !== todayDate) && (
    <Section title={t('evening.moodQuestion')}>
      <MoodPicker value={null} onChange={mood => navigation.navigate('JournalEditor', { entryId: null, mood })} />
    </Section>
  )
}

/** Timed items sort first, so that the earliest start is within `MAX_TOMORROW_COUNT`. */
function TomorrowPreview({ items }: { items: AgendaItem[] }) {
  const { t } = useTranslation('dashboard')
  const orderedItems = [...items.filter(item => item.time), ...items.filter(item => !item.time)]
  if (items.length === 0)
    return <CardMessage>{t('evening.nothingTomorrow')}</CardMessage>
  return (
    <>
      <Column style={styles.rows}>
        {orderedItems.slice(0, MAX_TOMORROW_COUNT).map(item => <AgendaItemRow key={item.id} item={item} />)}
      </Column>
      {items.length > MAX_TOMORROW_COUNT && (
        <CardMessage>{t('moreCount', { count: items.length - MAX_TOMORROW_COUNT })}</CardMessage>
      )}
    </>
  )
}

export function EveningSummary({ tomorrowItems }: { tomorrowItems: AgendaItem[] }) {
  const { t } = useTranslation('dashboard')
  const isJournalLocked = useIsJournalLocked()
  return (
    <Column gap="lg">
      <DoneBadges />
      {!isJournalLocked && <MoodQuestion />}
      <Section title={t('dates.tomorrow')}><TomorrowPreview items={tomorrowItems} /></Section>
    </Column>
  )
}
