import type { RouteTarget } from '@/config/routes'
import type { PauseRequest } from '@/domain/focus/pause'
import type { PauseSuggestion } from '@/domain/focus/pause-suggestion'
import { StackActions } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { AREA_LINKS } from '@/config/area-links'
import { findPauseSuggestion } from '@/domain/focus/pause-suggestion'
import { useHomeAgendaQuery } from '@/hooks/queries/dashboard'
import { useResolvePauseMutation } from '@/hooks/queries/focus'
import { useHabitStatusesQuery } from '@/hooks/queries/habits'
import { useNextExamQuery } from '@/hooks/queries/school'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'
import { useTheme } from '@/hooks/use-theme'

const AREA_BY_KIND = { exam: 'school', habit: 'habits', task: 'tasks' } as const

/** Returns undefined until every source has loaded, so that one suggestion never replaces another. */
function usePauseSuggestion(now: number) {
  const isStudiesHidden = useSetting('isStudiesHidden')
  const { data: nextExam } = useNextExamQuery()
  const { data: habitStatuses } = useHabitStatusesQuery()
  const { data: agenda } = useHomeAgendaQuery()
  if (nextExam === undefined || !habitStatuses || !agenda)
    return undefined
  return findPauseSuggestion({ nextExam: isStudiesHidden ? null : nextExam, habitStatuses, todayItems: agenda.todayItems }, now)
}

function useSuggestionFormatter() {
  const { t } = useTranslation('focus')
  const { formatAmount } = useFormatters()
  return (suggestion: PauseSuggestion) => {
    if (suggestion.kind === 'task')
      return suggestion.title
    if (suggestion.kind === 'exam') {
      const { subjectName, dayCount } = suggestion
      return t(dayCount === 0 ? 'suggestion.examToday' : 'suggestion.exam', { subjectName, count: dayCount })
    }
    const { habit: { name, unit, period, targetCount }, remainingAmount } = suggestion
    if (unit === '' && targetCount === 1)
      return name
    return t(`suggestion.remaining.${period}`, { name, amount: formatAmount(remainingAmount, unit) })
  }
}

/** Links to the `PauseSuggestion`. Like Close, opening it unlocks nothing and counts no open. */
export function SuggestionCard({ request, shownAt }: { request: PauseRequest, shownAt: number }) {
  const { t } = useTranslation('focus')
  const { colors } = useTheme()
  const navigation = useAppNavigation()
  const suggestion = usePauseSuggestion(shownAt)
  const formatSuggestion = useSuggestionFormatter()
  const resolvePauseMutation = useResolvePauseMutation(request)

  function openSuggestion({ name, params }: RouteTarget) {
    navigation.dispatch(StackActions.replace(name, params))
    // The outcome 'close' would leave Daykeel on Android.
    resolvePauseMutation.mutate('dismiss')
  }

  return suggestion && (
    <Card isList style={{ backgroundColor: colors.accentTint }}>
      <ListRow
        icon={AREA_LINKS[AREA_BY_KIND[suggestion.kind]].icon}
        title={formatSuggestion(suggestion)}
        subtitle={t('suggestion.caption')}
        hasChevron
        onPress={() => openSuggestion(suggestion.target)}
      />
    </Card>
  )
}
