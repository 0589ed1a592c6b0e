import type { AgendaItem } from '@/domain/agenda/agenda-item'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AgendaItemRow } from '@/components/agenda/agenda-item-row'
import { AnimatedRows } from '@/components/ui/animated-rows'
import { Button } from '@/components/ui/button'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACING } from '@/config/tokens'
import { collapseDayItems, findNextItem, isItemInProgress } from '@/domain/dashboard/day-schedule'
import { getMinuteOfDay } from '@/domain/date'
import { useStartWorkout } from '@/hooks/gym/use-start-workout'
import { useActiveWorkoutQuery } from '@/hooks/queries/workouts'
import { useClockValue } from '@/hooks/use-clock'
import { useFontScale } from '@/hooks/use-font-scale'
import { useTheme } from '@/hooks/use-theme'
import { CardMessage } from './dashboard-card'

type Marker = 'now' | 'next' | null

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm, paddingRight: SPACING.sm, borderRadius: RADIUS.md },
  marker: { paddingHorizontal: SPACING.xs },
})

function StartRoutineButton({ routineId, name }: { routineId: string, name: string }) {
  const { t } = useTranslation('dashboard')
  const startWorkout = useStartWorkout()
  const isActive = useActiveWorkoutQuery().data?.routineId === routineId
  const label = t(isActive ? 'today.resume' : 'today.start')
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${name}`}
      isCompact
      onPress={() => startWorkout({ kind: 'routine', routineId })}
    />
  )
}

function ScheduleRow({ item, marker }: { item: AgendaItem, marker: Marker }) {
  const { t } = useTranslation('dashboard')
  const { colors } = useTheme()
  const markerColor = marker === 'now' ? 'success' : 'accent'
  const trailing = item.routineId !== undefined && !item.isDone
    ? <StartRoutineButton routineId={item.routineId} name={item.title} />
    : marker && <Text variant="smallBold" color={markerColor} style={styles.marker}>{t(`today.${marker}`)}</Text>
  return (
    <Column style={[styles.row, marker === 'next' && { backgroundColor: colors.accentTint }]}>
      <AgendaItemRow item={item} trailing={trailing} />
    </Column>
  )
}

/** Today's `items`, with those in progress and the next one marked. */
export function DaySchedule({ items }: { items: readonly AgendaItem[] }) {
  const { t } = useTranslation('dashboard')
  const minuteOfDay = useClockValue(getMinuteOfDay)
  const { isLargeText } = useFontScale()
  const [isExpanded, setIsExpanded] = useState(false)
  const collapsedItems = collapseDayItems(items, minuteOfDay)
  const omittedCount = items.length - collapsedItems.length
  const nextItem = findNextItem(items, minuteOfDay)

  function getMarker(item: AgendaItem): Marker {
    if (isItemInProgress(item, minuteOfDay))
      return 'now'
    return item === nextItem ? 'next' : null
  }

  if (items.length === 0)
    return <CardMessage>{t('empty.agenda')}</CardMessage>
  return (
    <Column>
      <AnimatedRows gap={isLargeText ? 'lg' : undefined}>
        {(isExpanded ? items : collapsedItems).map(item => <ScheduleRow key={item.id} item={item} marker={getMarker(item)} />)}
      </AnimatedRows>
      {omittedCount > 0 && (
        <Button
          label={isExpanded ? t('today.showLess') : t('today.showMore', { count: omittedCount })}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="ghost"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  )
}
