import type { IconName } from '@/config/icon-name'
import type { SearchKind, SearchResult, TextSegment } from '@/domain/search/search-result'
import { compact } from 'es-toolkit/array/compact'
import { Text as NativeText, StyleSheet } from 'react-native'
import { IconBadge } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { AREA_LINKS } from '@/config/area-links'
import { SPACING } from '@/config/tokens'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'

const ICON_BY_KIND: Record<SearchKind, IconName> = {
  note: AREA_LINKS.notes.icon,
  journalEntry: AREA_LINKS.journal.icon,
  task: AREA_LINKS.tasks.icon,
  event: AREA_LINKS.agenda.icon,
  exam: AREA_LINKS.school.icon,
  assignment: 'create-outline',
  habit: AREA_LINKS.habits.icon,
  goal: AREA_LINKS.goals.icon,
  trip: AREA_LINKS.trips.icon,
  expense: 'wallet-outline',
  workout: AREA_LINKS.gym.icon,
  exercise: 'body-outline',
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
})

function joinSegments(segments: TextSegment[]): string {
  return segments.map(segment => segment.text).join('')
}

function HighlightedText({ segments }: { segments: TextSegment[] }) {
  const { colors } = useTheme()
  // Another font weight would disconnect the letters of a cursive script.
  const matchStyle = { color: colors.accent, backgroundColor: colors.accentTint, textDecorationLine: 'underline' } as const
  return segments.map(({ text, isMatch }, segmentIndex) =>
    isMatch ? <NativeText key={segmentIndex} style={matchStyle}>{text}</NativeText> : text)
}

export function SearchResultRow({ result: { kind, title, excerpt, date, target } }: { result: SearchResult }) {
  const openTarget = useOpenTarget()
  const { formatRelativeDate } = useFormatters()
  const todayDate = useTodayDate()
  const dateText = date === null ? null : formatRelativeDate(date, todayDate)
  return (
    <Touchable
      aria-label={compact([joinSegments(title), joinSegments(excerpt), dateText]).join(', ')}
      style={styles.row}
      onPress={() => openTarget(target)}
    >
      <IconBadge name={ICON_BY_KIND[kind]} size={36} />
      <Column isFlexible>
        <Text variant={kind === 'journalEntry' ? 'body' : 'bodyBold'} numberOfLines={2}>
          <HighlightedText segments={title} />
        </Text>
        {excerpt.length > 0 && (
          <Text variant="small" color="textSecondary" numberOfLines={2}><HighlightedText segments={excerpt} /></Text>
        )}
        {dateText !== null && <Text variant="caption" color="textSecondary">{dateText}</Text>}
      </Column>
    </Touchable>
  )
}
